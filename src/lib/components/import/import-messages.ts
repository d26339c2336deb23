import type { TFunction } from "i18next";

import { MAX_SOURCE_ID_LENGTH } from "@/protocol/limits";
import type { RowError } from "@/src/lib/wordbooks/import/convert-rows";
import type { ImportField } from "@/src/lib/wordbooks/import/header";
import { type FileError, MAX_FILE_BYTES } from "@/src/lib/wordbooks/import/read-file";
import { MAX_TEXT_LENGTHS } from "@/src/lib/wordbooks/text-fields";

const MAX_LENGTHS: Partial<Record<ImportField, number>> = {
  ...MAX_TEXT_LENGTHS,
  sourceId: MAX_SOURCE_ID_LENGTH,
};

/** Rounds up to one decimal, so that a size over the limit never equals it. */
export function convertToMegabytes(byteCount: number): number {
  return Math.ceil((10 * byteCount) / 2 ** 20) / 10;
}

export function getFileErrorMessage(t: TFunction, error: FileError): string {
  if (error.reason !== "file_too_large") return t(`importExport.fileError.${error.reason}`);
  return t("importExport.fileError.file_too_large", {
    size: convertToMegabytes(error.byteCount),
    limit: convertToMegabytes(MAX_FILE_BYTES),
  });
}

export function getRowErrorMessage(t: TFunction, error: RowError): string {
  if (!("field" in error)) return t(`importExport.rowError.${error.reason}`);
  return t(`importExport.rowError.${error.reason}`, {
    field: t(`importExport.fields.${error.field}`),
    limit: MAX_LENGTHS[error.field] ?? 0,
  });
}
