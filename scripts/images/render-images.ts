import { readFileSync } from "node:fs";
import { join } from "node:path";
import { launchChromium } from "@/test/support/browser/launch-chromium";

const IMAGES_DIRECTORY = join(__dirname, "../../assets/images");
const SIZE = 1024;

/** The CSS that turns mark.svg into each image. */
const IMAGE_STYLES = {
  icon: "body { background: #6D32F0 } svg { scale: 0.98 }",
  // Android launchers show only the central 61% of an adaptive icon for certain.
  "adaptive-icon": "svg { scale: 0.6 }",
  // Themed icons use only the alpha channel, so the mark's luminance becomes its opacity.
  "monochrome-icon": `svg { scale: 0.6; filter: url(#luminance) }
    .ink { fill: #000 } .ring { stroke: #FFF } .middle-card { fill: #AAA } .back-card { fill: #666 }`,
  splash: "div { background: #6D32F0; border-radius: 50% } svg { scale: 0.86 }",
};

async function renderImages() {
  const mark = readFileSync(join(IMAGES_DIRECTORY, "mark.svg"), "utf8");
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, style] of Object.entries(IMAGE_STYLES)) {
    await page.setContent(`
      <style>body { margin: 0; overflow: hidden } svg { display: block } ${style}</style>
      <div>${mark}</div>
      <svg><filter id="luminance"><feColorMatrix type="luminanceToAlpha" /></filter></svg>`);
    await page.screenshot({ path: join(IMAGES_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderImages();
