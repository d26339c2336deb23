import { StyleSheet, View } from "react-native";
import type { StudyItem } from "@/src/lib/content/study-item";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { AppText } from "../app-text";
import { Card } from "../card";
import { ExampleText } from "../example-text";
import { SpeakButton } from "../speak-button";
import { AddToWordbookButton } from "../wordbooks/add-to-wordbook-button";

type Props = { item: StudyItem };

export function SynonymCard({ item }: Props) {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.word, hasLargeText && styles.fullWidth]}>
          <AppText role="heading" variant="heading" style={styles.shrinkable}>
            {item.headword}
          </AppText>
          <AppText variant="detail" style={styles.shrinkable}>
            {item.meaning}
          </AppText>
        </View>
        <SpeakButton item={item} />
        <AddToWordbookButton item={item} />
      </View>
      <AppText variant="detail" color="textSecondary">
        {item.note}
      </AppText>
      {!!item.example && (
        <Card background="background" style={styles.example}>
          <View style={styles.exampleText}>
            <ExampleText
              isSelectable
              variant={hasLargeText ? "detail" : "body"}
              example={item.example}
              headword={item.headword}
            />
          </View>
          <SpeakButton item={item} part="example" />
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8 },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginRight: -10 },
  word: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  fullWidth: { minWidth: "100%" },
  shrinkable: { flexShrink: 1 },
  example: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    marginTop: 10,
    padding: 0,
    paddingLeft: 12,
  },
  exampleText: { flex: 1, paddingVertical: 10 },
});
