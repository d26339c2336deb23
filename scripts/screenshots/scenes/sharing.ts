import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { deleteWordbook } from "@/src/lib/sync/remove-wordbook";
import { backUpAll } from "@/src/lib/sync/transfer";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { createOtherUser, signUpUser } from "@/test/support/seed-accounts";
import type { Seed } from "@/test/support/seed-storage";
import { createNumberedTexts, seedWordbook } from "@/test/support/seed-wordbooks";
import type { Scene } from "../scene";
import {
  createScene,
  fillField,
  pressButton,
  pressText,
  restartWithFault,
  waitForText,
  type Step,
} from "../scene-steps";

const seedAccount: Seed = (store) => signUpUser(store, "Yuki");
const seedLocal: Seed = (store) => seedWordbook(store, "Weak", createNumberedTexts(48));

const seedAccountAndLocal: Seed = async (store, services) => {
  await seedAccount(store, services);
  await seedLocal(store, services);
};

/** Yuki shares "Weak" with Ken and Mio but not Sota, and each of them shares a wordbook back. */
const seedStudyGroup: Seed = async (store, services) => {
  const yuki = await signUpUser(store, "Yuki");
  await seedWordbook(store, "Part 5");
  const wordbookId = await seedWordbook(store, "Weak", createNumberedTexts(48));
  await store.dispatch(uploadWordbook(wordbookId));

  for (const [name, role, wordbookName] of [
    ["Ken", "edit", "Office English"],
    ["Mio", "read", "Part 7 長文読解で間違えた単語と言い換え表現"],
    ["Sota", "none", undefined],
  ] as const) {
    const friend = await createOtherUser(services, name);
    await store.dispatch(addFriend(friend.profile.shareCode));
    await store.dispatch(setGrant(wordbookId, friend.profile.userId, role));
    if (!wordbookName) continue;
    const sharedId = await seedWordbook(friend.store, wordbookName, createNumberedTexts(120));
    await friend.store.dispatch(uploadWordbook(sharedId));
    await friend.store.dispatch(addFriend(yuki.profile.shareCode));
    await friend.store.dispatch(setGrant(sharedId, yuki.profile.userId, role));
  }
};

/** The backup holds "Weak" and "Part 5", and the device holds a different "Weak". */
const seedBackup: Seed = async (store, services) => {
  await seedAccount(store, services);
  const wordbookIds = [await seedWordbook(store, "Weak"), await seedWordbook(store, "Part 5")];
  await store.dispatch(backUpAll());
  for (const id of wordbookIds) await store.dispatch(deleteWordbook(id));
  await seedLocal(store, services);
};

const openAccess = [pressText("Weak"), pressButton("wordbooks.detail.share")];
const goOffline: Step = ({ setOffline }) => setOffline(true);
const holdUploads: Step = ({ page }) => page.route("**/api/backup", () => {});
const chooseEdit: Step = ({ page, t }) =>
  page
    .getByRole("radio", { name: t("sharing.access.role.edit") })
    .last()
    .click();
const waitForFriends = waitForText("sharing.access.noRights");

export const scenes: Scene[] = [
  createScene("access", "/wordbooks", seedStudyGroup, ...openAccess, waitForFriends),
  createScene("access-signed-out", "/wordbooks", seedLocal, ...openAccess),
  createScene("access-upload", "/wordbooks", seedAccountAndLocal, ...openAccess),
  createScene(
    "access-empty",
    "/wordbooks",
    seedAccountAndLocal,
    ...openAccess,
    pressButton("sharing.access.upload"),
    waitForText("sharing.friends.emptyTitle"),
  ),
  createScene(
    "access-add-friend",
    "/wordbooks",
    seedStudyGroup,
    ...openAccess,
    pressButton("sharing.access.addFriend"),
    fillField("sharing.friends.codeLabel", "K7M2 O0"),
    pressButton("sharing.friends.add"),
  ),
  createScene(
    "access-offline",
    "/wordbooks",
    seedStudyGroup,
    ...openAccess,
    waitForFriends,
    goOffline,
    chooseEdit,
  ),
  createScene("friends", "/friends", seedStudyGroup, waitForText("sharing.friends.noAccess")),
  createScene("friends-invited", "/friends?code=K7M2PQ9X", seedAccount),
  createScene("friends-signed-out", "/friends"),
  createScene(
    "friends-remove",
    "/friends",
    seedStudyGroup,
    pressButton("sharing.friends.removeFriend", { name: "Ken" }),
  ),
  createScene(
    "friends-choose",
    "/friends",
    seedStudyGroup,
    pressButton("sharing.friends.chooseWordbook"),
  ),
  { ...createScene("friends-offline", "/friends", seedAccount), isOffline: true },
  createScene(
    "storage",
    "/shared-storage",
    seedStudyGroup,
    pressButton("sharing.storage.downloadWordbook", { name: "Office English" }),
    waitForText("sharing.storage.downloaded", { name: "Office English" }),
  ),
  createScene("storage-menu", "/shared-storage", seedStudyGroup, pressText("Office English")),
  createScene(
    "storage-leave",
    "/shared-storage",
    seedStudyGroup,
    pressText("Office English"),
    pressButton("wordbooks.removal.leave.label"),
    waitForText("sharing.storage.leaveMessage"),
  ),
  createScene("storage-empty", "/shared-storage", seedAccount),
  createScene("storage-signed-out", "/shared-storage"),
  { ...createScene("storage-offline", "/shared-storage", seedStudyGroup), isOffline: true },
  createScene("storage-error", "/shared-storage", seedAccount, restartWithFault("serverError")),
  createScene("storage-loading", "/shared-storage", seedAccount, restartWithFault("noResponse")),
  createScene("transfer", "/transfer", seedBackup, waitForText("sharing.transfer.restore.action")),
  createScene("transfer-no-backup", "/transfer", seedAccountAndLocal),
  createScene(
    "transfer-running",
    "/transfer",
    seedAccountAndLocal,
    waitForText("sharing.transfer.backUp.action"),
    holdUploads,
    pressButton("sharing.transfer.backUp.action"),
    waitForText("sharing.transfer.studyProgress"),
  ),
  createScene(
    "transfer-restored",
    "/transfer",
    seedBackup,
    pressButton("sharing.transfer.restore.action"),
    waitForText("sharing.transfer.restore.done"),
  ),
  createScene("transfer-signed-out", "/transfer"),
  { ...createScene("transfer-offline", "/transfer", seedAccount), isOffline: true },
];
