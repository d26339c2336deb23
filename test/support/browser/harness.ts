import { findAvailablePort } from "@/dev/addresses";
import { fetchBundle } from "@/dev/preview/bundle";
import { startPreviewServer } from "@/dev/preview/server";
import { startTestServer } from "@/test/server/support/start-test-server";
import { getBundleSource } from "./bundler";
import { openDevice, type DeviceOptions } from "./device";
import { launchChromium } from "./launch-chromium";

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** Starts Chromium, the real API on a new database, and a server for a snapshot of the bundle. */
export async function startHarness() {
  const { metroUrl, mode } = getBundleSource();
  const bundle = await fetchBundle(metroUrl, mode);
  const browser = await launchChromium();
  const port = await findAvailablePort();
  const previewUrl = `http://localhost:${port}`;
  const api = await startTestServer({
    PUBLIC_URL: `${previewUrl}/api`,
    APP_LINK_BASE: `${previewUrl}/`,
  }).catch(async (error) => {
    await browser.close();
    throw error;
  });
  const preview = await startPreviewServer({ port, metroUrl, apiUrl: api.url, mode, bundle });

  return {
    api,
    browser,
    previewUrl,
    openDevice: (options: DeviceOptions = {}) => openDevice(browser, previewUrl, options),
    async stop() {
      await browser.close();
      await Promise.all([preview.stop(), api.stop()]);
    },
  };
}
