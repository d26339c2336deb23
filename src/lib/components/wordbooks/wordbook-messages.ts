import { countBy } from "es-toolkit";
import type { TFunction } from "i18next";
import type { z } from "zod";
import { MAX_ENTRY_COUNT } from "@/protocol/limits";
import type { AddStatus } from "@/src/lib/store/entry-thunks";

export type RefusalStatus = Exclude<AddStatus, "added">;

export function getRefusalMessage(t: TFunction, status: RefusalStatus): string {
  return t(`wordbooks.refusal.${status}`, { maxCount: MAX_ENTRY_COUNT });
}

/** Summarizes `statuses`, one for each word sent to the wordbook `name`, one outcome per line. */
export function getAdditionMessage(t: TFunction, name: string, statuses: AddStatus[]): string {
  const [firstStatus = "added"] = statuses;
  if (firstStatus !== "added" && statuses.every((status) => status === firstStatus)) {
    return getRefusalMessage(t, firstStatus);
  }
  if (statuses.length === 1) return t("wordbooks.addition.addedOne", { name });

  const counts = countBy(statuses, (status) => status);
  return (["added", "duplicate", "limit", "invalid"] as const)
    .filter((status) => counts[status] > 0)
    .map((status) =>
      t(`wordbooks.addition.${status}`, { name, count: counts[status], maxCount: MAX_ENTRY_COUNT }),
    )
    .join("\n");
}

/** Returns the message for the first rule of `schema` that `text` breaks, if any. */
export function getFieldError(
  t: TFunction,
  schema: z.ZodType,
  text: string,
  maxLength: number,
): string | undefined {
  const issueCode = schema.safeParse(text).error?.issues[0]?.message;
  if (issueCode === undefined) return undefined;
  if (issueCode === "required") return t("wordbooks.fieldError.required");
  return issueCode === "too_long"
    ? t("wordbooks.fieldError.tooLong", { maxLength, length: [...text.trim()].length })
    : t("wordbooks.fieldError.invalidCharacter");
}
