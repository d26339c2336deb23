import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { WordbookRow } from "./wordbook-row";

type Props = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  wordbooks: Wordbook[];
  onSelect: (wordbookId: string) => void;
  /** Adds a "New wordbook" row above `wordbooks`. */
  onSelectNew?: () => void;
  onClose: () => void;
};

export function WordbookChoiceSheet({ wordbooks, onSelect, onSelectNew, ...sheetProps }: Props) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {onSelectNew && (
          <ListRow
            title={t("wordbooks.newWordbook")}
            titleColor="primary"
            leading={<IconTile icon="plus" />}
            onPress={onSelectNew}
          />
        )}
        {wordbooks.map((wordbook) => (
          <WordbookRow
            key={wordbook.id}
            wordbook={wordbook}
            onPress={() => onSelect(wordbook.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
