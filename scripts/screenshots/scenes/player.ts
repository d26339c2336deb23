import { updateSettings } from "@/src/lib/store/settings-slice";
import type { Scene } from "../scene";

const route = "/player?scope=level&id=600-1";

export const scenes: Scene[] = [
  { name: "playing", route },
  {
    name: "paused",
    route,
    seed: (store) =>
      store.dispatch(
        updateSettings({
          readingPositions: [{ scopeId: "600-1", index: 3 }],
          readingRepeatCount: 2,
          isReadingLooped: true,
          readingRate: 1.25,
        }),
      ),
    interact: ({ page, t }) =>
      page.getByRole("button", { name: t("player.pause"), exact: true }).click(),
  },
];
