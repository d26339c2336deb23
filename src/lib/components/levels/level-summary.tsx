import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getLevelGroups, type Level } from "@/src/lib/content/words";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLevelProgress } from "@/src/lib/store/progress-selectors";
import { AppText } from "../app-text";
import { Card } from "../card";
import { ProgressBar } from "../progress-bar";

type Props = { level: Level };

export function LevelSummary({ level }: Props) {
  const { t } = useTranslation();
  const { learnedCount, wordCount } = useAppSelector((state) => selectLevelProgress(state, level));
  const summary = t("study.levels.learned", { learnedCount, wordCount });

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="label">{summary}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t("study.levels.groupCount", { count: getLevelGroups(level).length })}
        </AppText>
      </View>
      <ProgressBar fraction={learnedCount / wordCount} label={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
