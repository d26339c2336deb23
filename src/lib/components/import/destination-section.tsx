import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { Sheet } from "@/src/lib/components/sheet";
import { WordbookRow } from "@/src/lib/components/wordbooks/wordbook-row";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectEditableWordbooks } from "@/src/lib/store/wordbook-selectors";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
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
  const newRowProps = { title: t("wordbooks.newWordbook"), leading: <IconTile icon="plus" /> };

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
          <ListRow {...newRowProps} hasChevron onPress={() => setIsOpen(true)} />
        )}
      </ListCard>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View style={styles.rows}>
          <ListRow
            {...newRowProps}
            titleColor="primary"
            onPress={() => chooseWordbook(undefined)}
          />
          {wordbooks.map((option) => (
            <WordbookRow
              key={option.id}
              wordbook={option}
              onPress={() => chooseWordbook(option.id)}
            />
          ))}
        </View>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
