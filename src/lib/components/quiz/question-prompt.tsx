import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TestType } from "@/protocol/progress";
import type { Question } from "@/src/lib/quiz/quiz-types";
import { AppText } from "../app-text";
import { Badge } from "../badge";
import { HeadwordText } from "../headword-text";
import { SpeakButton } from "../speak-button";

function getMeaningVariant(meaning: string) {
  if (meaning.length <= 10) return "display";
  return meaning.length <= 40 ? "title" : "label";
}

type Props = { question: Question; type: TestType };

export function QuestionPrompt({ question: { item, prompt, hint }, type }: Props) {
  const { t } = useTranslation();
  const isEnglishPrompt = type === 2;

  return (
    <View style={styles.prompt}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} isCentered>
        {t(`quiz.types.${type}.title`)}
      </AppText>
      {isEnglishPrompt ? (
        <HeadwordText headword={prompt.text} />
      ) : (
        <AppText role="heading" variant={getMeaningVariant(prompt.text)} isCentered>
          {prompt.text}
        </AppText>
      )}
      {!!prompt.nuance && (
        <AppText color="textSecondary" isCentered>
          {prompt.nuance}
        </AppText>
      )}
      <View style={styles.details}>
        {item.pos && <Badge tone="primary" label={t(`common.pos.${item.pos}`)} />}
        {!!hint && <Badge tone="warning" label={t("quiz.run.startsWith", { hint })} />}
        {isEnglishPrompt && <SpeakButton item={item} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 8,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
});
