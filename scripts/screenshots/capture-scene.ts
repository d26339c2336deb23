import type { Page } from "playwright-core";
import type { Harness } from "@/test/support/browser/harness";
import { createI18n } from "@/src/lib/i18n/create-i18n";
import { auditPage } from "./audit-page";
import type { Variant } from "./options";
import type { Scene } from "./scene";

const SETTLE_INTERVAL = 300;
const MAX_SETTLE_ATTEMPTS = 8;

/** Writes `scene` to `path`, also when it rejects because the interaction or the audit failed. */
export async function captureScene(harness: Harness, scene: Scene, variant: Variant, path: string) {
  const device = await harness.openDevice({ ...scene, ...variant });
  const { language } = variant;
  try {
    await scene.interact?.({ ...device, harness, language, t: createI18n(language).t });
    await waitUntilSettled(device.page);
    await auditPage(device.page);
  } finally {
    await device.page.screenshot({ path });
    await device.close();
  }
}

/** Waits until fonts have loaded and the document has stopped changing, as after an animation. */
async function waitUntilSettled(page: Page) {
  let previousHtml = "";
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    const html = await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML;
    });
    if (html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(SETTLE_INTERVAL);
  }
}
