import { createContext, useCallback, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { getEntryText } from "@/protocol/entries";
import { getAdditionMessage } from "@/src/lib/components/wordbooks/wordbook-messages";
import { WordbookPicker } from "@/src/lib/components/wordbooks/wordbook-picker";
import type { StudyItem } from "@/src/lib/content/study-item";
import { addEntries } from "@/src/lib/store/entry-thunks";
import { useAppStore } from "@/src/lib/store/hooks";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { useToast } from "./toast-context";
import { useRequiredContext } from "./use-required-context";

/** Resolves to the chosen wordbook's id, or to `undefined` when the user cancels. */
type PickWordbook = (subtitle?: string) => Promise<string | undefined>;
type PickerRequest = { subtitle?: string; resolve?: (wordbookId: string | undefined) => void };

const WordbookPickerContext = createContext<PickWordbook | undefined>(undefined);

/** Belongs below `ToastProvider` and `SheetStackProvider`. */
export function AddToWordbookProvider({ children }: PropsWithChildren) {
  const [{ subtitle, resolve }, setRequest] = useState<PickerRequest>({});
  const pickWordbook = useCallback<PickWordbook>(
    (subtitle) => new Promise((resolve) => setRequest({ subtitle, resolve })),
    [],
  );

  function closePicker(wordbookId: string | undefined) {
    // The subtitle stays visible during the closing animation.
    setRequest({ subtitle });
    resolve?.(wordbookId);
  }

  return (
    <WordbookPickerContext value={pickWordbook}>
      {children}
      <WordbookPicker isOpen={resolve !== undefined} subtitle={subtitle} onClose={closePicker} />
    </WordbookPickerContext>
  );
}

export function useWordbookPicker(): PickWordbook {
  return useRequiredContext(WordbookPickerContext, "WordbookPickerContext");
}

/** Returns the function that asks for a wordbook, adds `items` to it and shows the result. */
export function useAddToWordbook(): (items: StudyItem[]) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const pickWordbook = useWordbookPicker();
  const showToast = useToast();

  return useCallback(
    (items) => {
      async function addItems(wordbookId: string | undefined) {
        if (!wordbookId) return;
        const texts = items.map(getEntryText);
        const statuses = await store.dispatch(addEntries(wordbookId, texts));
        const name = selectWordbook(store.getState(), wordbookId)?.name ?? "";
        showToast(getAdditionMessage(t, name, statuses));
      }

      const count = items.length;
      const subtitle = count === 1 ? items[0]?.headword : t("common.wordCount", { count });
      void pickWordbook(subtitle).then(addItems);
    },
    [pickWordbook, showToast, store, t],
  );
}
