import { usePalette } from "@/src/lib/contexts/theme-context";
import { PASSING_PERCENT } from "@/src/lib/progress/next-group";
import type { ColorName } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { ProgressRing } from "./progress-ring";

const LOW_PERCENT = 50;

export function getScoreColor(percent: number): ColorName {
  if (percent >= PASSING_PERCENT) return "success";
  return percent >= LOW_PERCENT ? "caution" : "error";
}

type Props = {
  /** A whole percent, or `undefined` when the test has not been taken. */
  percent: number | undefined;
};

export function ScoreRing({ percent }: Props) {
  const palette = usePalette();

  return (
    <ProgressRing
      size={46}
      fraction={(percent ?? 0) / 100}
      color={palette[getScoreColor(percent ?? 0)]}
    >
      <AppText
        variant="tag"
        color={percent === undefined ? "textSecondary" : "text"}
        maxFontSizeMultiplier={1}
        style={percent === 100 && { fontSize: 11 }}
      >
        {percent === undefined ? "–" : `${percent}%`}
      </AppText>
    </ProgressRing>
  );
}
