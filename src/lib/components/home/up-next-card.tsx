import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getGroupTitle, getLastScoreLabel } from "@/src/lib/components/source-labels";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useNextGroup } from "@/src/lib/hooks/use-next-group";
import { useToday } from "@/src/lib/progress/use-today";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectDueCount, selectLastScore, selectStreak } from "@/src/lib/store/progress-selectors";
import { AppText } from "../app-text";
import { Button } from "../button";
import { Card } from "../card";
import { CardRingIllustration } from "../card-ring-illustration";

const NARROW_SCREEN_WIDTH = 360;

export function UpNextCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const group = useNextGroup();
  const lastScore = useAppSelector((state) => group && selectLastScore(state, "level", group.id));
  const streak = useAppSelector((state) => selectStreak(state, today));
  const dueCount = useAppSelector((state) => selectDueCount(state, today));

  if (!group) return null;

  const details = [
    lastScore === undefined
      ? t("common.wordCount", { count: group.words.length })
      : getLastScoreLabel(t, lastScore),
  ];
  if (streak > 0) details.push(t("home.streak", { count: streak }));

  return (
    <Card background="brand">
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="caption" color="onBrand">
            {t("home.upNext")}
          </AppText>
          <AppText variant={width < NARROW_SCREEN_WIDTH ? "heading" : "title"} color="onBrand">
            {getGroupTitle(t, group)}
          </AppText>
          <AppText variant="detail" color="onBrand">
            {details.join(" · ")}
          </AppText>
        </View>
        {!hasLargeText && <CardRingIllustration width={width * 0.26} />}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="brandPrimary"
          label={t("home.study")}
          onPress={() => router.navigate(createSourceLink("/study", "level", group.id))}
          style={styles.button}
        />
        <Button
          variant="brandTonal"
          label={dueCount > 0 ? t("home.reviewDue", { count: dueCount }) : t("home.review")}
          onPress={() => router.navigate(createSourceLink("/test/setup", "review", "today"))}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1, minHeight: 46 },
});
