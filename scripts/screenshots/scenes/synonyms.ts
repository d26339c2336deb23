import type { Scene } from "../scene";

export const scenes: Scene[] = [
  { name: "list", route: "/synonyms" },
  {
    name: "no-results",
    route: "/synonyms",
    interact: ({ page }) => page.getByRole("searchbox").fill("zzz"),
  },
  { name: "set", route: "/synonyms/s071" },
  {
    name: "test",
    route: "/test/setup?scope=synonym&id=s071",
    interact: async ({ page, t }) => {
      await page.getByRole("radio", { name: t("quiz.types.2.title") }).click();
      await page.getByRole("button", { name: t("quiz.setup.start") }).click();
    },
  },
];
