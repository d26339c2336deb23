import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { LEVELS, type Level } from "@/src/lib/content/words";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLevelProgress } from "@/src/lib/store/progress-selectors";
import { LEVEL_COLORS } from "@/src/lib/theme/palette";
import { AppText } from "../app-text";
import { Card } from "../card";
import { ProgressRing } from "../progress-ring";
import { Touchable } from "../touchable";

export function LevelTiles() {
  return (
    <Card style={styles.card}>
      {LEVELS.map((level) => (
        <LevelTile key={level} level={level} />
      ))}
    </Card>
  );
}

function LevelTile({ level }: { level: Level }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { learnedCount, wordCount } = useAppSelector((state) => selectLevelProgress(state, level));
  const percent = Math.floor((learnedCount / wordCount) * 100);

  return (
    <Touchable
      aria-label={t("home.levelLabel", { level, percent })}
      onPress={() => router.navigate(`/levels/${level}`)}
      style={styles.tile}
    >
      <ProgressRing
        size={Math.min(58, width * 0.155)}
        fraction={learnedCount / wordCount}
        color={LEVEL_COLORS[level]}
      >
        <AppText weight="bold" maxFontSizeMultiplier={1}>
          {level}
        </AppText>
      </ProgressRing>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {`${percent}%`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: 6, paddingVertical: 0 },
  tile: { flex: 1, alignItems: "center", gap: 4, paddingTop: 14, paddingBottom: 10 },
});
