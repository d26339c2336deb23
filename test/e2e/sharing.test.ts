import type { Page } from "playwright-core";
import type { AppStore } from "@/src/lib/store/create-store";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { signIn } from "@/src/lib/sync/sign-in";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { getButton } from "@/test/support/browser/locators";
import { setUpDevices } from "@/test/support/browser/set-up-devices";
import {
  createOtherUser,
  createUniqueEmail,
  expectSuccess,
  SEED_PASSWORD,
  signUpUser,
} from "@/test/support/seed-accounts";
import { createNumberedTexts, seedWordbook } from "@/test/support/seed-wordbooks";

const { openDevice, getHarness } = setUpDevices();

/** Screens below the top of the stack stay in the document, hidden. */
function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function pressButton(page: Page, name: string) {
  return getButton(page, name).last().click();
}

function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

function getHeadwords(page: Page) {
  return page
    .getByRole("button", { name: /^Play / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel?.replace("Play ", "")));
}

async function createAccount(page: Page, name: string) {
  await pressButton(page, "Sign in");
  await page.getByRole("radio", { name: "Create account" }).click();
  await fillField(page, "Display name", name);
  await fillField(page, "Email address", createUniqueEmail(name));
  await fillField(page, "Password", SEED_PASSWORD);
  await pressButton(page, "Create account");
}

async function addEntry(page: Page, headword: string, meaning: string) {
  await pressButton(page, "Add a word");
  await fillField(page, "Word", headword);
  await fillField(page, "Meaning", meaning);
  await pressButton(page, "Save");
  await getButton(page, `Play ${headword}`).waitFor();
}

