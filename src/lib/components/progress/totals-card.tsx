import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectAnswerTotals, selectLearnedCount } from "@/src/lib/store/progress-selectors";
import { formatAccuracy } from "./format-accuracy";

export function TotalsCard() {
  const { t, i18n } = useTranslation();
  const learnedCount = useAppSelector(selectLearnedCount);
  const totals = useAppSelector(selectAnswerTotals);
  const figures = [
    [t("progress.totals.learned"), learnedCount.toLocaleString(i18n.language)],
    [t("progress.totals.answers"), totals.answerCount.toLocaleString(i18n.language)],
    [t("progress.totals.accuracy"), formatAccuracy(totals)],
  ];

  return (
    <Card style={styles.card}>
      {figures.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 12, paddingHorizontal: 8 },
  figure: { flexGrow: 1, minWidth: "30%", alignItems: "center" },
});
