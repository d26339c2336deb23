import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { IconButton } from "@/src/lib/components/icon-button";

type Props = { index: number; entryCount: number; onMove: (toIndex: number) => void };

/** Reorders an entry without a gesture. */
export function MoveControls({ index, entryCount, onMove }: Props) {
  const { t } = useTranslation();
  const moves = [
    { name: "moveToTop", icon: "arrow-collapse-up", toIndex: 0 },
    { name: "moveUp", icon: "arrow-up", toIndex: index - 1 },
    { name: "moveDown", icon: "arrow-down", toIndex: index + 1 },
    { name: "moveToBottom", icon: "arrow-collapse-down", toIndex: entryCount - 1 },
  ] as const;

  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.position}
      >
        {t("wordbooks.entry.position", { position: index + 1, total: entryCount })}
      </AppText>
      {moves.map(({ name, icon, toIndex }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`wordbooks.entry.${name}`)}
          color="primary"
          isDisabled={toIndex === index || toIndex < 0 || toIndex >= entryCount}
          onPress={() => onMove(toIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  position: { flex: 1, paddingLeft: 4 },
});
