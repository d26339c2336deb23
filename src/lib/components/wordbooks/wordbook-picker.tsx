import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectEditableWordbooks } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { WordbookNameDialog } from "./wordbook-name-dialog";
import { WordbookRow } from "./wordbook-row";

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
      <Sheet
        isOpen={isOpen}
        title={t("common.addToWordbook")}
        subtitle={subtitle}
        onClose={() => onClose(undefined)}
      >
        <View style={styles.rows}>
          <ListRow
            title={t("wordbooks.newWordbook")}
            titleColor="primary"
            leading={<IconTile icon="plus" />}
            onPress={() => setIsNaming(true)}
          />
          {wordbooks.map((wordbook) => (
            <WordbookRow
              key={wordbook.id}
              wordbook={wordbook}
              onPress={() => onClose(wordbook.id)}
            />
          ))}
        </View>
      </Sheet>
      {isNaming && (
        <WordbookNameDialog onSubmit={pickNewWordbook} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
