import { build } from "esbuild";

/** Writes the server as one file that needs only Node.js. The first argument overrides its path. */
async function buildServer() {
  await build({
    entryPoints: ["server/main.ts"],
    outfile: process.argv[2] ?? "dist/server/main.cjs",
    bundle: true,
    platform: "node",
    target: "node20",
    sourcemap: true,
    // pg loads this optional binding only when `pg.native` is read.
    external: ["pg-native"],
    logLevel: "info",
  });
}

buildServer().catch(() => {
  process.exitCode = 1;
});
