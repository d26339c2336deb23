import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Browser } from "playwright-core";
import { LANGUAGES, type Language } from "@/src/lib/i18n/language";
import { LIGHT_PALETTE } from "@/src/lib/theme/palette";
import { launchChromium } from "@/test/support/browser/launch-chromium";

const ROOT_DIRECTORY = join(__dirname, "../..");
const FONTS_DIRECTORY = join(ROOT_DIRECTORY, "node_modules/@expo-google-fonts");

const SLIDES = [
  { scene: "study/home", en: "Study for your target score", ja: "目標スコア別に学べる" },
  { scene: "study/card", en: "1,812 words with audio", ja: "音声つきの1,812語" },
  { scene: "quiz/answer-incorrect", en: "Learn from every miss", ja: "テストで確実に定着" },
  { scene: "wordbooks/shared", en: "Edit wordbooks with friends", ja: "友だちと作る単語帳" },
  { scene: "synonyms/set", en: "Know which word to use", ja: "類義語の使い分けがわかる" },
  {
    scene: "dictionary/search",
    en: "A dictionary that works offline",
    ja: "オフラインで引ける辞書",
  },
];

type Slide = (typeof SLIDES)[number];

/** Each store's accepted size, in points at a pixel ratio of 3, and fastlane's directories. */
const STORES = [
  {
    viewport: { width: 360, height: 640 },
    directories: {
      en: "fastlane/metadata/android/en-US/images/phoneScreenshots",
      ja: "fastlane/metadata/android/ja-JP/images/phoneScreenshots",
    },
  },
  {
    viewport: { width: 430, height: 932 },
    directories: { en: "fastlane/screenshots/en-US", ja: "fastlane/screenshots/ja" },
  },
];

const STYLE = `<style>
  @font-face { font-family: Inter; src: url(${createDataUrl(join(FONTS_DIRECTORY, "inter/700Bold/Inter_700Bold.ttf"), "font/ttf")}) }
  @font-face { font-family: Noto; src: url(${createDataUrl(join(FONTS_DIRECTORY, "noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf"), "font/ttf")}) }
  body { margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center;
    gap: 2.5vh; background: ${LIGHT_PALETTE.brand}; color: white; font: 5.8vw Inter, Noto }
  img { height: 84vh; border-radius: 4vh }
</style>`;

function createDataUrl(path: string, mimeType: string) {
  return `data:${mimeType};base64,${readFileSync(path, "base64")}`;
}

function renderCapture({ scene }: Slide, language: Language) {
  const path = join(ROOT_DIRECTORY, "screenshots", `${scene}.${language}-light-390.png`);
  return `<img src="${createDataUrl(path, "image/png")}">`;
}

async function writeImage(
  browser: Browser,
  pageOptions: { viewport: { width: number; height: number }; deviceScaleFactor: number },
  body: string,
  path: string,
) {
  const page = await browser.newPage(pageOptions);
  await page.setContent(STYLE + body);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(ROOT_DIRECTORY, path), quality: 88 });
  await page.close();
}

/** Captures the scenes of `SLIDES`, then writes the store images and the README's picture. */
async function composeStoreImages() {
  const scenes = SLIDES.map(({ scene }) => scene);
  const options = ["--theme", "light", "--pixel-ratio", "3"];
  execFileSync("npm", ["run", "screenshots", "--", ...scenes, ...options], { stdio: "inherit" });

  const browser = await launchChromium();
  for (const { viewport, directories } of STORES) {
    for (const language of LANGUAGES) {
      for (const [index, slide] of SLIDES.entries()) {
        const body = `<body style="flex-direction: column">${slide[language]}${renderCapture(slide, language)}`;
        const path = `${directories[language]}/${index + 1}.jpg`;
        await writeImage(browser, { viewport, deviceScaleFactor: 3 }, body, path);
      }
    }
  }
  const captures = SLIDES.slice(0, 5).map((slide) => renderCapture(slide, "en"));
  const pageOptions = { viewport: { width: 1000, height: 460 }, deviceScaleFactor: 2 };
  await writeImage(browser, pageOptions, captures.join(""), "docs/images/screens.jpg");
  await browser.close();
}

void composeStoreImages();
