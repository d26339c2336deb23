import { readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { chunk } from "es-toolkit";
import type { Browser } from "playwright-core";

export type Capture = { path: string; width: number };

const COLUMN_COUNT = 4;
const CAPTURES_PER_SHEET = 8;

/** Lays `captures` out in numbered images in `outputDirectory` and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  captures: Capture[],
  outputDirectory: string,
) {
  const page = await browser.newPage({ viewport: { width: 2000, height: 1000 } });
  const paths: string[] = [];

  for (const sheetCaptures of chunk(captures, CAPTURES_PER_SHEET)) {
    const columnCount = Math.min(COLUMN_COUNT, sheetCaptures.length);
    await page.setContent(`
      <style>
        main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 12px;
          padding: 12px; background: #8E8E99; font: 600 14px/24px sans-serif }
        img { display: block; border-radius: 20px }
      </style>
      <main>${sheetCaptures.map(renderCapture).join("")}</main>`);
    const path = join(outputDirectory, `${paths.length + 1}.png`);
    await page.locator("main").screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}

function renderCapture({ path, width }: Capture) {
  const source = `data:image/png;base64,${readFileSync(path, "base64")}`;
  return `<div style="width: ${width}px">${basename(path, ".png")}<img width="${width}" src="${source}"></div>`;
}
