import { findAvailablePort } from "@/dev/addresses";
import { fetchBundle } from "@/dev/preview/bundle";
import { startPreviewServer } from "@/dev/preview/server";
import { getBundleSource } from "./bundler";
import { openDevice, type DeviceOptions } from "./device";
import { launchChromium } from "./launch-chromium";

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** Starts Chromium, the real API on a new database, and a server for a snapshot of the bundle. */
export async function startHarness() {
  const { metroUrl, mode } = getBundleSource();
  const bundle = await fetchBundle(metroUrl, mode);
  const port = await findAvailablePort();
  const preview = await startPreviewServer({
    port,
    metroUrl,
    apiUrl: `http://127.0.0.1:${await findAvailablePort()}`,
    mode,
    bundle,
  });
  const browser = await launchChromium();

  return {
    browser,
    previewUrl: preview.url,
    openDevice: (options: DeviceOptions = {}) => openDevice(browser, preview.url, options),
    async stop() {
      await browser.close();
      await preview.stop();
    },
  };
}
