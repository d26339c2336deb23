import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { MAX_HEADWORD_LENGTH } from "@/protocol/limits";
import type { Grade } from "@/src/lib/quiz/grade-answer";
import type { QuizResponse } from "@/src/lib/quiz/quiz-types";
import { Button } from "../button";
import { TextField } from "../text-field";

// These types show the Latin keyboard. Android's also removes the suggestion strip.
const KEYBOARD_TYPE = Platform.OS === "ios" ? "ascii-capable" : "visible-password";

type Props = { onAnswer: (response: QuizResponse) => Grade | undefined };

export function TypingForm({ onAnswer }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function submitText() {
    const grade = onAnswer({ kind: "text", text });
    if (grade === "empty") setError(t("quiz.run.emptyAnswer"));
    if (grade === "wrong_keyboard") setError(t("quiz.run.wrongKeyboard"));
  }

  return (
    <>
      <TextField
        label={t("quiz.run.yourAnswer")}
        value={text}
        error={error}
        autoFocus
        isVerbatim
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={2 * MAX_HEADWORD_LENGTH}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button
          variant="surface"
          label={t("quiz.run.skip")}
          onPress={() => onAnswer({ kind: "skip" })}
          style={styles.button}
        />
        <Button label={t("quiz.run.check")} onPress={submitText} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54, fontSize: 20 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});
