import type { AppThunk } from "./thunk";

/** Resolves to whether every failed write has now succeeded. */
export function retryFailedWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.retryFailedWrites();
}

/** Moves unreadable values to archive keys, then runs the writes that they blocked. */
export function archiveUnreadableData(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { persistence, services }) => {
    await persistence.archiveUnreadableValues(services.system.createUuid());
    return persistence.retryFailedWrites();
  };
}
