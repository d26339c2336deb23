import { debounce } from "es-toolkit";
import { setIsOffline } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectPendingCount } from "@/src/lib/store/wordbook-selectors";
import type { RequestError, RequestResult } from "./api-client";
import { invalidateQueries } from "./cloud-api";
import { syncAllWordbooks, syncUnsentChanges } from "./sync-all";

export const DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff with up to 50% jitter, and no sooner than the server's `Retry-After`. */
export function getRetryDelay(failureCount: number, error: RequestError, random: number): number {
  const delay = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(delay * (1 + random / 2), (error.retryAfterSeconds ?? 0) * 1000);
}

/**
 * Syncs now, after an edit, on sign-in, on foreground and on reconnect, and retries failures.
 * Returns the function that stops it.
 */
export function startAutoSync(): AppThunk<() => void> {
  return (dispatch, getState, { services, subscribeToState }) => {
    let isStopped = false;
    let failureCount = 0;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    let { token } = getState().session;
    let pendingCount = selectPendingCount(getState());

    async function runSync(sync: AppThunk<Promise<RequestResult>>) {
      if (getState().session.token === undefined) return;
      const { error } = await dispatch(sync);
      if (isStopped || error?.code === "signed_out") return;
      clearTimeout(retryTimeout);
      failureCount = error ? failureCount + 1 : 0;
      if (!error) return;
      const delay = getRetryDelay(failureCount, error, services.system.getRandomNumber());
      retryTimeout = setTimeout(syncAll, delay);
    }

    const syncAll = () => void runSync(syncAllWordbooks());
    const syncAfterEdit = debounce(() => void runSync(syncUnsentChanges()), DEBOUNCE_MS);

    function handleStateChange() {
      const previous = { token, pendingCount };
      token = getState().session.token;
      pendingCount = selectPendingCount(getState());
      if (token !== previous.token) syncAll();
      else if (pendingCount > previous.pendingCount) syncAfterEdit();
    }

    function handleConnectivityChange(isConnected: boolean) {
      dispatch(setIsOffline(!isConnected));
      if (!isConnected) return;
      dispatch(invalidateQueries(["friends", "history", "backup"]));
      syncAll();
    }

    const unsubscribers = [
      subscribeToState(handleStateChange),
      services.system.subscribeToForeground(syncAll),
      services.network.subscribeToConnectivity(handleConnectivityChange),
    ];
    syncAll();

    return () => {
      isStopped = true;
      clearTimeout(retryTimeout);
      syncAfterEdit.cancel();
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  };
}
