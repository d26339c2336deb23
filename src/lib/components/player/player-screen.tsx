import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useReadingPlayer } from "@/src/lib/player/use-reading-player";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "../app-text";
import { Card } from "../card";
import { ExampleText } from "../example-text";
import { HeadwordText } from "../headword-text";
import { PositionBar } from "../position-bar";
import { Screen } from "../screen";
import { PlayerControls } from "./player-controls";
import { PlayerOptions } from "./player-options";

type Props = { source: QuizSource };

export function PlayerScreen(props: Props) {
  // The queue is fixed when the player opens, so a sync cannot restart it.
  const [source] = useState(props.source);
  const { index, isPlaying, togglePlayback, skip } = useReadingPlayer(source);
  const hasLargeText = useHasLargeText();
  const item = source.items[index];

  return (
    <Screen title={source.title} helpKey="player.help.player" navigation="down">
      <Card style={[styles.card, hasLargeText && styles.tallCard]}>
        {item && (
          <ScrollView
            key={index}
            nestedScrollEnabled
            style={StyleSheet.absoluteFill}
            contentContainerStyle={styles.cardContent}
          >
            <HeadwordText headword={item.headword} />
            <AppText variant="heading" isCentered>
              {item.meaning}
            </AppText>
            {!!item.example && (
              <Card background="primaryContainer" style={styles.example}>
                <ExampleText
                  variant="lead"
                  example={item.example}
                  headword={item.headword}
                  isCentered
                />
              </Card>
            )}
          </ScrollView>
        )}
      </Card>
      <PositionBar position={index + 1} total={source.items.length} />
      <PlayerControls isPlaying={isPlaying} onToggle={togglePlayback} onSkip={skip} />
      <PlayerOptions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The card's height does not depend on its text, which keeps the controls still.
  card: { flexGrow: 1, minHeight: 240, borderRadius: LARGE_RADIUS },
  tallCard: { minHeight: 370 },
  cardContent: { flexGrow: 1, justifyContent: "center", gap: 6, padding: 16 },
  example: { marginTop: 12, paddingVertical: 12 },
});
