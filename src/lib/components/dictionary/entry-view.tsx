import { uniq } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DictionaryEntry, Sense } from "@/src/lib/content/dictionary/dictionary-entry";
import { convertSenseToItem, getSenses } from "@/src/lib/content/dictionary/entry-senses";
import { parseLevel } from "@/src/lib/content/words";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { selectDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import { useAppSelector } from "@/src/lib/store/hooks";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";
import { AppText } from "../app-text";
import { Badge } from "../badge";
import { Button } from "../button";
import { Card } from "../card";
import { HeadwordText } from "../headword-text";
import { ListCard } from "../list-cell";
import { Screen } from "../screen";
import { Section } from "../section";
import { SpeakButton } from "../speak-button";
import { LanguageToggle } from "./language-toggle";
import { RelatedLinks } from "./related-links";
import { SenseRow } from "./sense-row";

type Props = { entry: DictionaryEntry };

export function EntryView({ entry }: Props) {
  const { t } = useTranslation();
  const addToWordbook = useAddToWordbook();
  const language = useAppSelector(selectDictionaryLanguage);
  const [chosenSense, setChosenSense] = useState<Sense>();
  const senses = getSenses(entry, language);
  const selectedSense = senses.find((sense) => sense === chosenSense) ?? senses[0];
  const item = selectedSense && convertSenseToItem(entry, selectedSense);
  const level = parseLevel(entry.toeicWordId ?? "");

  return (
    <Screen
      title={t("dictionary.title")}
      helpKey="dictionary.help.entry"
      footer={
        <>
          <LanguageToggle />
          {item && (
            <Button
              icon="bookmark-plus-outline"
              label={t("common.addToWordbook")}
              onPress={() => addToWordbook([item])}
            />
          )}
        </>
      }
    >
      <Card style={styles.header}>
        {level && <Badge tone="primary" label={t("dictionary.entry.level", { level })} />}
        <HeadwordText isSelectable headword={entry.headword} />
        <View style={styles.pronunciation}>
          {!!entry.ipa && (
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
              style={styles.ipa}
            >{`/${entry.ipa}/`}</AppText>
          )}
          {item && <SpeakButton item={item} variant="tonal" />}
        </View>
      </Card>
      {uniq(senses.map(({ pos }) => pos)).map((pos) => (
        <Section key={pos} title={t(`dictionary.pos.${pos}`)}>
          <ListCard>
            {senses
              .filter((sense) => sense.pos === pos)
              .map((sense) => (
                <SenseRow
                  key={sense.text}
                  entry={entry}
                  sense={sense}
                  isSelected={sense === selectedSense}
                  onSelect={() => setChosenSense(sense)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
      <RelatedLinks entry={entry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 4, borderRadius: LARGE_RADIUS },
  pronunciation: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 12 },
  ipa: { flexShrink: 1 },
});