async function syncNow(page: Page) {
  await pressButton(page, "Menu");
  const response = page.waitForResponse(/\/api\/wordbooks\//);
  await getText(page, "Sync now").click();
  await response;
  await getText(page, "Sync now").waitFor({ state: "hidden" });
  await getText(page, "Syncing…").waitFor({ state: "hidden" });
}

async function chooseRole(page: Page, role: "None" | "Read" | "Edit") {
  await page.getByRole("radio", { name: role }).click();
  await getText(page, /^Ken (can now|no longer)/).waitFor();
}

/** Yuki owns "Weak" and Ken can edit it. Each has it open on a device of their own. */
async function openSharedWordbook() {
  const email = createUniqueEmail("Ken");
  let wordbookId = "";
  const owner = await openDevice({
    route: "/wordbooks",
    async seed(store, services) {
      const { profile } = await createOtherUser(services, "Ken", email);
      await signUpUser(store, "Yuki");
      wordbookId = await seedCloudWordbook(store, "Weak");
      await expectSuccess(store.dispatch(addFriend(profile.shareCode)));
      await expectSuccess(store.dispatch(setGrant(wordbookId, profile.userId, "edit")));
    },
  });
  const editor = await openDevice({
    route: `/wordbook/${wordbookId}`,
    async seed(store) {
      await expectSuccess(store.dispatch(signIn({ email, password: SEED_PASSWORD })));
      await expectSuccess(store.dispatch(downloadWordbook(wordbookId)));
    },
  });
  await getText(owner.page, "Weak").click();
  await getButton(editor.page, "Reorder tentative").waitFor();
  return { owner, editor };
}

async function seedCloudWordbook(store: AppStore, name: string) {
  const wordbookId = await seedWordbook(store, name);
  await expectSuccess(store.dispatch(uploadWordbook(wordbookId)));
  return wordbookId;
}

test("acceptance check 9: the owner sees the entry that a friend with the edit role added", async () => {
  const { page: friend, launchApp } = await openDevice({ route: "/profile" });
  await createAccount(friend, "Ken");
  const shareCode = await getText(friend, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();

  const { page: owner } = await openDevice({
    route: "/wordbooks",
    seed: (store) => seedWordbook(store, "Weak"),
  });
  await getText(owner, "Weak").click();
  await pressButton(owner, "Share");
  await createAccount(owner, "Yuki");
  await pressButton(owner, "Upload and choose friends");
  await pressButton(owner, "Add a friend by share code");
  await fillField(owner, "Friend’s share code", shareCode);
  await pressButton(owner, "Add");
  await chooseRole(owner, "Edit");
  await pressButton(owner, "Back");

  await launchApp("/shared-storage");
  await pressButton(friend, "Download Weak");
  await pressButton(friend, "Open Weak");
  await addEntry(friend, "subsidiary", "子会社");
  await syncNow(friend);
  await syncNow(owner);

  expect(await getText(owner, /^子会社 ·/).textContent()).toBe("子会社 · added by Ken");
});

test("acceptance check 10: a friend changed to the read role has no edit controls after a sync", async () => {
  const { owner, editor } = await openSharedWordbook();
  await pressButton(owner.page, "Share");
  await chooseRole(owner.page, "Read");
  await syncNow(editor.page);

  await getText(editor.page, "4 words · Read only").waitFor();
  await getText(editor.page, "tentative").click();
  await getText(editor.page, "History").waitFor();
  const editControl = /^(Add a word|Reorder|Edit|Delete|Move|Share$)/;
  expect(await editor.page.getByRole("button", { name: editControl }).count()).toBe(0);
});

test("acceptance check 11: Restore all brings every cloud wordbook to a second device", async () => {
  const email = createUniqueEmail("Yuki");
  const { page: oldPhone } = await openDevice({
    route: "/transfer",
    async seed(store) {
      await signUpUser(store, "Yuki", email);
      await seedCloudWordbook(store, "Weak");
      await seedWordbook(store, "Part 5", createNumberedTexts(2));
    },
  });
  await pressButton(oldPhone, "Back up all wordbooks");
  await getText(oldPhone, "Backup complete").waitFor();

  const { page, launchApp } = await openDevice({ route: "/transfer" });
  await pressButton(page, "Sign in");
  await fillField(page, "Email address", email);
  await fillField(page, "Password", SEED_PASSWORD);
  await pressButton(page, "Sign in");
  await pressButton(page, "Restore all");
  await getText(page, "Restore complete").waitFor();

  await launchApp("/wordbooks");
  await getText(page, "Weak").click();
  await getText(page, "warranty").waitFor();
  expect(await getHeadwords(page)).toEqual(["reimburse", "tentative", "itinerary", "warranty"]);
  await pressButton(page, "Back");
  await getText(page, "Part 5").click();
  await getText(page, "word 2").waitFor();
  expect(await getHeadwords(page)).toEqual(["word 1", "word 2"]);
});

test.each([
  ["Keep", ["reimburse", "tentative", "itinerary", "warranty"]],
  ["Delete", ["reimburse", "itinerary", "warranty"]],
])("%s resolves an edit against a delete on both devices", async (choice, expectedHeadwords) => {
  const { owner, editor } = await openSharedWordbook();
  await editor.setOffline(true);
  await getText(editor.page, "tentative").click();
  await pressButton(editor.page, "Edit");
  await fillField(editor.page, "Meaning", "暫定的な");
  await pressButton(editor.page, "Save");
  await getText(editor.page, "Pending").waitFor();
  await getText(owner.page, "tentative").click();
  await pressButton(owner.page, "Delete");
  await getText(owner.page, "Deleted “tentative”").waitFor();
  await syncNow(owner.page);
  await editor.setOffline(false);
  await getButton(editor.page, "Resolve").waitFor();

  await syncNow(owner.page);
  await pressButton(owner.page, "Resolve");
  await getText(owner.page, /^Ken edited this word while you deleted it/).waitFor();
  await pressButton(owner.page, choice);
  await getButton(owner.page, "Resolve").waitFor({ state: "hidden" });
  await syncNow(owner.page);
  await syncNow(editor.page);

  await getButton(editor.page, "Resolve").waitFor({ state: "hidden" });
  expect(await getHeadwords(owner.page)).toEqual(expectedHeadwords);
  expect(await getHeadwords(editor.page)).toEqual(expectedHeadwords);
});

test("a revocation moves the member's unsent entry to a recovery wordbook", async () => {
  const { owner, editor } = await openSharedWordbook();
  await editor.setOffline(true);
  await addEntry(editor.page, "outstanding", "未払いの");
  await pressButton(owner.page, "Share");
  await chooseRole(owner.page, "None");
  await pressButton(owner.page, "Back");
  await editor.setOffline(false);

  await getText(editor.page, "This wordbook is no longer on this phone.").waitFor();
  await pressButton(editor.page, "Open");
  await getText(editor.page, "Weak (unsent changes)").waitFor();
  await getText(editor.page, "outstanding").waitFor();
  await syncNow(owner.page);
  expect(await getHeadwords(editor.page)).toEqual(["outstanding"]);
  expect(await getHeadwords(owner.page)).not.toContain("outstanding");
});

test("the mailed link signs in from a cold start, once", async () => {
  const email = createUniqueEmail("Yuki");
  const { page, launchApp } = await openDevice({ route: "/sign-in" });
  await fillField(page, "Email address", email);
  await pressButton(page, "Email me a sign-in link");
  await getText(page, "Check your email").waitFor();
  const link = getHarness().api.mails.find(({ to }) => to === email)?.link ?? "";

  await page.goto(link);
  await page.getByRole("link", { name: "Open Tanren" }).click();
  await getText(page, "Your account is ready").waitFor();
  const verificationUrl = page.url();
  await launchApp("/profile");
  expect(await getText(page, /@example\.test$/).textContent()).toBe(email);

  await launchApp(verificationUrl);
  await getText(page, "This link no longer works").waitFor();
});
