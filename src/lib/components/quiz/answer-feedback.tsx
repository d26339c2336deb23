import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { StudyItem } from "@/src/lib/content/study-item";
import { AppText } from "../app-text";
import { ExampleText } from "../example-text";
import { SpeakButton } from "../speak-button";

/** Longer feedback scrolls, so that the question stays visible. */
const MAX_HEIGHT_FRACTION = 0.3;

type Props = { item: StudyItem; isCorrect: boolean };

export function AnswerFeedback({ item, isCorrect }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <ScrollView
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={styles.feedback}
    >
      <View style={styles.text}>
        <AppText role="alert" variant="label" color={isCorrect ? "success" : "error"}>
          {t(isCorrect ? "quiz.run.correct" : "quiz.run.incorrect")}
        </AppText>
        <View style={styles.word}>
          <AppText variant="heading" style={styles.shrinkable}>
            {item.headword}
          </AppText>
          <AppText variant="detail" color="textSecondary" style={styles.shrinkable}>
            {item.meaning}
          </AppText>
        </View>
        {!!item.example && <ExampleText example={item.example} headword={item.headword} />}
        {!!item.exampleTranslation && (
          <AppText variant="caption" color="textSecondary">
            {item.exampleTranslation}
          </AppText>
        )}
      </View>
      <SpeakButton item={item} variant="tonal" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  feedback: { flexDirection: "row", alignItems: "flex-start", gap: 8, paddingBottom: 4 },
  text: { flex: 1, gap: 2 },
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  shrinkable: { flexShrink: 1 },
});
