import { useTranslation } from "react-i18next";
import { useToast } from "@/src/lib/contexts/toast-context";
import { selectRecentHeadwords, setRecentHeadwords } from "@/src/lib/store/dictionary-slice";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { Button } from "../button";
import { EmptyState } from "../empty-state";
import { Icon } from "../icon";
import { ListCard } from "../list-cell";
import { ListRow } from "../list-row";
import { Section } from "../section";
import { ScrollableBody } from "../scrollable-body";
import { useOpenEntry } from "./use-open-entry";

export function RecentSearches() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openEntry = useOpenEntry();
  const headwords = useAppSelector(selectRecentHeadwords);

  function clearHistory() {
    dispatch(setRecentHeadwords([]));
    showToast(t("dictionary.recent.cleared"), {
      label: t("common.undo"),
      onPress: () => dispatch(setRecentHeadwords(headwords)),
    });
  }

  if (headwords.length === 0) {
    return (
      <ScrollableBody>
        <EmptyState
          icon="book-search-outline"
          title={t("dictionary.introduction.title")}
          message={t("dictionary.introduction.message")}
        />
      </ScrollableBody>
    );
  }

  return (
    <ScrollableBody>
      <Section title={t("dictionary.recent.title")}>
        <ListCard>
          {headwords.map((headword) => (
            <ListRow
              key={headword}
              title={headword}
              leading={<Icon name="history" size={22} color="textSecondary" />}
              hasChevron
              onPress={() => openEntry(headword)}
            />
          ))}
        </ListCard>
      </Section>
      <Button
        variant="plain"
        isCompact
        label={t("dictionary.recent.clear")}
        onPress={clearHistory}
      />
    </ScrollableBody>
  );
}
