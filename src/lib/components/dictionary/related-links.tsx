import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { getGroupTitle } from "@/src/lib/components/source-labels";
import type { DictionaryEntry } from "@/src/lib/content/dictionary/dictionary-entry";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { findWord, getLevelWords, GROUP_SIZE, type Word } from "@/src/lib/content/words";
import { IconTile } from "../icon-tile";
import { ListCard } from "../list-cell";
import { ListRow } from "../list-row";
import { Section } from "../section";

type Props = { entry: DictionaryEntry };

function createCardLink(word: Word) {
  const index = getLevelWords(word.level).indexOf(word) % GROUP_SIZE;
  return createSourceLink("/study", "level", `${word.level}-${word.groupNo}`, index);
}

/** Links to the headword's study card and synonym sets, where it has them. */
export function RelatedLinks({ entry: { toeicWordId = "", synonymSets = [] } }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const word = findWord(toeicWordId);
  if (!word && synonymSets.length === 0) return null;

  return (
    <Section title={t("dictionary.entry.related")}>
      <ListCard>
        {word && (
          <ListRow
            title={getGroupTitle(t, word)}
            subtitle={t("dictionary.entry.toeicGroup")}
            leading={<IconTile icon="school-outline" />}
            hasChevron
            onPress={() => router.navigate(createCardLink(word))}
          />
        )}
        {synonymSets.map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={t("dictionary.entry.synonymSet")}
            leading={<IconTile icon="approximately-equal" />}
            hasChevron
            onPress={() => router.navigate(`/synonyms/${id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
