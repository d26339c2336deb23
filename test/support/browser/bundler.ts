// Jest applies no module aliases to its global set-up, so this file imports by relative path.
import { findAvailablePort } from "../../../dev/addresses";
import { startMetro } from "../../../dev/metro";
import { fetchBundle } from "../../../dev/preview/bundle";

/**
 * Starts Metro, builds the production preview bundle and publishes Metro's address to this process
 * and its children. Starts nothing when PREVIEW_URL names a running preview.
 */
export async function startBundler() {
  if (process.env.PREVIEW_URL) return undefined;

  console.log("\nBundling the preview. The first run takes a minute or two.");
  const metro = await startMetro({
    port: await findAvailablePort(),
    apiUrl: "http://localhost",
    stdout: "ignore",
    // Turns file watching off.
    environment: { CI: "1" },
  });
  await fetchBundle(metro.url, "production");
  process.env.TEST_METRO_URL = metro.url;
  return metro;
}

export function getBundleSource() {
  if (process.env.PREVIEW_URL)
    return { metroUrl: process.env.PREVIEW_URL, mode: "development" as const };
  if (process.env.TEST_METRO_URL)
    return { metroUrl: process.env.TEST_METRO_URL, mode: "production" as const };
  throw new Error("Call startBundler() or set PREVIEW_URL before starting a browser harness.");
}
