import type { Scene } from "@/scripts/screenshots/scene";

export const scenes: Scene[] = [
  { name: "screen", route: "/unknown" },
  {
    name: "help",
    route: "/unknown",
    interact: ({ page, t }) => page.getByRole("button", { name: t("common.helpTitle") }).click(),
  },
];
