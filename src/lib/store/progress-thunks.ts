import type { AppThunk } from "./thunk";

export function loadProgress(): AppThunk<Promise<void>> {
  return () => Promise.resolve();
}
