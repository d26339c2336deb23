import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  MAX_RESULT_COUNT,
  normalizeQuery,
  searchDictionary,
} from "@/src/lib/content/dictionary/search-dictionary";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import type { DictionaryService } from "@/src/lib/services/dictionary";
import { RecentSearches } from "./recent-searches";
import { SearchResults } from "./search-results";
import { useDictionaryQuery } from "./use-dictionary-query";

/** A keystroke reads one screen of entries. The rest follow when the list nears its end. */
const INITIAL_RESULT_COUNT = 10;
const PRELOAD_QUERY = "a";
/** About as many rows as fit above a keyboard. */
const PRELOAD_RESULT_COUNT = 5;

type Props = { query: string };

/**
 * Shows the results of `query`, or the recent searches while it is empty. These cover the results
 * of `PRELOAD_QUERY`, so the first keystroke finds the database open and its rows mounted.
 */
export function SearchBody({ query }: Props) {
  const colorStyles = useColorStyles();
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const maxCount = expandedQuery === query ? MAX_RESULT_COUNT : INITIAL_RESULT_COUNT;
  const queryDictionary = useCallback(
    (dictionary: DictionaryService, text: string) =>
      isEmptyQuery(text)
        ? searchDictionary(dictionary, PRELOAD_QUERY, PRELOAD_RESULT_COUNT)
        : searchDictionary(dictionary, text, maxCount),
    [maxCount],
  );
  const { result, retryQuery } = useDictionaryQuery(queryDictionary, query);
  const loaded = result.status === "loaded" ? result : undefined;
  const isCovered = isEmptyQuery(query) || (loaded !== undefined && isEmptyQuery(loaded.text));
  const hasMoreResults = loaded?.data.length === INITIAL_RESULT_COUNT;

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        <SearchResults
          result={result}
          onRetry={retryQuery}
          onEndReached={hasMoreResults ? () => setExpandedQuery(loaded.text) : undefined}
        />
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, colorStyles.background.background]}>
          <RecentSearches />
        </View>
      )}
    </>
  );
}

function isEmptyQuery(query: string): boolean {
  return normalizeQuery(query) === "";
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
