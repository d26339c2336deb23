import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectEditableWordbooks } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { WordbookChoiceSheet } from "./wordbook-choice-sheet";
import { WordbookNameDialog } from "./wordbook-name-dialog";

type Props = {
  isOpen: boolean;
  subtitle?: string;
  /** Receives `undefined` when the user cancels. It must set `isOpen` to false. */
  onClose: (wordbookId: string | undefined) => void;
};

/** Offers the wordbooks that the user may edit, and a new one. */
export function WordbookPicker({ isOpen, subtitle, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wordbooks = useAppSelector(selectEditableWordbooks);
  const [isNaming, setIsNaming] = useState(false);

  async function pickNewWordbook(name: string) {
    onClose(await dispatch(createWordbook(name)));
    setIsNaming(false);
  }

  return (
    <>
      <WordbookChoiceSheet
        isOpen={isOpen}
        title={t("common.addToWordbook")}
        subtitle={subtitle}
        wordbooks={wordbooks}
        onSelect={onClose}
        onSelectNew={() => setIsNaming(true)}
        onClose={() => onClose(undefined)}
      />
      {isNaming && (
        <WordbookNameDialog onSubmit={pickNewWordbook} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}
