import { readFileSync } from "node:fs";

import type { Scene, SceneContext } from "../scene";
import { createScene, type Step } from "../scene-steps";

const EXCEL_FILE = readFileSync("test/fixtures/word-lists/excel_ja_utf8_bom.csv");
const MIXED_LIST = "invoice,請求書\nbudget\nInvoice,送り状\nfare,運賃\n,予算";
const LONG_LIST = Array.from({ length: 2140 }, (_, index) => `word ${index},意味`).join("\n");

async function chooseFile({ page, t }: SceneContext, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: t("importExport.source.chooseFile") }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer });
}

async function pasteText({ page, t }: SceneContext, text: string) {
  await page.getByLabel(t("importExport.source.pasteLabel")).fill(text);
  await page.getByRole("button", { name: t("importExport.source.preview") }).click();
}

async function showRows({ page }: SceneContext, index: number) {
  await page.getByRole("radio").nth(index).click();
  await page.getByRole("radiogroup").evaluate((group) => group.scrollIntoView());
}

function createImportScene(name: string, ...steps: Step[]): Scene {
  return createScene(name, "/import", undefined, ...steps);
}

const chooseExcelFile = (context: SceneContext) => chooseFile(context, "Part 7.csv", EXCEL_FILE);
const pasteMixedList = (context: SceneContext) => pasteText(context, MIXED_LIST);

export const scenes: Scene[] = [
  createImportScene("source"),
  createImportScene("file-too-large", (context) =>
    chooseFile(context, "all.csv", Buffer.alloc(6_500_000, "a,b\n")),
  ),
  createImportScene("preview", chooseExcelFile),
  createImportScene("preview-rows", chooseExcelFile, (context) => showRows(context, 0)),
  createImportScene("column", chooseExcelFile, ({ page }) =>
    page.getByText("Part 7 で頻出").click(),
  ),
  createImportScene("name", chooseExcelFile, ({ page, t }) =>
    page.getByRole("button", { name: t("importExport.submit", { count: 7 }) }).click(),
  ),
  createImportScene("refused", pasteMixedList, (context) => showRows(context, 2)),
  createImportScene("over-limit", (context) =>
    chooseFile(context, "all.csv", Buffer.from(LONG_LIST)),
  ),
];
