import { selectAccountId, selectIsSignedIn } from "@/src/lib/store/session-slice";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { setGrant } from "@/src/lib/sync/grants";
import { deleteWordbook, deleteWordbookForEveryone } from "@/src/lib/sync/remove-wordbook";
import { signOut } from "@/src/lib/sync/session";
import { signIn } from "@/src/lib/sync/sign-in";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { backUpAll, restoreAll } from "@/src/lib/sync/transfer";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import type { DeviceContext, UserAction, UserContext } from "./user-action";
import { PASSWORD } from "./world";

async function changeGrant({ world, store, wordbook }: UserContext) {
  const others = world.users.filter(({ userId }) => userId !== wordbook.accountId);
  const role = world.random.pickItem(["none", "read", "edit", "edit", "edit"] as const)!;
  await store.dispatch(setGrant(wordbook.id, world.random.pickItem(others)!.userId, role));
}

/** Runs `remove` behind a confirmation dialog, during which the user does nothing else. */
async function removeWordbook(
  { store, process, wordbook }: UserContext,
  remove: (cloudId: string, meanings: string[]) => Promise<unknown>,
) {
  if (!wordbook.cloud) return;
  process.awaitedOperation = "network";
  const entries = (await store.dispatch(loadEntries(wordbook.id))) ?? [];
  const outbox = store.getState().wordbooks.contentsById[wordbook.id]?.outbox ?? [];
  const texts = outbox.flatMap(({ mutation }) =>
    mutation.type === "upsert" ? mutation.entry : [],
  );
  const meanings = [...entries, ...texts].map(({ meaning }) => meaning);
  await remove(wordbook.cloud.cloudId, meanings);
  process.awaitedOperation = undefined;
}

function removeOrLeave(context: UserContext) {
  const { world, store, wordbook } = context;
  return removeWordbook(context, async (_cloudId, meanings) => {
    // A sync may have made it a local wordbook, whose deletion also deletes its text.
    const isLocal = !store.getState().wordbooks.byId[wordbook.id]?.cloud;
    world.ledger.updateRecords(meanings, { isHeldByOwner: false });
    if (!isLocal) await store.dispatch(deleteWordbook(wordbook.id));
  });
}

function deleteForEveryone(context: UserContext) {
  const { world, store, wordbook } = context;
  return removeWordbook(context, (cloudId, meanings) => {
    if (wordbook.cloud?.role === "owner")
      world.ledger.updateRecords(meanings, { isReleased: true });
    return store.dispatch(deleteWordbookForEveryone(cloudId));
  });
}

/** Tries any wordbook on the server, whether or not the user has access. */
async function downloadAnyWordbook({ world, store }: DeviceContext) {
  const cloudId = world.random.pickItem([...world.server.getTables().wordbooks.keys()]);
  if (cloudId) await store.dispatch(downloadWordbook(cloudId));
}

async function signInAgain({ world, store }: DeviceContext) {
  const user = world.users.find(({ userId }) => userId === selectAccountId(store.getState()));
  if (selectIsSignedIn(store.getState())) return;
  const { email } = user ?? world.users[0]!;
  await store.dispatch(signIn({ email, password: PASSWORD }));
}

function switchAccount({ world, store }: DeviceContext) {
  const { email } = world.random.pickItem(world.users)!;
  return store.dispatch(signIn({ email, password: PASSWORD }));
}

export const WORDBOOK_ACTIONS: UserAction[] = [
  { weight: 30, run: ({ store, wordbook }) => store.dispatch(syncWordbook(wordbook.id)) },
  { weight: 2, run: ({ store, wordbook }) => store.dispatch(uploadWordbook(wordbook.id)) },
  { weight: 7, run: changeGrant },
  { weight: 0.8, run: removeOrLeave },
  { weight: 0.2, run: deleteForEveryone },
];

export const ACCOUNT_ACTIONS: UserAction<DeviceContext>[] = [
  { weight: 5, run: ({ store }) => store.dispatch(syncAllWordbooks()) },
  { weight: 6, run: downloadAnyWordbook },
  { weight: 8, run: signInAgain },
  { weight: 1.5, run: switchAccount },
  { weight: 0.7, run: ({ store }) => store.dispatch(signOut()) },
  { weight: 0.4, run: ({ store }) => store.dispatch(backUpAll()) },
  { weight: 0.4, run: ({ store }) => store.dispatch(restoreAll()) },
];
