import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getLastScoreLabel, getGroupTitle } from "@/src/lib/components/source-labels";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import type { WordGroup } from "@/src/lib/content/words";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { Button } from "../button";
import { ListRow } from "../list-row";
import { ScoreRing } from "../score-ring";

const PREVIEW_WORD_COUNT = 6;

type Props = { group: WordGroup; isUpNext: boolean };

export function GroupRow({ group, isUpNext }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const percent = useAppSelector((state) => selectLastScore(state, "level", group.id));
  const title = getGroupTitle(t, group);
  const score = getLastScoreLabel(t, percent);
  const headwords = group.words.slice(0, PREVIEW_WORD_COUNT).map((word) => word.headword);

  return (
    <ListRow
      title={title}
      subtitle={hasLargeText ? score : headwords.join(", ")}
      subtitleLineCount={hasLargeText ? undefined : 1}
      accessibilityLabel={`${title}, ${score}`}
      leading={!hasLargeText && <ScoreRing percent={percent} />}
      onPress={() => router.navigate(createSourceLink("/study", "level", group.id))}
      trailing={
        <Button
          isCompact
          variant={isUpNext ? "primary" : "tonal"}
          label={t("common.test")}
          accessibilityLabel={t("study.levels.testGroup", { title })}
          onPress={() => router.navigate(createSourceLink("/test/setup", "level", group.id))}
          style={styles.testButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  testButton: { minWidth: 56, marginRight: 4, paddingHorizontal: 10 },
});
