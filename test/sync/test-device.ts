import type { EntryText } from "@/protocol/entries";
import type { GrantRole } from "@/protocol/roles";
import { createStore } from "@/src/lib/store/create-store";
import { addEntries, deleteEntry, editEntry } from "@/src/lib/store/entry-thunks";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { selectProfile } from "@/src/lib/store/session-slice";
import {
  selectEntries,
  selectSyncStatus,
  selectWordbooks,
} from "@/src/lib/store/wordbook-selectors";
import { createWordbook, loadEntries } from "@/src/lib/store/wordbook-thunks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { selectNotices } from "@/src/lib/sync/notices";
import { signIn, signUp } from "@/src/lib/sync/sign-in";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { createFakeNetwork } from "@/test/fakes/network";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeSecureStorage, createFakeStorage } from "@/test/fakes/storage";
import { createFakeSystem } from "@/test/fakes/system";

export const PASSWORD = "correct horse";

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

type StoredItems = { items?: Map<string, string>; secureItems?: Map<string, string> };

/** A fake server and the clock that it shares with its devices. */
export function createTestCloud() {
  const clock = { time: Date.parse("2027-01-15T12:00:00Z") };
  return { clock, server: createFakeServer({ getTime: () => clock.time }) };
}

export function createText(headword: string, meaning = `meaning of ${headword}`): EntryText {
  return { source: "manual", headword, meaning };
}

export function createTexts(count: number): EntryText[] {
  return Array.from({ length: count }, (_, index) => createText(`word ${index}`));
}

/** The real store on fake services, after start-up. Entries are addressed by headword. */
export async function createTestDevice(cloud = createTestCloud(), stored: StoredItems = {}) {
  const clock = { skew: 0 };
  const services = createFakeServices({
    storage: createFakeStorage(stored.items),
    secureStorage: createFakeSecureStorage(stored.secureItems),
    network: createFakeNetwork({ fetch: cloud.server.fetch }),
    system: { ...createFakeSystem(), getCurrentTime: () => cloud.clock.time + clock.skew },
  });
  const { dispatch, getState } = createStore(services);
  await dispatch(loadStoredState());

  const getEntries = (wordbookId: string) => selectEntries(getState(), wordbookId);
  const getEntry = (wordbookId: string, headword: string) =>
    getEntries(wordbookId).find((entry) => entry.headword === headword)!;

  return {
    cloud,
    clock,
    services,
    dispatch,
    getState,
    getEntries,
    getEntry,
    getHeadwords: (wordbookId: string) => getEntries(wordbookId).map(({ headword }) => headword),
    getStatus: (wordbookId: string) => selectSyncStatus(getState(), wordbookId),
    getNames: () =>
      selectWordbooks(getState())
        .map(({ name }) => name)
        .sort(),
    getNotices: () => selectNotices(getState()),
    getProfile: () => selectProfile(getState())!,

    async getMeaningsByName(name: string) {
      const wordbook = selectWordbooks(getState()).find((candidate) => candidate.name === name);
      const entries = await dispatch(loadEntries(wordbook?.id ?? ""));
      return entries?.map(({ meaning }) => meaning);
    },
    async createWordbook(name: string, texts: EntryText[] = []) {
      const wordbookId = (await dispatch(createWordbook(name)))!;
      await dispatch(addEntries(wordbookId, texts));
      return wordbookId;
    },
    editMeaning(wordbookId: string, headword: string, meaning: string) {
      const entryId = getEntry(wordbookId, headword).id;
      return dispatch(editEntry(wordbookId, { entryId, text: createText(headword, meaning) }));
    },
    deleteWord: (wordbookId: string, headword: string) =>
      dispatch(deleteEntry(wordbookId, getEntry(wordbookId, headword).id)),
    signUp: (displayName: string) =>
      dispatch(signUp({ email: `${displayName}@example.com`, password: PASSWORD, displayName })),
    signIn: (displayName: string) =>
      dispatch(signIn({ email: `${displayName}@example.com`, password: PASSWORD })),
  };
}

/** The same phone after its app was killed and launched again. */
export function restartDevice({ cloud, services }: TestDevice) {
  const { storage, secureStorage } = services;
  return createTestDevice(cloud, { items: storage.items, secureItems: secureStorage.items });
}

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.dispatch(syncAllWordbooks());
}

/** Aiko owns "Weak", and Ben has downloaded it with `role`. */
export async function createSharedWordbook({
  cloud = createTestCloud(),
  role = "edit" as GrantRole,
  texts = [
    createText("budget", "予算"),
    createText("tentative", "仮の"),
    createText("invoice", "請求書"),
  ],
} = {}) {
  const owner = await createTestDevice(cloud);
  const member = await createTestDevice(cloud);
  await owner.signUp("Aiko");
  await member.signUp("Ben");
  const id = await owner.createWordbook("Weak", texts);
  const setMemberRole = (newRole: GrantRole) =>
    owner.dispatch(setGrant(id, member.getProfile().userId, newRole));

  await owner.dispatch(uploadWordbook(id));
  await owner.dispatch(addFriend(member.getProfile().shareCode));
  await setMemberRole(role);
  await member.dispatch(downloadWordbook(id));
  return { ...cloud, cloud, owner, member, id, setMemberRole };
}

/** A promise that holds a fake server's `delay` fault until `open` is called. */
export function createGate() {
  let open = () => {};
  const promise = new Promise<void>((resolve) => (open = resolve));
  return { promise, open };
}
