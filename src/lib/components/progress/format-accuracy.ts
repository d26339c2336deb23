import type { AnswerCounts } from "@/src/lib/progress/activity";
import { getScorePercent } from "@/src/lib/quiz/grade-answer";

export function formatAccuracy({ answerCount, correctCount }: AnswerCounts): string {
  if (answerCount === 0) return "–";
  return `${getScorePercent({ correct: correctCount, total: answerCount })}%`;
}
