import type { Page } from "playwright-core";

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}
