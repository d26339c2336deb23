import { wordbookNameSchema } from "@/protocol/mutations";
import { getServerTime } from "@/src/lib/sync/device";
import { createEmptyWordbook, type Entry } from "@/src/lib/wordbooks/wordbook";
import type { ChangeStatus } from "./entry-thunks";
import { mutateWordbook } from "./mutate-wordbook";
import type { AppThunk } from "./thunk";
import { selectEntries, selectWordbook } from "./wordbook-selectors";
import { commitWordbook, runWordbookTransaction } from "./wordbook-transactions";
import { wordbooksLoaded } from "./wordbooks-slice";

/** Loads the list of wordbooks without their entries. */
export function loadWordbooks(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { wordbookLock, wordbookRepository }) =>
    wordbookLock(async () => {
      dispatch(wordbooksLoaded(await wordbookRepository.loadWordbooks()));
    });
}

/** Resolves to `undefined` when the wordbook is gone or hidden, or its entries cannot be read. */
export function loadEntries(wordbookId: string): AppThunk<Promise<Entry[] | undefined>> {
  return (dispatch, getState) =>
    dispatch(
      runWordbookTransaction(wordbookId, async (loaded) =>
        loaded && selectWordbook(getState(), wordbookId)
          ? selectEntries(getState(), wordbookId)
          : undefined,
      ),
    );
}

/** Resolves to the new wordbook's id, or to `undefined` when `name` is invalid. */
export function createWordbook(name: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { services, wordbookLock }) => {
    const parsedName = wordbookNameSchema.safeParse(name);
    if (!parsedName.success) return undefined;

    const id = services.system.createUuid();
    const createdAt = dispatch(getServerTime());
    const loaded = createEmptyWordbook({ id, name: parsedName.data, createdAt });
    await wordbookLock(() => dispatch(commitWordbook(loaded)));
    return id;
  };
}

export function renameWordbook(wordbookId: string, name: string): AppThunk<Promise<ChangeStatus>> {
  return mutateWordbook<ChangeStatus>(wordbookId, {
    action: "rename",
    createPlan(_entries, factory) {
      const parsedName = wordbookNameSchema.safeParse(name);
      if (!parsedName.success) return { result: "invalid" };
      return { result: "saved", mutations: [factory.createRename(parsedName.data)] };
    },
  });
}
