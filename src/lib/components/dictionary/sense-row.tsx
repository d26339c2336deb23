import { StyleSheet, View } from "react-native";
import { containsJapanese } from "@/src/lib/content/contains-japanese";
import type { DictionaryEntry, Sense } from "@/src/lib/content/dictionary/dictionary-entry";
import { convertSenseToItem } from "@/src/lib/content/dictionary/entry-senses";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { AppText } from "../app-text";
import { Card } from "../card";
import { ExampleText } from "../example-text";
import { Icon } from "../icon";
import { SpeakButton } from "../speak-button";
import { Touchable } from "../touchable";

type Props = { entry: DictionaryEntry; sense: Sense; isSelected: boolean; onSelect: () => void };

export function SenseRow({ entry, sense, isSelected, onSelect }: Props) {
  const hasLargeText = useHasLargeText();

  return (
    <View>
      <Touchable
        role="radio"
        aria-label={sense.text}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.sense}
      >
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={22}
          color={isSelected ? "primary" : "textSecondary"}
        />
        <AppText variant={containsJapanese(sense.text) ? "label" : "body"} style={styles.text}>
          {sense.text}
        </AppText>
      </Touchable>
      {!!sense.example && (
        <Card background="background" style={[styles.example, hasLargeText && styles.wideExample]}>
          <View style={styles.exampleText}>
            <ExampleText
              isSelectable
              variant="detail"
              example={sense.example}
              headword={entry.headword}
            />
            {!!sense.exampleTranslation && (
              <AppText variant="caption" color="textSecondary">
                {sense.exampleTranslation}
              </AppText>
            )}
          </View>
          <SpeakButton item={convertSenseToItem(entry, sense)} part="example" />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: "row", gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
  text: { flex: 1 },
  example: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    marginLeft: 48,
    marginRight: 12,
    marginBottom: 12,
    padding: 0,
    paddingLeft: 12,
  },
  wideExample: { marginLeft: 12 },
  exampleText: { flex: 1, gap: 2, paddingVertical: 8 },
});
