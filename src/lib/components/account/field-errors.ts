import type { TFunction } from "i18next";
import type { IssueCode } from "@/protocol/errors";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "@/protocol/limits";
import type { RequestErrorCode } from "@/src/lib/sync/api-client";

export type FormField =
  "email" | "password" | "currentPassword" | "displayName" | "shareCode" | "code";

/** The fields that an error can be about, in order of preference. */
const ERROR_FIELDS: Partial<Record<RequestErrorCode, FormField[]>> = {
  email_taken: ["email"],
  invalid_credentials: ["password"],
  wrong_password: ["currentPassword", "password"],
  current_password_required: ["currentPassword"],
  own_share_code: ["shareCode"],
  share_code_not_found: ["shareCode"],
  invalid_magic_code: ["code"],
};

export function findErrorField<Field extends FormField>(code: RequestErrorCode, fields: Field[]) {
  return ERROR_FIELDS[code]?.flatMap((name) => fields.filter((field) => field === name))[0];
}

export function getIssueMessage(t: TFunction, field: FormField, code: IssueCode): string {
  if (code === "required") return t(`account.fieldError.required.${field}`);
  if (field === "email") return t("account.fieldError.invalidEmail");
  if (field === "shareCode") return t("account.fieldError.invalidShareCode");
  if (field === "code") return t("account.requestError.invalidLink");
  if (code === "too_short")
    return t("account.fieldError.tooShort", { length: MIN_PASSWORD_LENGTH });
  if (code !== "too_long") return t("wordbooks.fieldError.invalidCharacter");
  const length = field === "displayName" ? MAX_DISPLAY_NAME_LENGTH : MAX_PASSWORD_LENGTH;
  return t("account.fieldError.tooLong", { length });
}
