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
/** Asks for a wordbook, adds `items` to it and shows the result. */
type AddToWordbook = (items: StudyItem[]) => void;
type PickerRequest = { subtitle?: string; resolve?: (wordbookId: string | undefined) => void };

const WordbookPickerContext = createContext<PickWordbook | undefined>(undefined);
const AddToWordbookContext = createContext<AddToWordbook | undefined>(undefined);

/** Belongs below `ToastProvider` and `SheetStackProvider`. */
export function AddToWordbookProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const [{ subtitle, resolve }, setRequest] = useState<PickerRequest>({});
  const pickWordbook = useCallback<PickWordbook>(
    (subtitle) => new Promise((resolve) => setRequest({ subtitle, resolve })),
    [],
  );

  async function addToWordbook(items: StudyItem[]) {
    const count = items.length;
    const wordbookId = await pickWordbook(
      count === 1 ? items[0]?.headword : t("common.wordCount", { count }),
    );
    if (!wordbookId) return;
    const statuses = await store.dispatch(addEntries(wordbookId, items.map(getEntryText)));
    const name = selectWordbook(store.getState(), wordbookId)?.name ?? "";
    showToast(getAdditionMessage(t, name, statuses));
  }

  function closePicker(wordbookId: string | undefined) {
    // The subtitle stays visible during the closing animation.
    setRequest({ subtitle });
    resolve?.(wordbookId);
  }

  return (
    <WordbookPickerContext value={pickWordbook}>
      {/* It returns no promise, which would make a `Button` wait for the picker. */}
      <AddToWordbookContext value={(items) => void addToWordbook(items)}>
        {children}
      </AddToWordbookContext>
      <WordbookPicker isOpen={resolve !== undefined} subtitle={subtitle} onClose={closePicker} />
    </WordbookPickerContext>
  );
}

export function useWordbookPicker(): PickWordbook {
  return useRequiredContext(WordbookPickerContext, "WordbookPickerContext");
}

export function useAddToWordbook(): AddToWordbook {
  return useRequiredContext(AddToWordbookContext, "AddToWordbookContext");
}
