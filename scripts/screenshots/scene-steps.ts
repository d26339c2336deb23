import type { ParseKeys } from "i18next";
import type { Seed } from "@/test/support/seed-storage";
import type { Scene, SceneContext } from "./scene";

export type Step = (context: SceneContext) => Promise<unknown>;
type Values = Record<string, string>;

export function createScene(name: string, route: string, seed?: Seed, ...steps: Step[]): Scene {
  async function interact(context: SceneContext) {
    for (const step of steps) await step(context);
  }
  return { name, route, seed, interact };
}

/** Takes the last match, because a sheet or dialog renders after the screen below it. */
export function pressButton(key: ParseKeys, values?: Values): Step {
  return ({ page, t }) =>
    page
      .getByRole("button", { name: String(t(key, { defaultValue: key, ...values })), exact: true })
      .last()
      .click();
}

export function pressText(text: string): Step {
  return ({ page }) => page.getByText(text, { exact: true }).last().click();
}

export function fillField(key: ParseKeys, text: string): Step {
  return ({ page, t }) => page.getByLabel(String(t(key)), { exact: true }).fill(text);
}

export function waitForText(key: ParseKeys, values?: Values): Step {
  return ({ page, t }) =>
    page
      .getByText(String(t(key, { defaultValue: key, ...values })))
      .last()
      .waitFor();
}

/** Restarts the app at the current route, with every API request failing or left unanswered. */
export function restartWithFault(fault: "serverError" | "noResponse"): Step {
  return async ({ page, launchApp }) => {
    await page.route("**/api/**", async (route) => {
      if (fault === "serverError") await route.fulfill({ status: 500 });
    });
    await launchApp(page.url());
  };
}
