import { debounce } from "es-toolkit";
import type { RootState } from "@/src/lib/store/root-reducer";
import { selectHasSyncFailure, setIsOffline } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectPendingCount } from "@/src/lib/store/wordbook-selectors";
import type { RequestResult } from "./api-client";
import { invalidateQueries } from "./cloud-api";
import { syncAllWordbooks, syncUnsentChanges } from "./sync-all";

const DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

function getTriggers(state: RootState) {
  return {
    token: state.session.token,
    pendingCount: selectPendingCount(state),
    hasFailure: selectHasSyncFailure(state),
  };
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
    let triggers = getTriggers(getState());

    /** Exponential backoff with up to 50% jitter, and no sooner than the server's Retry-After. */
    function scheduleRetry(retryAfterSeconds = 0) {
      const backoff = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      const delay = backoff * (1 + services.system.getRandomNumber() / 2);
      clearTimeout(retryTimeout);
      retryTimeout = setTimeout(syncAll, Math.max(delay, retryAfterSeconds * 1000));
    }

    async function runSync(sync: AppThunk<Promise<RequestResult>>, { isFullSync = false } = {}) {
      if (getState().session.token === undefined) return;
      const { error } = await dispatch(sync);
      if (isStopped || error?.code === "signed_out") return;
      if (error) scheduleRetry(error.retryAfterSeconds);
      // Sending an edit does not fetch what a failed full sync missed.
      else if (isFullSync && !selectHasSyncFailure(getState())) clearTimeout(retryTimeout);
      failureCount = error ? failureCount + 1 : 0;
    }

    const syncAll = () => void runSync(syncAllWordbooks(), { isFullSync: true });
    const syncAfterEdit = debounce(() => void runSync(syncUnsentChanges()), DEBOUNCE_MS);

    function handleStateChange() {
      const previous = triggers;
      triggers = getTriggers(getState());
      if (triggers.token !== previous.token) syncAll();
      else if (triggers.pendingCount > previous.pendingCount) syncAfterEdit();
      // This also covers the requests that screens start.
      else if (triggers.hasFailure && !previous.hasFailure) scheduleRetry();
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
