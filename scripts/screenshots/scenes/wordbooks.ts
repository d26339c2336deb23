import type { Role } from "@/protocol/roles";
import { signOut } from "@/src/lib/sync/session";
import {
  createNumberedTexts,
  seedConflict,
  seedSharedWordbook,
  seedWordbook,
  type SharedWordbook,
} from "@/test/support/seed-wordbooks";
import type { Seed } from "@/test/support/seed-storage";
import type { Scene } from "../scene";
import {
  createScene,
  fillField,
  pressButton,
  pressText,
  waitForText,
  type Step,
} from "../scene-steps";

const LONG_NAME = "Part 7 長文読解で間違えた単語とビジネス頻出の言い換え表現まとめ";
const LONG_TEXT = {
  source: "manual",
  headword: "take something into consideration before making a final decision",
  meaning: "最終的な決定を下す前に、あらゆる事情を考慮に入れる。".repeat(4),
  example: "Please take the shipping costs into consideration. ".repeat(4),
  note: "Part 7 の言い換え問題でよく出る。".repeat(6),
} as const;

const seedLibrary: Seed = async (store) => {
  await seedWordbook(store, "Empty", []);
  await seedWordbook(store, LONG_NAME, [LONG_TEXT, ...createNumberedTexts(2)]);
  await seedWordbook(store, "Weak");
};

const seedFullWordbook: Seed = (store) => seedWordbook(store, "Weak", createNumberedTexts(2000));

function createSharedSeed(role: Role, change?: (shared: SharedWordbook) => Promise<unknown>): Seed {
  return async (store, services) => {
    await seedWordbook(store, "Part 5");
    const shared = await seedSharedWordbook(store, services, role);
    await change?.(shared);
  };
}

async function addActivity(shared: SharedWordbook) {
  const { yuki, ken, mio } = shared;
  await ken.editMeaning("itinerary", "旅程、旅行日程表");
  await mio.addEntry("subsidiary", "子会社");
  await mio.deleteEntry("warranty");
  await seedConflict(shared);
  await yuki.sync();
  await yuki.addEntry("outstanding", "未払いの、傑出した");
}

async function replaceOwnEdit({ yuki, ken, advanceTime }: SharedWordbook) {
  await yuki.editMeaning("itinerary", "旅行の予定");
  await yuki.sync();
  advanceTime(60_000);
  await ken.editMeaning("itinerary", "旅程、旅行日程表");
  await ken.sync();
  await yuki.sync();
}

async function revokeAccess({ yuki, setYukiRole }: SharedWordbook) {
  await yuki.addEntry("outstanding", "未払いの");
  await setYukiRole("none");
  await yuki.sync();
}

const seedOwner = createSharedSeed("owner", addActivity);
const seedRevoked = createSharedSeed("edit", revokeAccess);
const seedReplaced = createSharedSeed("edit", replaceOwnEdit);

function createListScene(name: string, seed?: Seed, ...steps: Step[]): Scene {
  return createScene(name, "/wordbooks", seed, ...steps);
}

const openWeak = pressText("Weak");
const openMenu = pressButton("common.menu");
const deleteEntry = [openWeak, pressText("tentative"), pressButton("common.delete")];
const openEditor = pressButton("wordbooks.detail.addWord");
const openSearch = pressButton("wordbooks.detail.search");
const openDeletedWords = [openWeak, openMenu, pressButton("wordbooks.deleted.title")];
const save = pressButton("common.save");
const fillEntry = [
  fillField("wordbooks.editor.field.headword", "adjacent"),
  fillField("wordbooks.editor.field.meaning", "隣接した"),
];
const goOffline: Step = ({ setOffline }) => setOffline(true);
const failRequests: Step = ({ page }) =>
  page.route("**/api/wordbooks/**", (route) => route.fulfill({ status: 500 }));
const openLockedEditor: Step = async ({ page, launchApp }) => {
  await page.waitForURL("**/wordbook/*");
  await launchApp(`/entry?wordbookId=${page.url().split("/").at(-1)}`);
};

/** Keeps every later write of the preview's storage pending. */
const holdWrites: Step = ({ page }) =>
  page.evaluate('void Object.defineProperty(IDBTransaction.prototype, "oncomplete", { set() {} })');

