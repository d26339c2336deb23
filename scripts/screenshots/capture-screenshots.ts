import { existsSync, readdirSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, join, relative } from "node:path";
import { limitAsync } from "es-toolkit";
import { ensureDictionary } from "@/scripts/dictionary/ensure-dictionary";
import { startBundler } from "@/test/support/browser/bundler";
import { startHarness, type Harness } from "@/test/support/browser/harness";
import { captureScene } from "./capture-scene";
import { writeContactSheets } from "./contact-sheets";
import { parseOptions, type Variant } from "./options";
import type { Scene } from "./scene";

const SCENES_DIRECTORY = join(__dirname, "scenes");
const OUTPUT_DIRECTORY = relative(".", join(__dirname, "../../screenshots"));
const CONCURRENT_CAPTURE_COUNT = 2;

const loadModule = createRequire(__filename);

/** A filter is a feature, or `<feature>/<start of a scene name>`. No filter selects every scene. */
function loadScenes(filters: string[]) {
  const scenesByFeature = new Map<string, Scene[]>();
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const feature = basename(fileName, ".ts");
    const namePrefixes = (filters.length > 0 ? filters : [feature])
      .map((filter) => filter.split("/"))
      .filter(([filterFeature]) => filterFeature === feature)
      .map(([, namePrefix = ""]) => namePrefix);
    if (namePrefixes.length === 0) continue;

    const { scenes }: { scenes: Scene[] } = loadModule(join(SCENES_DIRECTORY, fileName));
    const selectedScenes = scenes.filter(({ name }) =>
      namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
    if (selectedScenes.length > 0) scenesByFeature.set(feature, selectedScenes);
  }
  if (scenesByFeature.size === 0) throw new Error(`No scene matches "${filters.join(" ")}".`);
  return scenesByFeature;
}

async function captureFeature(
  harness: Harness,
  feature: string,
  scenes: Scene[],
  variants: Variant[],
) {
  const captures = scenes.flatMap((scene) =>
    variants.map((variant) => ({
      scene,
      variant,
      width: variant.width,
      path: join(OUTPUT_DIRECTORY, feature, `${scene.name}.${variant.name}.png`),
    })),
  );

  const captureWithLimit = limitAsync(captureScene, CONCURRENT_CAPTURE_COUNT);
  await Promise.all(
    captures.map(({ scene, variant, path }) => {
      rmSync(path, { force: true });
      return captureWithLimit(harness, scene, variant, path).catch((error) => {
        console.error(`Failed: ${path}\n${error.message}\n`);
        process.exitCode = 1;
      });
    }),
  );

  const sheetsDirectory = join(OUTPUT_DIRECTORY, feature, "sheets");
  rmSync(sheetsDirectory, { recursive: true, force: true });
  const writtenCaptures = captures.filter(({ path }) => existsSync(path));
  const sheetPaths = await writeContactSheets(harness.browser, writtenCaptures, sheetsDirectory);
  console.log(`${feature}: ${writtenCaptures.length} of ${captures.length} captures`);
  sheetPaths.forEach((path) => console.log(`  ${path}`));
}

async function captureScreenshots() {
  const { filters, variants } = parseOptions(process.argv.slice(2));
  const scenesByFeature = loadScenes(filters);
  await ensureDictionary();
  const bundler = await startBundler();
  const harness = await startHarness();
  try {
    for (const [feature, scenes] of scenesByFeature) {
      await captureFeature(harness, feature, scenes, variants);
    }
  } finally {
    await harness.stop();
    await bundler?.stop();
  }
}

captureScreenshots().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
