import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/lib/components/icon-button";
import { Screen } from "@/src/lib/components/screen";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { isWordbookActionAllowed, type Entry, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { ConflictSheet } from "./conflict-sheet";
import { EntryList } from "./entry-list";
import { EntrySearchBar } from "./entry-search-bar";
import { EntrySearchResults } from "./entry-search-results";
import { EntrySheet } from "./entry-sheet";
import { usePullToRefresh } from "./use-pull-to-refresh";
import { useSheetSelection } from "./use-sheet-selection";
import { WordbookFooter } from "./wordbook-footer";
import { WordbookMenu } from "./wordbook-menu";
import { WordbookOverview } from "./wordbook-overview";

type Props = { wordbook: Wordbook; entries: Entry[]; onRemoved: () => void };

export function WordbookDetail({ wordbook, entries, onRemoved }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // `undefined` while the search bar is closed.
  const [query, setQuery] = useState<string>();
  const entrySheet = useSheetSelection(entries);
  const conflictSheet = useSheetSelection(entries.filter((entry) => entry.hasConflict));
  const pullToRefresh = usePullToRefresh(() => dispatch(syncWordbook(wordbook.id)));
  const canEdit = isWordbookActionAllowed(wordbook, "edit_entries");
  const isSearching = query !== undefined;

  return (
    <Screen
      title={wordbook.name}
      helpKey="wordbooks.help.detail"
      isScrollable={false}
      actions={
        <>
          {canEdit && (
            <IconButton
              icon="plus"
              label={t("wordbooks.detail.addWord")}
              onPress={() => router.navigate(`/entry?wordbookId=${wordbook.id}`)}
            />
          )}
          <IconButton
            icon="dots-vertical"
            label={t("common.menu")}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      footer={
        isSearching ? (
          <EntrySearchBar
            query={query}
            onChangeQuery={setQuery}
            onClose={() => setQuery(undefined)}
          />
        ) : (
          <WordbookFooter wordbook={wordbook} />
        )
      }
    >
      {isSearching ? (
        <EntrySearchResults
          wordbook={wordbook}
          entries={entries}
          query={query}
          onEntryPress={entrySheet.openSheet}
        />
      ) : (
        <EntryList
          wordbook={wordbook}
          entries={entries}
          isReorderable={canEdit}
          header={
            <WordbookOverview
              wordbook={wordbook}
              entries={entries}
              onShowConflict={conflictSheet.openSheet}
              onSearch={() => setQuery("")}
            />
          }
          pullToRefresh={wordbook.cloud && pullToRefresh}
          onEntryPress={entrySheet.openSheet}
        />
      )}
      {entrySheet.item && (
        <EntrySheet
          wordbook={wordbook}
          entries={entries}
          entry={entrySheet.item}
          isOpen={entrySheet.isOpen}
          onShowConflict={conflictSheet.openSheet}
          onClose={entrySheet.closeSheet}
        />
      )}
      {conflictSheet.item && (
        <ConflictSheet
          wordbook={wordbook}
          entry={conflictSheet.item}
          isOpen={conflictSheet.isOpen}
          onClose={conflictSheet.closeSheet}
        />
      )}
      <WordbookMenu
        wordbook={wordbook}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onRemoved={onRemoved}
      />
    </Screen>
  );
}
