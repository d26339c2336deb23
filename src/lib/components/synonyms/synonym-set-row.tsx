import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { getLastScoreLabel } from "@/src/lib/components/source-labels";
import type { PopulatedSynonymSet } from "@/src/lib/content/synonyms";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { useListCellStyle, type CellPosition } from "../list-cell";
import { ListRow } from "../list-row";
import { ScoreRing } from "../score-ring";

type Props = CellPosition & { set: PopulatedSynonymSet };

export function SynonymSetRow({ set, isFirst, isLast }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const cellStyle = useListCellStyle({ isFirst, isLast });
  const percent = useAppSelector((state) => selectLastScore(state, "synonym", set.id));
  const headwords = set.items.map((item) => item.headword).join(", ");
  const score = getLastScoreLabel(t, percent);

  return (
    <ListRow
      title={set.title}
      subtitle={headwords}
      subtitleLineCount={2}
      accessibilityLabel={`${set.title}, ${headwords}, ${score}`}
      leading={<ScoreRing percent={percent} />}
      hasChevron={!hasLargeText}
      onPress={() => router.navigate(`/synonyms/${set.id}`)}
      style={cellStyle}
    />
  );
}
