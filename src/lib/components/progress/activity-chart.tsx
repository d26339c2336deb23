import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Section } from "@/src/lib/components/section";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { DayActivity, WeekActivity } from "@/src/lib/progress/activity";
import { formatAccuracy } from "./format-accuracy";

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;
const SCALE_STEP = 20;
const MISSED_OPACITY = 0.35;
const AXIS_LABEL_HEIGHT = 17;

type Props = { weeks: WeekActivity[] };

export function ActivityChart({ weeks }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dayCounts = weeks.flatMap(({ days }) => days.map(({ answerCount }) => answerCount));
  const scaleMax = Math.ceil(Math.max(1, ...dayCounts) / SCALE_STEP) * SCALE_STEP;
  const ticks = [scaleMax, scaleMax / 2, 0];

  return (
    <Section
      title={t("progress.chart.title", { count: weeks.length })}
      footnote={t("progress.chart.footnote")}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label">{t("progress.chart.scale")}</AppText>
          <View style={styles.legend}>
            <LegendItem label={t("progress.chart.correct")} opacity={1} />
            <LegendItem label={t("progress.chart.missed")} opacity={MISSED_OPACITY} />
          </View>
        </View>
        <View style={styles.chart}>
          <View style={styles.weeks}>
            <View style={styles.grid}>
              {ticks.map((tick) => (
                <View key={tick} style={[styles.gridLine, { backgroundColor: palette.track }]} />
              ))}
            </View>
            {weeks.map((week) => (
              <WeekColumn key={week.startTime} week={week} scaleMax={scaleMax} />
            ))}
          </View>
          <View aria-hidden style={styles.axis}>
            {ticks.map((tick) => (
              <AppText
                key={tick}
                variant="tag"
                weight="regular"
                color="textSecondary"
                maxFontSizeMultiplier={1}
              >
                {tick}
              </AppText>
            ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

function LegendItem({ label, opacity }: { label: string; opacity: number }) {
  const palette = usePalette();

  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: palette.primary, opacity }]} />
      <AppText variant="tag" weight="regular" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function WeekColumn({ week, scaleMax }: { week: WeekActivity; scaleMax: number }) {
  const { t, i18n } = useTranslation();
  const accuracy = formatAccuracy(week);
  const date = new Date(week.startTime).toLocaleDateString(i18n.language, {
    month: "numeric",
    day: "numeric",
  });
  const label = t("progress.chart.weekSummary", { date, accuracy, answerCount: week.answerCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      <View style={styles.bars}>
        {week.days.map((day) => (
          <DayBar key={day.time} day={day} scaleMax={scaleMax} />
        ))}
      </View>
      <AppText variant="detail" weight="semibold" isCentered maxFontSizeMultiplier={1.3}>
        {accuracy}
      </AppText>
      <AppText
        variant="tag"
        weight="regular"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1}
      >
        {t("progress.chart.weekFrom", { date })}
      </AppText>
    </View>
  );
}

function DayBar({ day, scaleMax }: { day: DayActivity; scaleMax: number }) {
  const { primary: backgroundColor } = usePalette();
  const { answerCount, correctCount } = day;
  const height = answerCount && Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * answerCount) / scaleMax);

  return (
    <View style={[styles.bar, { height }]}>
      <View
        style={{ flex: answerCount - correctCount, backgroundColor, opacity: MISSED_OPACITY }}
      />
      <View style={{ flex: correctCount, backgroundColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingBottom: 12 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  legend: { flexDirection: "row", gap: 10 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  chart: { flexDirection: "row", gap: 8 },
  weeks: { flex: 1, flexDirection: "row", gap: 10 },
  grid: {
    position: "absolute",
    width: "100%",
    height: PLOT_HEIGHT + 1,
    justifyContent: "space-between",
  },
  gridLine: { height: 1 },
  axis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    justifyContent: "space-between",
  },
  week: { flex: 1 },
  bars: {
    height: PLOT_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 2,
    marginBottom: 8,
  },
  bar: { flex: 1, overflow: "hidden", borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
