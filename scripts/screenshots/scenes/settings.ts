import type { Scene } from "../scene";

export const scenes: Scene[] = [
  { name: "settings", route: "/settings" },
  { name: "about", route: "/about" },
  {
    name: "about-license",
    route: "/about",
    interact: ({ page }) => page.getByRole("button", { name: "WordNet" }).click(),
  },
  {
    name: "unreadable-data",
    route: "/",
    seed: (_store, { storage }) => storage.setItem("settings", "{"),
  },
  {
    name: "newer-format",
    route: "/",
    seed: (_store, { storage }) => storage.setItem("format-version", "99"),
  },
];
