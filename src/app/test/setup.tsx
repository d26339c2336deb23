import { NothingDue } from "@/src/lib/components/quiz/nothing-due";
import { QuizSetup } from "@/src/lib/components/quiz/quiz-setup";
import { WordSourceLoader } from "@/src/lib/components/word-source-loader";

export default function TestSetupRoute() {
  return (
    <WordSourceLoader helpKey="quiz.help.setup">
      {(source) =>
        source.scope === "review" && source.items.length === 0 ? (
          <NothingDue />
        ) : (
          <QuizSetup source={source} />
        )
      }
    </WordSourceLoader>
  );
}
