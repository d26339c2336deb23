import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { WordbookChoiceSheet } from "@/src/lib/components/wordbooks/wordbook-choice-sheet";
import { WordbookRow } from "@/src/lib/components/wordbooks/wordbook-row";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectEditableWordbooks } from "@/src/lib/store/wordbook-selectors";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";

type Props = {
  /** `undefined` stands for a new wordbook. */
  wordbook: Wordbook | undefined;
  onChange: (wordbookId: string | undefined) => void;
};

export function DestinationSection({ wordbook, onChange }: Props) {
  const { t } = useTranslation();
  const wordbooks = useAppSelector(selectEditableWordbooks);
  const [isOpen, setIsOpen] = useState(false);
  const title = t("importExport.destination.title");

  function chooseWordbook(wordbookId: string | undefined) {
    setIsOpen(false);
    onChange(wordbookId);
  }

  return (
    <Section title={title}>
      <ListCard>
        {wordbook ? (
          <WordbookRow wordbook={wordbook} onPress={() => setIsOpen(true)} />
        ) : (
          <ListRow
            title={t("wordbooks.newWordbook")}
            leading={<IconTile icon="plus" />}
            hasChevron
            onPress={() => setIsOpen(true)}
          />
        )}
      </ListCard>
      <WordbookChoiceSheet
        isOpen={isOpen}
        title={title}
        wordbooks={wordbooks}
        onSelect={chooseWordbook}
        onSelectNew={() => chooseWordbook(undefined)}
        onClose={() => setIsOpen(false)}
      />
    </Section>
  );
}
