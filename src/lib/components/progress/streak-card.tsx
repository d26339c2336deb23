import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { DayActivity } from "@/src/lib/progress/activity";
import { ILLUSTRATION_COLORS } from "@/src/lib/theme/palette";

type Props = {
  streak: number;
  /** The last seven days, ending today. */
  days: DayActivity[];
};

export function StreakCard({ streak, days }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const todayCount = days.at(-1)?.answerCount ?? 0;
  const reminder = t(streak > 0 ? "progress.streak.continue" : "progress.streak.start");
  const flameBackground = streak > 0 ? ILLUSTRATION_COLORS.ring : palette.brandContainer;

  return (
    <Card background="brand" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="title" color="onBrand">
            {streak > 0 ? t("progress.streak.days", { count: streak }) : t("progress.streak.none")}
          </AppText>
          <AppText variant="detail" color="onBrand">
            {todayCount > 0 ? t("progress.streak.done", { count: todayCount }) : reminder}
          </AppText>
        </View>
        <View style={[styles.flame, { backgroundColor: flameBackground }]}>
          <Icon name="fire" size={34} color={streak > 0 ? "brand" : "onBrand"} />
        </View>
      </View>
      <View style={styles.days}>
        {days.map((day, index) => (
          <DayMark key={day.time} day={day} isToday={index === days.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function DayMark({ day, isToday }: { day: DayActivity; isToday: boolean }) {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const isStudied = day.answerCount > 0;
  const weekday = new Date(day.time).toLocaleDateString(i18n.language, { weekday: "short" });
  const labelKey = isStudied ? "progress.streak.dayStudied" : "progress.streak.dayMissed";

  return (
    <View accessible role="img" aria-label={t(labelKey, { day: weekday })} style={styles.day}>
      <View
        style={[
          styles.mark,
          { backgroundColor: isStudied ? palette.onBrand : palette.brandContainer },
          isToday && { borderWidth: 2, borderColor: palette.onBrand },
        ]}
      >
        {isStudied && <Icon name="check-bold" size={16} color="brand" />}
      </View>
      <AppText
        variant="tag"
        weight={isToday ? "bold" : "regular"}
        color="onBrand"
        maxFontSizeMultiplier={1.2}
      >
        {weekday}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, paddingBottom: 14, gap: 16 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  flame: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: "center",
    justifyContent: "center",
  },
  days: { flexDirection: "row", justifyContent: "space-between" },
  day: { alignItems: "center", gap: 4 },
  mark: { width: 30, height: 30, borderRadius: 15, alignItems: "center", justifyContent: "center" },
});
