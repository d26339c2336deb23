import { findGroup } from "@/src/lib/content/words";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { setUpDevices } from "@/test/support/browser/set-up-devices";

const { openDevice } = setUpDevices();

test("a missed word is in the next day's review, and a word answered correctly is not", async () => {
  const [missedWord, knownWord] = findGroup("500-1").words;
  const { page, launchApp } = await openDevice({
    route: "/test/setup?scope=level&id=500-1",
    currentTime: new Date(2027, 0, 15, 21).getTime(),
    isOffline: true,
    seed: (store) =>
      store.dispatch(
        updateSettings({ hasChosenTarget: true, testType: 1, testOrder: "sequential" }),
      ),
  });
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();

  await pressButton("Start");
  await pressButton("I don’t know");
  await pressButton("Next");
  await pressButton(knownWord.headword);
  await pressButton("Next");
  await launchApp("/");
  await pressButton("Review");
  await page.getByText("Your next review is tomorrow.").waitFor();

  await page.clock.setSystemTime(new Date(2027, 0, 16, 7));
  await launchApp("/");
  await pressButton("Review 1");
  await pressButton("Start");
  await page.getByText(missedWord.meaningJa, { exact: true }).waitFor();
  await pressButton(missedWord.headword);
  await pressButton("See result");

  expect(await page.getByText(/^\d+ of \d+$/).textContent()).toBe("1 of 1");
});
