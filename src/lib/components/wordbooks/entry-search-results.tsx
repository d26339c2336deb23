import { useTranslation } from "react-i18next";
import { ScrollableBody } from "@/src/lib/components/scrollable-body";
import { EmptyState } from "@/src/lib/components/empty-state";
import { SearchResultList } from "@/src/lib/components/search-result-list";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { EntryRow } from "./entry-row";
import { searchEntries } from "./search-entries";
import { useMemberNames } from "./use-member-names";

type Props = {
  wordbook: Wordbook;
  entries: Entry[];
  query: string;
  onEntryPress: (entry: Entry) => void;
};

/** Replaces `EntryList` during a search, since that list mounts an animated cell for each match. */
export function EntrySearchResults({ wordbook, entries, query, onEntryPress }: Props) {
  const { t } = useTranslation();
  const { getAttribution } = useMemberNames(wordbook);
  const matches = searchEntries(entries, query);

  if (matches.length === 0) {
    return (
      <ScrollableBody>
        <EmptyState
          icon="magnify"
          message={t("wordbooks.detail.noMatches", { query: query.trim() })}
        />
      </ScrollableBody>
    );
  }

  return (
    <SearchResultList
      searchKey={query}
      data={matches}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          attribution={getAttribution(item)}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onPress={onEntryPress}
        />
      )}
    />
  );
}
