import { useState } from "react";

/** Keeps the indicator up until `refresh` settles. Background syncs do not show it. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
