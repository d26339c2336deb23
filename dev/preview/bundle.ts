import { get, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

export type BundleMode = "development" | "production";

export function getBundlePath(mode: BundleMode) {
  const parameters = new URLSearchParams({
    platform: "web",
    dev: String(mode === "development"),
    // Expo adds these two from the app config to the bundle URLs that it gives to phones.
    "transform.routerRoot": "src/app",
    "transform.reactCompiler": "true",
  });
  return `/dev/preview-entry.bundle?${parameters}`;
}

/** Has Metro build the preview bundle. Rejects with Metro's message when the build fails. */
export async function fetchBundle(metroUrl: string, mode: BundleMode) {
  // `fetch` gives up after five minutes, which a first build on a slow machine can exceed.
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    get(metroUrl + getBundlePath(mode), resolve).on("error", reject),
  );
  const body = await buffer(response);
  if (response.statusCode !== 200) {
    throw new Error(`Bundling failed: ${JSON.parse(body.toString()).message}`);
  }
  return body;
}
