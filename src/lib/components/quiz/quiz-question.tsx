import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/src/lib/contexts/services-context";
import { useLeaveConfirmation } from "@/src/lib/hooks/use-leave-confirmation";
import { usePronunciation } from "@/src/lib/contexts/pronunciation-context";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { TYPING_TEST, type Question, type QuizResponse } from "@/src/lib/quiz/quiz-types";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { QuizRun } from "@/src/lib/store/quiz-slice";
import { advanceQuiz, answerQuestion } from "@/src/lib/store/quiz-thunks";
import { Button } from "../button";
import { PositionBar } from "../position-bar";
import { Screen } from "../screen";
import { AnswerFeedback } from "./answer-feedback";
import { ChoiceList } from "./choice-list";
import { QuestionPrompt } from "./question-prompt";
import { TypedAnswer } from "./typed-answer";
import { TypingForm } from "./typing-form";

type Props = { run: QuizRun; question: Question };

export function QuizQuestion({ run, question }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { pronounceText } = usePronunciation();
  const [isAutoPlayEnabled] = useSetting("isAutoPlayEnabled");
  const { type } = run.options;
  const answer = run.answers[run.index];

  useLeaveConfirmation(true, {
    title: t("quiz.run.quit.title"),
    message: t("quiz.run.quit.message"),
    confirmLabel: t("quiz.run.quit.confirm"),
    cancelLabel: t("quiz.run.quit.cancel"),
    isDestructive: true,
  });

  function submitAnswer(response: QuizResponse) {
    const grade = dispatch(answerQuestion(response));
    if (grade === "correct" || grade === "incorrect") {
      haptics.playFeedback(grade === "correct" ? "success" : "error");
      AccessibilityInfo.announceForAccessibility(t(`quiz.run.${grade}`));
      if (isAutoPlayEnabled) void pronounceText(question.item.headword, question.item.wordAudio);
    }
    return grade;
  }

  function renderFooter() {
    if (!answer && type === TYPING_TEST) return <TypingForm onAnswer={submitAnswer} />;
    const isLastQuestion = run.index === run.questions.length - 1;
    return (
      <>
        {answer && <AnswerFeedback item={question.item} isCorrect={answer.isCorrect} />}
        {answer ? (
          <Button
            label={t(isLastQuestion ? "quiz.run.seeResult" : "quiz.run.next")}
            onPress={() => dispatch(advanceQuiz())}
          />
        ) : (
          <Button
            variant="plain"
            label={t("quiz.run.skip")}
            onPress={() => submitAnswer({ kind: "skip" })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={run.source.title}
      titleContent={<PositionBar position={run.index + 1} total={run.questions.length} />}
      helpKey="quiz.help.run"
      navigation="close"
      contentKey={run.index}
      hasFooterPanel={answer !== undefined}
      footer={renderFooter()}
    >
      <QuestionPrompt question={question} type={type} />
      {type !== TYPING_TEST && (
        <ChoiceList
          choices={question.choices}
          type={type}
          response={answer?.response}
          onSelect={(index) => submitAnswer({ kind: "choice", index })}
        />
      )}
      {answer?.response.kind === "text" && (
        <TypedAnswer text={answer.response.text} isCorrect={answer.isCorrect} source={run.source} />
      )}
    </Screen>
  );
}
