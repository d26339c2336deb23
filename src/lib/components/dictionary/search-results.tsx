import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DictionaryEntry } from "@/src/lib/content/dictionary/dictionary-entry";
import { MAX_RESULT_COUNT, normalizeQuery } from "@/src/lib/content/dictionary/search-dictionary";
import { selectDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import { useAppSelector } from "@/src/lib/store/hooks";
import { AppText } from "../app-text";
import { ErrorState } from "../error-state";
import { LoadingState } from "../loading-state";
import { SearchResultList } from "../search-result-list";
import { MissingWord } from "./missing-word";
import { ResultRow } from "./result-row";
import { ScrollableBody } from "../scrollable-body";
import type { QueryResult } from "./use-dictionary-query";
import { useOpenEntry } from "./use-open-entry";

type Props = {
  result: QueryResult<DictionaryEntry[]>;
  onRetry: () => void;
  onEndReached?: () => void;
};

export function SearchResults({ result, onRetry, onEndReached }: Props) {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const language = useAppSelector(selectDictionaryLanguage);

  if (result.status === "loading") return <LoadingState />;
  if (result.status === "error") {
    return (
      <ScrollableBody>
        <ErrorState message={t("dictionary.openFailed")} onRetry={onRetry} />
      </ScrollableBody>
    );
  }

  const { text, data: entries } = result;
  if (entries.length === 0) {
    return (
      <ScrollableBody>
        <MissingWord text={text} />
      </ScrollableBody>
    );
  }

  const searchKey = normalizeQuery(text);
  return (
    <SearchResultList
      searchKey={searchKey}
      data={entries}
      keyExtractor={({ headword }) => headword}
      renderItem={({ item, index }) => (
        <ResultRow
          entry={item}
          searchKey={searchKey}
          language={language}
          onPress={openEntry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      onEndReached={onEndReached}
      ListFooterComponent={
        entries.length === MAX_RESULT_COUNT ? (
          <AppText variant="caption" color="textSecondary" isCentered style={styles.footnote}>
            {t("dictionary.moreResults")}
          </AppText>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: 12 },
});
