import type { Page } from "playwright-core";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";

const CONTROL_ROLES = [
  "button",
  "link",
  "tab",
  "radio",
  "checkbox",
  "switch",
  "textbox",
  "searchbox",
] as const;

/** Rejects when a control has no accessible name or is too small, or text leaves the window. */
export async function auditPage(page: Page) {
  const problems = [
    ...(await findUnnamedControls(page)),
    ...(await findSmallControls(page)),
    ...(await findOverflowingText(page)),
  ];
  if (problems.length > 0) throw new Error([...new Set(problems)].join("\n"));
}

function locateControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((controls, roleControls) => controls.or(roleControls))
    .filter({ visible: true });
}

function findUnnamedControls(page: Page) {
  return locateControls(page, /^$/).evaluateAll((controls) =>
    controls.map((control) => `Control has no accessible name: ${control.outerHTML.slice(0, 200)}`),
  );
}

function findSmallControls(page: Page) {
  return locateControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Control "${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}, expected at least ${minSize}x${minSize}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

/** Ignores text wholly outside the window, such as a pager's next card, and in horizontal lists. */
function findOverflowingText(page: Page) {
  return page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          for (let parent = text.parentElement; parent; parent = parent.parentElement) {
            if (getComputedStyle(parent).overflowX === "auto") return false;
          }
          const { left, right } = text.getBoundingClientRect();
          return [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
        })
        .map(({ textContent }) => `Text crosses the window's edge: "${textContent}"`),
    );
}
