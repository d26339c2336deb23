import { StyleSheet, View } from "react-native";
import type { TestType } from "@/protocol/progress";
import type { Choice, QuizResponse } from "@/src/lib/quiz/quiz-types";
import { AnswerOption, type OptionState } from "./answer-option";

type Props = {
  choices: Choice[];
  type: TestType;
  response: QuizResponse | undefined;
  onSelect: (index: number) => void;
};

export function ChoiceList({ choices, type, response, onSelect }: Props) {
  function getOptionState(choice: Choice, index: number): OptionState {
    if (!response) return "open";
    if (choice.isCorrect) return "correct";
    return response.kind === "choice" && response.index === index ? "incorrect" : "unselected";
  }

  return (
    <View style={styles.list}>
      {choices.map((choice, index) => {
        const state = getOptionState(choice, index);
        const translation = type === 1 ? choice.item.meaning : choice.item.headword;
        return (
          <AnswerOption
            key={index}
            text={choice.text}
            nuance={choice.nuance}
            translation={state === "incorrect" ? translation : undefined}
            state={state}
            onPress={() => onSelect(index)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
