import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "playwright-core";
import { launchChromium } from "@/test/support/browser/launch-chromium";

const IMAGES_DIRECTORY = join(__dirname, "../../assets/images");
const PLAY_STORE_DIRECTORY = join(__dirname, "../../fastlane/metadata/android");
const PLAY_STORE_LOCALES = ["en-US", "ja-JP"];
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

function createFontFace(family: string, modulePath: string) {
  const data = readFileSync(require.resolve(`@expo-google-fonts/${modulePath}`), "base64");
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
}

/** Writes the two images that a Google Play listing requires, at their fixed sizes. */
async function renderPlayStoreImages(page: Page, mark: string) {
  const style = `<style>
    ${createFontFace("Inter", "inter/700Bold/Inter_700Bold.ttf")}
    ${createFontFace("Noto", "noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf")}
    body { margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center;
      background: #6D32F0; color: white; font: 104px/1.2 Inter, Noto }
    svg { height: 98vh } p { margin: 0 64px 0 0 }
  </style>`;
  const images = [
    { name: "icon", width: 512, height: 512, body: mark },
    { name: "featureGraphic", width: 1024, height: 500, body: `${mark}<p>Tanren<br>単練</p>` },
  ];
  for (const { name, width, height, body } of images) {
    await page.setViewportSize({ width, height });
    await page.setContent(style + body);
    await page.evaluate(() => document.fonts.ready);
    for (const locale of PLAY_STORE_LOCALES) {
      await page.screenshot({ path: join(PLAY_STORE_DIRECTORY, locale, "images", `${name}.png`) });
    }
  }
}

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
  await renderPlayStoreImages(page, mark);
  await browser.close();
}

void renderImages();
