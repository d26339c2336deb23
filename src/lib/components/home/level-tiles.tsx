import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LEVELS, type Level } from "@/src/lib/content/words";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLevelProgress } from "@/src/lib/store/progress-selectors";
import { LEVEL_COLORS } from "@/src/lib/theme/palette";
import { AppText } from "../app-text";
import { Card } from "../card";
import { Icon } from "../icon";
import { ProgressRing } from "../progress-ring";
import { Touchable } from "../touchable";

export function LevelTiles() {
  const [targetLevel] = useSetting("targetLevel");

  return (
    <Card style={styles.card}>
      {LEVELS.map((level) => (
        <LevelTile key={level} level={level} isTarget={level === targetLevel} />
      ))}
    </Card>
  );
}

function LevelTile({ level, isTarget }: { level: Level; isTarget: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { learnedCount, wordCount } = useAppSelector((state) => selectLevelProgress(state, level));
  const percent = Math.floor((learnedCount / wordCount) * 100);

  return (
    <Touchable
      aria-label={t(isTarget ? "home.targetLevelLabel" : "home.levelLabel", { level, percent })}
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
      <View style={styles.caption}>
        {isTarget && <Icon name="flag-variant" size={14} color="primary" />}
        <AppText
          variant="caption"
          weight={isTarget ? "bold" : "regular"}
          color={isTarget ? "primary" : "textSecondary"}
          maxFontSizeMultiplier={1.3}
        >
          {`${percent}%`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: 6, paddingVertical: 0 },
  tile: { flex: 1, alignItems: "center", gap: 4, paddingTop: 14, paddingBottom: 10 },
  caption: { flexDirection: "row", alignItems: "center" },
});
