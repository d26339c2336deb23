import { startBundler } from "./bundler";

export default async function setUp() {
  globalThis.bundler = await startBundler();
}
