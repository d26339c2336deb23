import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { CardRingIllustration } from "@/src/lib/components/card-ring-illustration";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { ProgressRing } from "@/src/lib/components/progress-ring";
import { Screen } from "@/src/lib/components/screen";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { getLevelWords, LEVELS, type Level } from "@/src/lib/content/words";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useIsShortWindow } from "@/src/lib/hooks/use-is-short-window";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";
import { LEVEL_COLORS } from "@/src/lib/theme/palette";

export default function WelcomeRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();

  function startLevel(targetLevel: Level) {
    dispatch(updateSettings({ targetLevel, hasChosenTarget: true }));
    router.replace("/");
    router.push(createSourceLink("/study", "level", `${targetLevel}-1`));
  }

  return (
    <Screen title={t("common.appName")} helpKey="home.help.welcome" navigation="none">
      <Card background="brand" style={styles.hero}>
        {!hasLargeText && <CardRingIllustration width={isShortWindow ? 88 : 140} />}
        <View style={styles.heroText}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            color="onBrand"
            isCentered
          >
            {t("home.welcome.question")}
          </AppText>
          <AppText variant="detail" maxFontSizeMultiplier={1.5} color="onBrand" isCentered>
            {t("home.welcome.hint")}
          </AppText>
        </View>
      </Card>
      <ListCard>
        {LEVELS.map((level) => (
          <ListRow
            key={level}
            title={t(`home.welcome.levels.${level}`)}
            subtitle={t("home.welcome.levelDetails", { level, count: getLevelWords(level).length })}
            leading={
              <ProgressRing size={48} fraction={1} color={LEVEL_COLORS[level]}>
                <AppText aria-hidden variant="detail" weight="bold" maxFontSizeMultiplier={1}>
                  {level}
                </AppText>
              </ProgressRing>
            }
            hasChevron
            onPress={() => startLevel(level)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 20,
    borderRadius: LARGE_RADIUS,
  },
  heroText: { gap: 4 },
});
