import { updateSettings } from "@/src/lib/store/settings-slice";
import { seedStudyHistory } from "@/test/support/seed-study-history";
import type { Scene } from "../scene";

const GROUP_ROUTE = "/study?scope=level&id=600-3";

export const scenes: Scene[] = [
  { name: "welcome" },
  { name: "home", seed: seedStudyHistory },
  {
    name: "home-new",
    seed: (store) => store.dispatch(updateSettings({ hasChosenTarget: true })),
  },
  {
    name: "home-menu",
    seed: seedStudyHistory,
    interact: ({ page, t }) => page.getByRole("button", { name: t("common.menu") }).click(),
  },
  { name: "levels", route: "/levels/600", seed: seedStudyHistory },
  { name: "card", route: `${GROUP_ROUTE}&index=6` },
  {
    name: "card-hidden",
    route: `${GROUP_ROUTE}&index=2`,
    seed: (store) =>
      store.dispatch(updateSettings({ isMeaningHidden: true, isAutoPlayEnabled: false })),
  },
  { name: "card-finished", route: `${GROUP_ROUTE}&index=20` },
];
