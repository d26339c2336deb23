import type { TFunction } from "i18next";
import type { WordGroup } from "@/src/lib/content/words";

/** Such as "600 – Group 3". */
export function getGroupTitle(
  t: TFunction,
  { level, groupNo }: Pick<WordGroup, "level" | "groupNo">,
): string {
  return t("common.groupTitle", { level, groupNo });
}

/** `percent` is `undefined` before the first test. */
export function getLastScoreLabel(t: TFunction, percent: number | undefined): string {
  return percent === undefined ? t("quiz.notTested") : t("quiz.lastScore", { percent });
}
