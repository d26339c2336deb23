import { addRecentHeadword, setDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import type { Scene, SceneContext } from "../scene";

const RECENT_HEADWORDS = ["itinerary", "look forward to", "reimburse", "tentative", "postpone"];

const chooseEnglish: Scene["seed"] = (store) => store.dispatch(setDictionaryLanguage("en"));

function searchFor(query: string, headword: string) {
  return async ({ page, t }: SceneContext) => {
    await page.getByRole("searchbox").fill(query);
    const name = t("common.addWordToWordbook", { word: headword });
    await page.getByRole("button", { name, exact: true }).waitFor();
  };
}

function waitForEntry({ page, t }: SceneContext) {
  return page.getByRole("button", { name: t("common.addToWordbook") }).waitFor();
}

export const scenes: Scene[] = [
  { name: "start", route: "/dictionary" },
  {
    name: "recent",
    route: "/dictionary",
    seed: (store) => RECENT_HEADWORDS.forEach((word) => store.dispatch(addRecentHeadword(word))),
  },
  { name: "search", route: "/dictionary", interact: searchFor("acc", "accept") },
  {
    name: "search-definitions",
    route: "/dictionary",
    seed: chooseEnglish,
    interact: searchFor("acc", "accept"),
  },
  { name: "search-meaning", route: "/dictionary", interact: searchFor("延期", "postpone") },
  {
    name: "no-results",
    route: "/dictionary",
    interact: async ({ page, t }) => {
      await page.getByRole("searchbox").fill("upskill");
      await page.getByText(t("dictionary.noResults.title")).waitFor();
    },
  },
  { name: "entry", route: "/dictionary/postpone", interact: waitForEntry },
  { name: "entry-senses", route: "/dictionary/charge", interact: waitForEntry },
  {
    name: "entry-definitions",
    route: "/dictionary/accommodate",
    seed: chooseEnglish,
    interact: waitForEntry,
  },
];
