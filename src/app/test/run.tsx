import { Redirect } from "expo-router";
import { DoubleTapGuard } from "@/src/lib/components/quiz/double-tap-guard";
import { QuizQuestion } from "@/src/lib/components/quiz/quiz-question";
import { QuizSummary } from "@/src/lib/components/quiz/quiz-summary";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectCurrentQuestion, selectQuizResult, selectQuizRun } from "@/src/lib/store/quiz-slice";

export default function TestRunRoute() {
  const run = useAppSelector(selectQuizRun);
  const question = useAppSelector(selectCurrentQuestion);
  const result = useAppSelector(selectQuizResult);

  if (!run || !question) return <Redirect href="/" />;

  return (
    <DoubleTapGuard contentKey={`${run.index}/${run.answers.length}/${run.isFinished}`}>
      {result ? (
        <QuizSummary source={run.source} result={result} />
      ) : (
        <QuizQuestion run={run} question={question} />
      )}
    </DoubleTapGuard>
  );
}