export const scenes: Scene[] = [
  createListScene("list-empty"),
  createListScene("list", async (store, services) => {
    await seedWordbook(store, LONG_NAME);
    await seedOwner(store, services);
  }),
  createListScene(
    "list-name-error",
    seedLibrary,
    pressButton("wordbooks.new"),
    fillField("wordbooks.nameDialog.label", LONG_NAME.repeat(2)),
  ),
  createListScene("list-notices", seedRevoked),
  createListScene("local", seedLibrary, openWeak),
  createListScene("local-empty", seedLibrary, pressText("Empty")),
  createListScene("local-long-text", seedLibrary, pressText(LONG_NAME)),
  createListScene(
    "local-long-entry",
    seedLibrary,
    pressText(LONG_NAME),
    pressText(LONG_TEXT.headword),
  ),
  createListScene("local-undo", seedLibrary, ...deleteEntry),
  createListScene("local-undo-over-sheet", seedLibrary, ...deleteEntry, openMenu),
  createListScene(
    "local-undo-over-dialog",
    seedLibrary,
    ...deleteEntry,
    openMenu,
    pressButton("common.delete"),
  ),
  createListScene("local-delete", seedLibrary, openWeak, openMenu, pressButton("common.delete")),
  createListScene(
    "local-search",
    seedFullWordbook,
    openWeak,
    openSearch,
    fillField("wordbooks.detail.searchPlaceholder", "199"),
    ({ page }) => page.getByText("word 199", { exact: true }).waitFor(),
  ),
  createListScene(
    "local-no-matches",
    seedLibrary,
    openWeak,
    openSearch,
    fillField("wordbooks.detail.searchPlaceholder", "budget"),
  ),
  createListScene(
    "local-test-blocked",
    (store) => seedWordbook(store, "Weak", createNumberedTexts(2)),
    openWeak,
    pressButton("common.test"),
  ),
  { name: "local-missing", route: "/wordbook/missing" },
  createListScene(
    "editor",
    seedLibrary,
    openWeak,
    pressText("reimburse"),
    pressButton("wordbooks.entry.edit"),
  ),
  createListScene(
    "editor-errors",
    seedLibrary,
    openWeak,
    openEditor,
    fillField("wordbooks.editor.field.example", "long ".repeat(220)),
    save,
  ),
  createListScene(
    "editor-saved",
    seedLibrary,
    openWeak,
    openEditor,
    ...fillEntry,
    holdWrites,
    save,
    waitForText("wordbooks.editor.saved"),
  ),
  createListScene("editor-full", seedFullWordbook, openWeak, openEditor, ...fillEntry, save),
  createScene("editor-picker", "/entry", seedOwner, ...fillEntry, save),
  createListScene("editor-read-only", createSharedSeed("read"), openWeak, openLockedEditor),
  createListScene("shared", seedOwner, openWeak),
  { ...createListScene("shared-offline", seedOwner, openWeak), isOffline: true },
  createListScene("shared-error", createSharedSeed("edit"), failRequests, openWeak),
  createListScene(
    "shared-signed-out",
    async (store, services) => {
      await seedSharedWordbook(store, services, "owner");
      await store.dispatch(signOut());
    },
    openWeak,
  ),
  createListScene(
    "shared-conflict",
    seedOwner,
    openWeak,
    pressButton("wordbooks.conflict.resolve"),
  ),
  createListScene("shared-entry", seedOwner, openWeak, pressText("itinerary")),
  createListScene("shared-members", seedOwner, openWeak, pressText("Y")),
  createListScene("shared-menu", seedOwner, openWeak, openMenu),
  createListScene(
    "shared-leave-offline",
    createSharedSeed("edit"),
    openWeak,
    goOffline,
    openMenu,
    pressButton("wordbooks.removal.leave.label"),
    pressButton("wordbooks.removal.leave.label"),
  ),
  createListScene("shared-reader", createSharedSeed("read", seedConflict), openWeak),
  createListScene("shared-replaced", seedReplaced, openWeak),
  createListScene("shared-recovery", seedRevoked, pressButton("common.open")),
  createListScene("history", seedReplaced, pressButton("wordbooks.history.title")),
  createListScene("history-deleted", seedOwner, ...openDeletedWords),
  createListScene("history-deleted-empty", createSharedSeed("edit"), ...openDeletedWords),
  createListScene(
    "history-offline",
    seedReplaced,
    goOffline,
    pressButton("wordbooks.history.title"),
  ),
];
