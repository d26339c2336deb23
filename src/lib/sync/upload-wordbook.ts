import type { Profile } from "@/protocol/accounts";
import { getEntryText } from "@/protocol/entries";
import { selectProfile } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { commitWordbook, runWordbookTransaction } from "@/src/lib/store/wordbook-transactions";
import { createMutationFactory } from "@/src/lib/wordbooks/mutation-factory";
import { addMutations } from "@/src/lib/wordbooks/outbox";
import type { LoadedWordbook } from "@/src/lib/wordbooks/wordbook";
import { createFailure, SUCCESS, type RequestResult } from "./api-client";
import { getServerTime } from "./device";
import { dismissAccessNotice } from "./notices";
import { syncWordbook } from "./sync-wordbook";

/**
 * Turns a local wordbook into a private cloud wordbook and syncs it. When the sync fails, it stays
 * a cloud wordbook with unsent changes. A wordbook that is already in the cloud is only synced.
 */
export function uploadWordbook(wordbookId: string): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState) => {
    const result = await dispatch(
      runWordbookTransaction(wordbookId, async (loaded): Promise<RequestResult> => {
        const profile = selectProfile(getState());
        if (!profile) return createFailure("signed_out");
        if (!selectWordbook(getState(), wordbookId)) return createFailure("forbidden");
        if (!loaded) return createFailure("storage_failed");
        if (loaded.wordbook.cloud) return SUCCESS;

        // Storing `cloudId` before the first request keeps a kill from causing a second upload.
        const isStored = await dispatch(commitWordbook(dispatch(convertToCloud(loaded, profile))));
        await dispatch(dismissAccessNotice(loaded.wordbook));
        return isStored ? SUCCESS : createFailure("storage_failed");
      }),
    );
    return result.error ? result : dispatch(syncWordbook(wordbookId));
  };
}

/** Moves every entry to the outbox, in order, over an empty server state. */
function convertToCloud(
  { wordbook, content }: LoadedWordbook,
  { userId, displayName }: Profile,
): AppThunk<LoadedWordbook> {
  return (dispatch, _getState, { services }) => {
    const { createUuid } = services.system;
    const now = dispatch(getServerTime());
    const factory = createMutationFactory({ createUuid, now, baseVersion: 0 });
    const emptyWordbook: LoadedWordbook = {
      wordbook: {
        ...wordbook,
        accountId: userId,
        recoveryOf: undefined,
        cloud: {
          // Test records refer to `id`, so it is the same on every device where possible.
          cloudId: wordbook.wasDetached ? createUuid() : wordbook.id,
          role: "owner",
          ownerId: userId,
          members: [{ userId, displayName, role: "owner" }],
          version: 0,
          grantsVersion: 0,
        },
      },
      content: { entries: [], outbox: [] },
    };
    const upserts = content.entries.map((entry) =>
      factory.createUpsert(entry.id, getEntryText(entry)),
    );
    return addMutations(emptyWordbook, upserts);
  };
}
