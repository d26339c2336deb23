import { getWordId } from "@/src/lib/quiz/normalize-text";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { AnswerOption } from "./answer-option";

type Props = { text: string; isCorrect: boolean; source: QuizSource };

/** The graded text. A wrong answer that is another word of the pool also shows that word's meaning. */
export function TypedAnswer({ text, isCorrect, source }: Props) {
  if (isCorrect) return <AnswerOption text={text.trim()} state="correct" />;

  const typedId = getWordId(text);
  const typedItem = (source.pool ?? source.items).find(
    (item) => getWordId(item.headword) === typedId,
  );
  return <AnswerOption text={text.trim()} translation={typedItem?.meaning} state="incorrect" />;
}
