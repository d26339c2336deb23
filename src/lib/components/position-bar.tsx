import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { ProgressBar } from "./progress-bar";

type Props = {
  /** One-based. */
  position: number;
  total: number;
};

export function PositionBar({ position, total }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <ProgressBar
        fraction={position / total}
        label={t("common.positionOfTotal", { position, total })}
        style={styles.bar}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {`${position} / ${total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  bar: { flex: 1 },
  count: { fontVariant: ["tabular-nums"] },
});
