import { useTranslation } from "react-i18next";
import { getLastScoreLabel } from "@/src/lib/components/source-labels";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { IconTile } from "../icon-tile";
import { ListCard } from "../list-cell";
import { ListRow } from "../list-row";
import { ScoreRing } from "../score-ring";

type Props = { source: QuizSource };

export function SourceSummary({ source: { scope, scopeId, title, items } }: Props) {
  const { t } = useTranslation();
  const percent = useAppSelector((state) => selectLastScore(state, scope, scopeId));
  const wordCount = t("common.wordCount", { count: items.length });
  const score = getLastScoreLabel(t, percent);
  const isReview = scope === "review";

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={isReview ? wordCount : `${wordCount} · ${score}`}
        leading={
          isReview ? <IconTile icon="calendar-refresh-outline" /> : <ScoreRing percent={percent} />
        }
      />
    </ListCard>
  );
}
