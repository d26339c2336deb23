import { useTranslation } from "react-i18next";

import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { AddToWordbookButton } from "@/src/lib/components/wordbooks/add-to-wordbook-button";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectMostMissed } from "@/src/lib/store/progress-selectors";

export function MissedWordList() {
  const { t } = useTranslation();
  const addToWordbook = useAddToWordbook();
  const missedWords = useAppSelector(selectMostMissed);
  if (missedWords.length === 0) return null;

  return (
    <Section title={t("progress.missed.title")}>
      <ListCard>
        {missedWords.map(({ item, missCount }) => (
          <ListRow
            key={item.headword}
            title={item.headword}
            subtitle={item.meaning}
            subtitleLineCount={2}
            detail={<Badge tone="error" label={t("progress.missed.count", { count: missCount })} />}
            trailing={<AddToWordbookButton item={item} />}
          />
        ))}
      </ListCard>
      {missedWords.length > 1 && (
        <Button
          variant="surface"
          icon="bookmark-plus-outline"
          label={t("progress.missed.addAll")}
          onPress={() => addToWordbook(missedWords.map(({ item }) => item))}
        />
      )}
    </Section>
  );
}
