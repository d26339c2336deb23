import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Section } from "@/src/lib/components/section";
import { Touchable } from "@/src/lib/components/touchable";
import { type Level, LEVELS } from "@/src/lib/content/words";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLevelProgress } from "@/src/lib/store/progress-selectors";
import { LEVEL_COLORS } from "@/src/lib/theme/palette";

export function LevelProgressList() {
  const { t } = useTranslation();

  return (
    <Section title={t("progress.levels.title")}>
      <Card style={styles.card}>
        {LEVELS.map((level) => (
          <LevelRow key={level} level={level} />
        ))}
      </Card>
    </Section>
  );
}

function LevelRow({ level }: { level: Level }) {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useAppSelector((state) => selectLevelProgress(state, level));
  const summary = t("progress.levels.summary", { level, ...counts });

  return (
    <Touchable
      aria-label={summary}
      onPress={() => router.navigate(`/levels/${level}`)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="detail" weight="semibold">
          {t("progress.levels.name", { level })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t("progress.levels.count", counts)}
        </AppText>
      </View>
      <ProgressBar
        fraction={counts.learnedCount / counts.wordCount}
        label={summary}
        color={LEVEL_COLORS[level]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: 10 },
  row: { gap: 6, paddingVertical: 8 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
