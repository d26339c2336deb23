import { range } from "es-toolkit";
import { useRouter } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { getQuizAvailability } from "@/src/lib/quiz/get-quiz-availability";
import {
  MAX_CHOICE_COUNT,
  MIN_CHOICE_COUNT,
  TYPING_TEST,
  type QuizSource,
} from "@/src/lib/quiz/quiz-types";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { startQuiz } from "@/src/lib/store/quiz-thunks";
import { Banner } from "../banner";
import { Button } from "../button";
import { IconTile } from "../icon-tile";
import { ListCard } from "../list-cell";
import { RadioRow } from "../radio-row";
import { Screen } from "../screen";
import { Section } from "../section";
import { SegmentedControl } from "../segmented-control";
import { SourceSummary } from "./source-summary";

const TEST_TYPES = [
  { type: 1, icon: "alphabetical-variant" },
  { type: 2, icon: "syllabary-hiragana" },
  { type: 3, icon: "keyboard-outline" },
] as const;
const ORDERS = ["sequential", "shuffled"] as const;
const CHOICE_COUNTS = range(MIN_CHOICE_COUNT, MAX_CHOICE_COUNT + 1);
const QUESTION_COUNTS = [10, 20, 50, 100];
/** A source with more words than this offers a question count. */
const LARGE_SOURCE_SIZE = 20;

type Props = { source: QuizSource };

export function QuizSetup({ source }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const [type, setType] = useSetting("testType");
  const [choiceCount, setChoiceCount] = useSetting("testChoiceCount");
  const [order, setOrder] = useSetting("testOrder");
  const [preferredCount, setPreferredCount] = useSetting("testQuestionCount");
  const availability = useMemo(() => getQuizAvailability(source, type), [source, type]);

  const wordCount = source.items.length;
  const questionCounts =
    wordCount > LARGE_SOURCE_SIZE ? QUESTION_COUNTS.filter((count) => count < wordCount) : [];
  const questionCount = questionCounts.find((count) => count === preferredCount);
  const choiceFootnote =
    availability.isAvailable && availability.maxChoiceCount < choiceCount
      ? t("quiz.setup.fewerChoices", { count: availability.maxChoiceCount })
      : undefined;

  function handleStart() {
    if (dispatch(startQuiz(source, { type, choiceCount, order, questionCount }))) {
      router.replace("/test/run");
    }
  }

  return (
    <Screen
      title={t("quiz.setup.title")}
      helpKey="quiz.help.setup"
      footer={
        <>
          {!availability.isAvailable && (
            <Banner tone="warning" message={t(`quiz.setup.unavailable.${availability.reason}`)} />
          )}
          <Button
            label={t("quiz.setup.start")}
            isDisabled={!availability.isAvailable}
            onPress={handleStart}
          />
        </>
      }
    >
      <SourceSummary source={source} />
      <Section title={t("quiz.setup.type")}>
        <ListCard>
          {TEST_TYPES.map((option) => (
            <RadioRow
              key={option.type}
              title={t(`quiz.types.${option.type}.title`)}
              subtitle={t(`quiz.types.${option.type}.description`)}
              leading={<IconTile icon={option.icon} />}
              isSelected={type === option.type}
              onSelect={() => setType(option.type)}
            />
          ))}
        </ListCard>
      </Section>
      {type !== TYPING_TEST && (
        <Section title={t("quiz.setup.choices")} footnote={choiceFootnote}>
          <SegmentedControl
            label={t("quiz.setup.choices")}
            options={CHOICE_COUNTS.map((count) => ({ value: count, label: String(count) }))}
            value={choiceCount}
            onChange={setChoiceCount}
          />
        </Section>
      )}
      {questionCounts.length > 0 && (
        <Section title={t("quiz.setup.questions")}>
          <SegmentedControl<number | "all">
            label={t("quiz.setup.questions")}
            options={[
              ...questionCounts.map((count) => ({ value: count, label: String(count) })),
              { value: "all", label: t("quiz.setup.all") },
            ]}
            value={questionCount ?? "all"}
            onChange={setPreferredCount}
          />
        </Section>
      )}
      <Section title={t("quiz.setup.order")}>
        <SegmentedControl
          label={t("quiz.setup.order")}
          options={ORDERS.map((value) => ({ value, label: t(`quiz.setup.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      </Section>
    </Screen>
  );
}
