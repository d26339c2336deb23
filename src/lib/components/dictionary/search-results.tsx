import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  MAX_RESULT_COUNT,
  normalizeQuery,
  searchDictionary,
} from "@/src/lib/content/dictionary/search-dictionary";
import type { DictionaryService } from "@/src/lib/services/dictionary";
import { selectDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import { useAppSelector } from "@/src/lib/store/hooks";
import { AppText } from "../app-text";
import { ErrorState } from "../error-state";
import { LoadingState } from "../loading-state";
import { SearchResultList } from "../search-result-list";
import { MissingWord } from "./missing-word";
import { ResultRow } from "./result-row";
import { ScrollableBody } from "../scrollable-body";
import { useDictionaryQuery } from "./use-dictionary-query";
import { useOpenEntry } from "./use-open-entry";

/** A keystroke reads one screen of entries. The rest follow when the list nears its end. */
const INITIAL_RESULT_COUNT = 10;

type Props = { query: string };

export function SearchResults({ query }: Props) {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const language = useAppSelector(selectDictionaryLanguage);
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const maxCount = expandedQuery === query ? MAX_RESULT_COUNT : INITIAL_RESULT_COUNT;
  const queryDictionary = useCallback(
    (dictionary: DictionaryService, text: string) => searchDictionary(dictionary, text, maxCount),
    [maxCount],
  );
  const { result, retryQuery } = useDictionaryQuery(queryDictionary, query);

  if (result.status === "loading") return <LoadingState />;
  if (result.status === "error") {
    return (
      <ScrollableBody>
        <ErrorState message={t("dictionary.openFailed")} onRetry={retryQuery} />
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
  const hasMoreResults = entries.length === INITIAL_RESULT_COUNT;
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
      onEndReached={hasMoreResults ? () => setExpandedQuery(text) : undefined}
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
