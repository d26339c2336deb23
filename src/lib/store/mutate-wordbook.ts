import type { Mutation } from "@/protocol/mutations";
import type { WordbookAction } from "@/protocol/roles";
import { getServerTime } from "@/src/lib/sync/device";
import { createMutationFactory, type MutationFactory } from "@/src/lib/wordbooks/mutation-factory";
import { addMutations, getVisibleEntries } from "@/src/lib/wordbooks/outbox";
import { getBaseVersion, isWordbookActionAllowed, type Entry } from "@/src/lib/wordbooks/wordbook";
import type { AppThunk } from "./thunk";
import { selectWordbook } from "./wordbook-selectors";
import { commitWordbook, runWordbookTransaction } from "./wordbook-transactions";

/**
 * "forbidden": the wordbook is gone or hidden, or the role does not allow the action.
 * "unavailable": its entries could not be read from storage.
 */
export type Refusal = "forbidden" | "unavailable";

export type MutationPlan<Result> = { result: Result; mutations?: Mutation[] };

type Change<Result> = {
  action: WordbookAction;
  /** Defaults to the wordbook's current version. */
  baseVersion?: number;
  /** Called once the store holds the change, which is before storage does. */
  onApplied?: () => void;
  createPlan(entries: Entry[], factory: MutationFactory, baseVersion: number): MutationPlan<Result>;
};

/** The one path by which a user changes a wordbook, local or cloud. */
export function mutateWordbook<Result>(
  wordbookId: string,
  change: Change<Result>,
): AppThunk<Promise<Result | Refusal>> {
  return (dispatch, getState, { services }) =>
    dispatch(
      runWordbookTransaction(wordbookId, async (loaded): Promise<Result | Refusal> => {
        const wordbook = selectWordbook(getState(), wordbookId);
        if (!wordbook || !isWordbookActionAllowed(wordbook, change.action)) return "forbidden";
        if (!loaded) return "unavailable";

        const now = dispatch(getServerTime());
        // A database restore can lower the version while an editor is open.
        const baseVersion = Math.min(change.baseVersion ?? Infinity, getBaseVersion(wordbook));
        const { createUuid } = services.system;
        const factory = createMutationFactory({ createUuid, now, baseVersion });
        const plan = change.createPlan(getVisibleEntries(loaded), factory, baseVersion);

        if (plan.mutations?.length) {
          const updated = { ...loaded, wordbook: { ...wordbook, updatedAt: now } };
          const write = dispatch(commitWordbook(addMutations(updated, plan.mutations)));
          change.onApplied?.();
          await write;
        }
        return plan.result;
      }),
    );
}
