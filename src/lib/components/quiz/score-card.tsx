import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useIsShortWindow } from "@/src/lib/hooks/use-is-short-window";
import type { QuizResult } from "@/src/lib/store/quiz-slice";
import { AppText } from "../app-text";
import { Badge } from "../badge";
import { Card } from "../card";
import { ProgressRing } from "../progress-ring";
import { getScoreColor } from "../score-ring";

type Props = { title: string; result: QuizResult };

export function ScoreCard({ title, result }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isShortWindow = useIsShortWindow();
  const { percent, correct, total } = result;

  return (
    <Card style={[styles.card, isShortWindow && styles.compactCard]}>
      <ProgressRing
        size={isShortWindow ? 140 : 160}
        strokeWidth={isShortWindow ? 9 : 12}
        fraction={percent / 100}
        color={palette[getScoreColor(percent)]}
      >
        <AppText
          variant="headword"
          maxFontSizeMultiplier={1}
          style={isShortWindow ? styles.compactPercent : styles.percent}
        >
          {`${percent}%`}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          {t("quiz.result.correctCount", { correct, total })}
        </AppText>
      </ProgressRing>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <ComparisonBadge result={result} />
    </Card>
  );
}

function ComparisonBadge({ result }: { result: QuizResult }) {
  const { t } = useTranslation();

  if (result.isRetry) return <Badge icon="refresh" label={t("quiz.result.retryNote")} />;
  if (result.previousPercent === undefined) return null;

  const change = result.percent - result.previousPercent;
  if (change > 0) {
    return (
      <Badge tone="success" icon="trending-up" label={t("quiz.result.up", { count: change })} />
    );
  }
  if (change < 0) {
    return <Badge icon="trending-down" label={t("quiz.result.down", { count: -change })} />;
  }
  return <Badge icon="trending-neutral" label={t("quiz.result.same")} />;
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 24 },
  compactCard: { gap: 6, paddingVertical: 12 },
  compactPercent: { fontSize: 32, lineHeight: 38 },
  percent: { fontSize: 40, lineHeight: 46 },
});
