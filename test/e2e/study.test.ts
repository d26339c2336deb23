import { findGroup } from "@/src/lib/content/words";
import { addEntry } from "@/src/lib/store/entry-thunks";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { getButton } from "@/test/support/browser/locators";
import { setUpDevices } from "@/test/support/browser/set-up-devices";

const { openDevice } = setUpDevices();
const { words } = findGroup("500-1");
const SETUP_ROUTE = "/test/setup?scope=level&id=500-1";

const seedSettings = (settings) => (store) =>
  store.dispatch(updateSettings({ hasChosenTarget: true, testOrder: "sequential", ...settings }));

const advanceTest = (page) => page.getByRole("button", { name: /^(Next|See result)$/ }).click();

test("acceptance check 2: group 1 of level 500 shows 20 words whose audio plays", async () => {
  const { page, getOutputs } = await openDevice({ seed: seedSettings({}), isOffline: true });
  await page.getByRole("button", { name: /^TOEIC 500/ }).click();
  await page.getByRole("button", { name: /^500 – Group 1,/ }).click();

  for (const word of words) {
    await page.getByRole("heading", { name: word.headword, exact: true }).waitFor();
    await page.waitForFunction(
      (clipPath) => JSON.stringify(window.previewOutputs ?? []).includes(clipPath),
      word.wordAudio,
    );
    await getButton(page, "Next word").click();
  }

  await page.getByText("You’ve seen all 20 words").waitFor();
  expect(await getOutputs()).toHaveLength(20);
});

test("a swipe to the left turns to the next card", async () => {
  const { page } = await openDevice({ route: "/study?scope=level&id=500-1" });
  await page.getByText("1 / 20").waitFor();

  await page.mouse.move(320, 240);
  await page.mouse.down();
  await page.mouse.move(80, 240, { steps: 10 });
  await page.mouse.up();

  await page.getByText("2 / 20").waitFor();
  expect(await page.getByRole("heading", { name: words[1].headword }).count()).toBe(1);
});

test("acceptance check 5: with 6 choices every question has 6 options that include the answer", async () => {
  const { page } = await openDevice({
    route: SETUP_ROUTE,
    seed: seedSettings({}),
    isOffline: true,
  });
  await page.getByRole("radio", { name: "6" }).click();
  await getButton(page, "Start").click();

  for (const word of words) {
    await page.getByRole("heading", { name: word.meaningJa, exact: true }).waitFor();
    const options = await page.getByTestId("answer-option").allTextContents();
    expect(new Set(options).size).toBe(6);
    expect(options).toContain(word.headword);
    await getButton(page, word.headword).click();
    await advanceTest(page);
  }

  await page.getByText("20 of 20").waitFor();
});

test("a double tap on Next does not answer the following question", async () => {
  const { page } = await openDevice({ route: SETUP_ROUTE, seed: seedSettings({}) });
  await getButton(page, "Start").click();
  await getButton(page, words[0].headword).click();

  await getButton(page, "Next").dblclick();

  await page.getByText("2 / 20").waitFor();
  expect(await getButton(page, "I don’t know").count()).toBe(1);
});

test('acceptance 7: " Budget " is a correct answer for budget', async () => {
  const { page } = await openDevice({
    route: "/wordbooks",
    isOffline: true,
    seed: async ({ dispatch }) => {
      const wordbookId = await dispatch(createWordbook("Weak"));
      await dispatch(
        addEntry(wordbookId, { source: "manual", headword: "budget", meaning: "予算" }),
      );
    },
  });
  await page.getByRole("button", { name: /^Weak/ }).click();
  await getButton(page, "Test").click();
  await page.getByRole("radio", { name: "Type the English word" }).click();
  await getButton(page, "Start").click();

  await page.getByRole("textbox", { name: "Your answer" }).fill(" Budget ");
  await page.keyboard.press("Enter");

  expect(await page.getByRole("alert").textContent()).toBe("Correct");
});

test("acceptance check 8: three missed words are added to the chosen wordbook", async () => {
  const { page, launchApp } = await openDevice({
    route: SETUP_ROUTE,
    isOffline: true,
    seed: async (store) => {
      seedSettings({ testType: 2 })(store);
      await store.dispatch(createWordbook("Weak"));
    },
  });
  const missedWords = words.slice(0, 3);
  await getButton(page, "Start").click();
  for (const word of words) {
    await getButton(page, missedWords.includes(word) ? "I don’t know" : word.meaningJa).click();
    await advanceTest(page);
  }

  await getButton(page, "Add missed to wordbook").click();
  await page.getByRole("button", { name: /^Weak/ }).click();
  await page.getByText("Added 3 words to Weak").waitFor();

  await launchApp("/wordbooks");
  await page.getByRole("button", { name: /^Weak/ }).click();
  for (const { headword } of missedWords) {
    expect(await page.getByText(headword, { exact: true }).textContent()).toBe(headword);
  }
});

test('acceptance 12: "?" on Test setup shows the help for that screen', async () => {
  const { page } = await openDevice({ route: SETUP_ROUTE, isOffline: true });

  await getButton(page, "Help").click();

  expect(await page.getByRole("dialog").textContent()).toContain("Choose a test type");
});
