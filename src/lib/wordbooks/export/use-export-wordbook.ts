import { useTranslation } from "react-i18next";

import { useServices } from "@/src/lib/contexts/services-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { formatWordList, getExportFileName } from "./format-word-list";

/** Returns the function that shares a wordbook as a CSV file. It shows a toast on failure. */
export function useExportWordbook() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const showToast = useToast();

  return async function exportWordbook({ id, name }: Pick<Wordbook, "id" | "name">) {
    const entries = await dispatch(loadEntries(id));
    if (!entries) return showToast(t("importExport.export.unreadable"));
    if (entries.length === 0) return showToast(t("importExport.export.empty"));

    const text = formatWordList(entries);
    await files
      .shareFile({ name: getExportFileName(name), mimeType: "text/csv", text })
      .catch(() => showToast(t("importExport.export.failed")));
  };
}
