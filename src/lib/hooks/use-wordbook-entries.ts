import { useCallback, useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import {
  selectEntries,
  selectEntriesStatus,
  selectWordbook,
} from "@/src/lib/store/wordbook-selectors";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";

/** Loads a wordbook's entries on demand. `wordbook` is `undefined` when it is gone or hidden. */
export function useWordbookEntries(wordbookId = "") {
  const dispatch = useAppDispatch();
  const wordbook = useAppSelector((state) => selectWordbook(state, wordbookId));
  const entries = useAppSelector((state) => selectEntries(state, wordbookId));
  const status = useAppSelector((state) => selectEntriesStatus(state, wordbookId));
  const reloadEntries = useCallback(
    () => dispatch(loadEntries(wordbookId)),
    [dispatch, wordbookId],
  );
  const isLoadRequired = wordbook !== undefined && status === "loading";

  useEffect(() => {
    if (isLoadRequired) void reloadEntries();
  }, [isLoadRequired, reloadEntries]);

  return { wordbook, entries, status, reloadEntries };
}
