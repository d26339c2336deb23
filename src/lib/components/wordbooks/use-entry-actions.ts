import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { EntryText } from "@/protocol/entries";
import { useToast } from "@/src/lib/contexts/toast-context";
import * as thunks from "@/src/lib/store/entry-thunks";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { Entry } from "@/src/lib/wordbooks/wordbook";
import { getRefusalMessage } from "./wordbook-messages";

/** The changes to existing entries, each followed by a toast with its result. */
export function useEntryActions(wordbookId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useMemo(() => {
    function showResult(status: thunks.ChangeStatus, successMessage?: string) {
      const message = status === "saved" ? successMessage : getRefusalMessage(t, status);
      if (message) showToast(message);
    }

    return {
      async deleteEntry({ id, headword }: Entry) {
        const { status, deletion } = await dispatch(thunks.deleteEntry(wordbookId, id));
        if (!deletion) return showResult(status);
        showToast(t("wordbooks.entry.deleted", { word: headword }), {
          label: t("common.undo"),
          onPress: () => void dispatch(thunks.undoDeleteEntry(deletion)).then(showResult),
        });
      },
      async moveEntry(entryId: string, toIndex: number) {
        showResult(await dispatch(thunks.moveEntry(wordbookId, entryId, toIndex)));
      },
      async restoreEntry(entryId: string, text: EntryText) {
        const status = await dispatch(thunks.restoreEntry(wordbookId, entryId, text));
        showResult(status, t("wordbooks.entry.restored", { word: text.headword }));
      },
      async keepEntry({ id, headword }: Entry) {
        const status = await dispatch(thunks.resolveConflict(wordbookId, id, "keep"));
        showResult(status, t("wordbooks.conflict.kept", { word: headword }));
      },
      async discardEntry({ id, headword }: Entry) {
        const status = await dispatch(thunks.resolveConflict(wordbookId, id, "delete"));
        showResult(status, t("wordbooks.entry.deleted", { word: headword }));
      },
    };
  }, [dispatch, showToast, t, wordbookId]);
}
