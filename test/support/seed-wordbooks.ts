import { range } from "es-toolkit";
import type { EntryText } from "@/protocol/entries";
import type { GrantRole, Role } from "@/protocol/roles";
import type { AppStore } from "@/src/lib/store/create-store";
import { addEntries, deleteEntry, editEntry } from "@/src/lib/store/entry-thunks";
import { selectEntries } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import type { FakeServices } from "@/test/fakes/services";
import { createOtherUser, expectSuccess, signUpUser } from "./seed-accounts";

export const SAMPLE_TEXTS: EntryText[] = [
  {
    headword: "reimburse",
    meaning: "払い戻す",
    example: "We will reimburse your travel costs.",
    note: "reimburse 人 for 費用 の形で頻出",
  },
  { headword: "tentative", meaning: "仮の" },
  { headword: "itinerary", meaning: "旅程" },
  { headword: "warranty", meaning: "保証、保証書" },
].map((text) => ({ source: "manual", ...text }));

export function createNumberedTexts(count: number): EntryText[] {
  return range(1, count + 1).map((number) => ({
    source: "manual",
    headword: `word ${number}`,
    meaning: `意味 ${number}`,
  }));
}

/** Resolves to the new local wordbook's id. */
export async function seedWordbook(store: AppStore, name: string, texts = SAMPLE_TEXTS) {
  const wordbookId = await store.dispatch(createWordbook(name));
  if (!wordbookId) throw new Error(`The wordbook name "${name}" is invalid`);
  await store.dispatch(addEntries(wordbookId, texts));
  return wordbookId;
}

/** One member's device. Changes stay in its outbox until `sync`. */
function createMember(store: AppStore, wordbookId: string) {
  function getEntry(headword: string) {
    const entries = selectEntries(store.getState(), wordbookId);
    const entry = entries.find((entry) => entry.headword === headword);
    if (!entry) throw new Error(`The wordbook has no entry "${headword}"`);
    return entry;
  }

  return {
    getEntry,
    sync: () => store.dispatch(syncWordbook(wordbookId)),
    addEntry: (headword: string, meaning: string) =>
      store.dispatch(addEntries(wordbookId, [{ source: "manual", headword, meaning }])),
    editMeaning(headword: string, meaning: string) {
      const entry = getEntry(headword);
      return store.dispatch(
        editEntry(wordbookId, { entryId: entry.id, text: { ...entry, meaning } }),
      );
    },
    deleteEntry: (headword: string) =>
      store.dispatch(deleteEntry(wordbookId, getEntry(headword).id)),
  };
}

export type SharedWordbook = Awaited<ReturnType<typeof seedSharedWordbook>>;

/**
 * Signs `store` in as Yuki, who has `role` in the cloud wordbook "Weak". Ken and Mio can edit it on
 * devices of their own, and Ken owns it unless Yuki does.
 */
export async function seedSharedWordbook(store: AppStore, services: FakeServices, role: Role) {
  const yuki = await signUpUser(store, "Yuki");
  const ken = await createOtherUser(services, "Ken");
  const mio = await createOtherUser(services, "Mio");
  const owner = role === "owner" ? yuki : ken;
  const wordbookId = await seedWordbook(owner.store, "Weak");
  await expectSuccess(owner.store.dispatch(uploadWordbook(wordbookId)));

  function setRole({ profile }: typeof owner, grantRole: GrantRole) {
    return expectSuccess(owner.store.dispatch(setGrant(wordbookId, profile.userId, grantRole)));
  }

  for (const user of [yuki, ken, mio].filter((user) => user !== owner)) {
    await expectSuccess(owner.store.dispatch(addFriend(user.profile.shareCode)));
    await setRole(user, user === yuki && role === "read" ? "read" : "edit");
    await expectSuccess(user.store.dispatch(downloadWordbook(wordbookId)));
  }

  return {
    wordbookId,
    yuki: createMember(yuki.store, wordbookId),
    ken: createMember(ken.store, wordbookId),
    mio: createMember(mio.store, wordbookId),
    advanceTime: services.system.advanceTime,
    setYukiRole: (grantRole: GrantRole) => setRole(yuki, grantRole),
  };
}

/** Ken edits "tentative" while Mio deletes it. */
export async function seedConflict({ ken, mio }: SharedWordbook) {
  await ken.editMeaning("tentative", "仮の、暫定的な");
  await mio.deleteEntry("tentative");
  await ken.sync();
  await mio.sync();
}
