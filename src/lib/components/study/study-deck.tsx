import { useFocusEffect, useRouter } from "expo-router";
import { clamp } from "es-toolkit";
import { useEffect, useEffectEvent, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { usePronunciation } from "@/src/lib/contexts/pronunciation-context";
import { useSetting } from "@/src/lib/hooks/use-setting";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { BUTTON_HEIGHT, LARGE_RADIUS, RADIUS, SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { Button } from "../button";
import { Card } from "../card";
import { EmptyState } from "../empty-state";
import { IconButton } from "../icon-button";
import { PositionBar } from "../position-bar";
import { Screen } from "../screen";
import { CardToolbar } from "./card-toolbar";
import { SwipeArea } from "./swipe-area";
import { WordCard } from "./word-card";

type Props = { source: QuizSource; initialIndex: number };

/** One card for each word, followed by a card that leads to the test. */
export function StudyDeck({ source, initialIndex }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const addToWordbook = useAddToWordbook();
  const { pronounceText, stopPronunciation } = usePronunciation();
  const [isAutoPlayEnabled] = useSetting("isAutoPlayEnabled");
  const [isMeaningHidden, setIsMeaningHidden] = useSetting("isMeaningHidden");
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const total = source.items.length;
  const index = clamp(requestedIndex, 0, total);
  const item = source.items[index];

  const handleCardChange = useEffectEvent(() => {
    if (item && isAutoPlayEnabled) void pronounceText(item.headword, item.wordAudio);
    else stopPronunciation();
  });
  useEffect(() => handleCardChange(), [index]);
  useFocusEffect(useCallback(() => stopPronunciation, [stopPronunciation]));

  function turnCard(step: number) {
    setRequestedIndex((currentIndex) => clamp(currentIndex, 0, total) + step);
  }

  return (
    <Screen
      title={source.title}
      helpKey="study.help.cards"
      isScrollable={false}
      actions={
        <IconButton
          icon={isMeaningHidden ? "eye-outline" : "eye-off-outline"}
          label={t(isMeaningHidden ? "study.card.showMeanings" : "study.card.hideMeanings")}
          onPress={() => setIsMeaningHidden(!isMeaningHidden)}
        />
      }
      footer={
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t("study.card.previous")}
            isDisabled={index === 0}
            onPress={() => turnCard(-1)}
            {...ARROW_PROPS}
          />
          {item ? (
            <Button
              icon="bookmark-plus-outline"
              label={t("common.addToWordbook")}
              onPress={() => addToWordbook([item])}
              style={styles.fill}
            />
          ) : (
            <Button
              label={t("study.finished.takeTest")}
              onPress={() =>
                router.replace(createSourceLink("/test/setup", source.scope, source.scopeId))
              }
              style={styles.fill}
            />
          )}
          <IconButton
            icon="chevron-right"
            label={t("study.card.next")}
            isDisabled={!item}
            onPress={() => turnCard(1)}
            {...ARROW_PROPS}
          />
        </View>
      }
    >
      <View style={styles.body}>
        <PositionBar position={Math.min(index + 1, total)} total={total} />
        <SwipeArea onSwipe={turnCard}>
          <Card style={styles.card}>
            <CardToolbar source={source} />
            {item ? (
              <WordCard index={index} item={item} isMeaningHidden={isMeaningHidden} />
            ) : (
              <ScrollView contentContainerStyle={styles.finished}>
                <EmptyState
                  title={t("study.finished.title", { count: total })}
                  message={t("study.finished.message")}
                >
                  <Button
                    variant="tonal"
                    icon="restart"
                    label={t("study.finished.startOver")}
                    onPress={() => setRequestedIndex(0)}
                  />
                </EmptyState>
              </ScrollView>
            )}
          </Card>
        </SwipeArea>
      </View>
    </Screen>
  );
}

const ARROW_PROPS = {
  color: "primary",
  background: "surface",
  size: BUTTON_HEIGHT,
  style: { borderRadius: RADIUS },
} as const;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    overflow: "hidden",
  },
  card: { flex: 1, gap: 0, padding: 0, borderRadius: LARGE_RADIUS },
  finished: { flexGrow: 1 },
  controls: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
});
