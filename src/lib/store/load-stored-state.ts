import { loadProgress } from "./progress-thunks";
import { loadSettings } from "./settings-slice";
import { setStorageStatus } from "./storage-slice";
import type { AppThunk } from "./thunk";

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
      await dispatch(loadProgress());
      dispatch(setStorageStatus("ready"));
    } catch {
      dispatch(setStorageStatus("failed"));
    }
  };
}
