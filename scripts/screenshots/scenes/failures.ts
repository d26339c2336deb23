import { seedStudyHistory } from "@/test/support/seed-study-history";
import type { Scene } from "../scene";
import { createScene, fillField, waitForText, type Step } from "../scene-steps";

const DICTIONARY_FILE_PATTERN = "**/dictionary.db";

/** Runs `script` in the page before the app starts again at the current route. */
function restartWithScript(script: string): Step {
  return async ({ page, launchApp }) => {
    await page.addInitScript(script);
    await launchApp(page.url());
  };
}

const failReads = restartWithScript(
  `IDBObjectStore.prototype.get = () => { throw new Error("Storage read failed"); }`,
);
const failWrites: Step = ({ page }) =>
  page.evaluate(
    `void (IDBObjectStore.prototype.put = () => { throw new Error("Storage write failed"); })`,
  );
// The Progress tab formats weekdays while it renders.
const failRender = restartWithScript(
  `Date.prototype.toLocaleDateString = () => { throw new Error("Render failed"); }`,
);
const stallDictionary: Step = ({ page }) => page.route(DICTIONARY_FILE_PATTERN, () => {});
const failDictionary: Step = ({ page }) =>
  page.route(DICTIONARY_FILE_PATTERN, (route) => route.fulfill({ status: 500 }));
const openDictionary: Step = ({ launchApp }) => launchApp("/dictionary");
const searchDictionary = fillField("dictionary.search", "acc");

export const scenes: Scene[] = [
  createScene("read-failed", "/", undefined, failReads),
  createScene(
    "write-failed",
    "/settings",
    undefined,
    failWrites,
    ({ page }) => page.getByRole("switch").first().click(),
    waitForText("common.storage.writeFailed"),
  ),
  {
    ...createScene("crashed", "/progress", seedStudyHistory, failRender),
    expectedConsoleMessages: [/Render failed/],
  },
  createScene(
    "dictionary-loading",
    "/about",
    undefined,
    stallDictionary,
    openDictionary,
    searchDictionary,
  ),
  {
    ...createScene(
      "dictionary-failed",
      "/about",
      undefined,
      failDictionary,
      openDictionary,
      searchDictionary,
      waitForText("dictionary.openFailed"),
    ),
    expectedConsoleMessages: [/dictionary\.db/],
  },
];
