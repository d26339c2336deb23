import { useEffect, useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DictionaryService } from "@/src/lib/services/dictionary";

export type QueryResult<Data> =
  { status: "loading" } | { status: "error" } | { status: "loaded"; text: string; data: Data };

/**
 * Runs `query` whenever `text` changes. The previous result stays until the next one arrives, and
 * a result that arrives after `text` has changed again is discarded.
 */
export function useDictionaryQuery<Data>(
  query: (dictionary: DictionaryService, text: string) => Promise<Data>,
  text: string,
) {
  const { dictionary } = useServices();
  const [result, setResult] = useState<QueryResult<Data>>({ status: "loading" });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    query(dictionary, text).then(
      (data) => isCurrent && setResult({ status: "loaded", text, data }),
      () => isCurrent && setResult({ status: "error" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dictionary, query, text, retryCount]);

  function retryQuery() {
    setResult({ status: "loading" });
    setRetryCount(retryCount + 1);
  }

  return { result, retryQuery };
}
