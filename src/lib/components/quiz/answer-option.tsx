import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import { RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { Touchable } from "../touchable";

const STATE_COLORS = {
  open: { text: "text", background: "surface", border: "surface" },
  unselected: { text: "textSecondary", background: "surface", border: "surface" },
  correct: { text: "success", background: "successContainer", border: "success" },
  incorrect: { text: "error", background: "errorContainer", border: "error" },
} as const;

export type OptionState = keyof typeof STATE_COLORS;

type Props = {
  text: string;
  nuance?: string;
  /** What a wrong pick stands for in the other language. */
  translation?: string;
  state: OptionState;
  onPress?: () => void;
};

export function AnswerOption({ text, nuance, translation, state, onPress }: Props) {
  const { t } = useTranslation();
  const colorStyles = useColorStyles();
  const colors = STATE_COLORS[state];
  const isGraded = state === "correct" || state === "incorrect";
  const spokenParts = [text, nuance, translation, isGraded && t(`quiz.run.${state}`)];

  return (
    <Touchable
      testID="answer-option"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      disabled={state !== "open"}
      onPress={onPress}
      style={[
        styles.option,
        colorStyles.background[colors.background],
        colorStyles.border[colors.border],
      ]}
    >
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="lead" weight="semibold" color={colors.text} style={styles.text}>
            {text}
          </AppText>
          {!!translation && (
            <AppText variant="detail" color={colors.text} style={styles.text}>
              {translation}
            </AppText>
          )}
        </View>
        {!!nuance && (
          <AppText variant="caption" color={isGraded ? colors.text : "textSecondary"}>
            {nuance}
          </AppText>
        )}
      </View>
      {isGraded && (
        <Icon name={state === "correct" ? "check-circle" : "close-circle"} color={colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  content: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
