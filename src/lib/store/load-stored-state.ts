import { loadDevice } from "@/src/lib/sync/device";
import { loadNotices } from "@/src/lib/sync/notices";
import { loadSession } from "@/src/lib/sync/session";
import { loadDictionaryState } from "./dictionary-slice";
import { loadProgress } from "./progress-thunks";
import { loadSettings } from "./settings-slice";
import { setStorageStatus } from "./storage-slice";
import type { AppThunk } from "./thunk";
import { loadWordbooks } from "./wordbook-thunks";

/** Loads what start-up needs and sets the storage status. Dispatch it again after "failed". */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(setStorageStatus("loading"));
    try {
      if (!(await persistence.migrateFormat())) {
        dispatch(setStorageStatus("unsupported"));
        return;
      }
      await dispatch(loadSettings());
      await dispatch(loadDevice());
      await dispatch(loadSession());
      await dispatch(loadWordbooks());
      await dispatch(loadNotices());
      await dispatch(loadProgress());
      await dispatch(loadDictionaryState());
      dispatch(setStorageStatus("ready"));
    } catch {
      dispatch(setStorageStatus("failed"));
    }
  };
}
