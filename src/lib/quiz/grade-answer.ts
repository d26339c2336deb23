import { containsJapanese } from "@/src/lib/content/contains-japanese";
import { normalizeAnswer } from "./normalize-text";
import type { Question, QuizResponse } from "./quiz-types";

/** "empty" and "wrong_keyboard" are not answers: the question stays open. */
export type Grade = "correct" | "incorrect" | "empty" | "wrong_keyboard";

export function gradeAnswer(question: Question, response: QuizResponse): Grade {
  switch (response.kind) {
    case "choice":
      return question.choices[response.index]?.isCorrect ? "correct" : "incorrect";
    case "text":
      return gradeText(response.text, question.item.headword);
    case "skip":
      return "incorrect";
  }
}

function gradeText(text: string, headword: string): Grade {
  const answer = normalizeAnswer(text);
  if (answer === "") return "empty";
  if (answer === normalizeAnswer(headword)) return "correct";
  return containsJapanese(text) && !containsJapanese(headword) ? "wrong_keyboard" : "incorrect";
}

/** The score as a whole percent. It is 100 only without a miss, and 0 only without a hit. */
export function getScorePercent({ correct, total }: { correct: number; total: number }): number {
  if (correct === 0) return 0;
  if (correct >= total) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * correct) / total)));
}
