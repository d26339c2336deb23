import { useLayoutEffect, useRef, useState, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { StudyItem } from "@/src/lib/content/study-item";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { AppText } from "../app-text";
import { Badge } from "../badge";
import { Button } from "../button";
import { Card } from "../card";
import { ExampleText } from "../example-text";
import { HeadwordText } from "../headword-text";
import { SpeakButton } from "../speak-button";

const LONG_MEANING_LENGTH = 24;

type Props = { index: number; item: StudyItem; isMeaningHidden: boolean };

/** A new `index` resets the card in place, which is faster than mounting another one. */
export function WordCard({ index, item, isMeaningHidden }: Props) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [revealedIndex, setRevealedIndex] = useState<number>();
  if (revealedIndex !== undefined && revealedIndex !== index) setRevealedIndex(undefined);
  const isMeaningShown = !isMeaningHidden || revealedIndex === index;

  useLayoutEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [index]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <View style={styles.word}>
        {item.pos && <Badge tone="primary" label={t(`common.pos.${item.pos}`)} />}
        <HeadwordText headword={item.headword} />
        {!!item.ipa && (
          <AppText
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            isCentered
          >{`/${item.ipa}/`}</AppText>
        )}
        <View style={styles.speaker}>
          <SpeakButton item={item} variant="large" />
        </View>
        <View style={styles.meaning}>
          {isMeaningShown ? (
            <AppText
              variant={item.meaning.length > LONG_MEANING_LENGTH ? "label" : "title"}
              isCentered
            >
              {item.meaning}
            </AppText>
          ) : (
            <Button
              variant="tonal"
              icon="eye-outline"
              label={t("study.card.showMeaning")}
              onPress={() => setRevealedIndex(index)}
              style={styles.revealButton}
            />
          )}
        </View>
        {isMeaningShown && !!item.note && (
          <AppText variant="detail" color="textSecondary" isCentered>
            {item.note}
          </AppText>
        )}
      </View>
      {!!item.example && (
        <Card background="background" style={!hasLargeText && styles.example}>
          <View style={[styles.exampleText, !hasLargeText && styles.fill]}>
            <ExampleText variant="lead" example={item.example} headword={item.headword} />
            {isMeaningShown && !!item.exampleTranslation && (
              <AppText variant="detail" color="textSecondary">
                {item.exampleTranslation}
              </AppText>
            )}
          </View>
          <SpeakButton item={item} part="example" variant="tonal" />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: 16, paddingTop: 0 },
  word: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
  speaker: { paddingVertical: 8 },
  meaning: { minHeight: 50, justifyContent: "center" },
  revealButton: { paddingHorizontal: 20 },
  example: { flexDirection: "row", alignItems: "flex-start", paddingRight: 12 },
  exampleText: { gap: 6 },
  fill: { flex: 1 },
});
