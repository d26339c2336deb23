import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PopulatedSynonymSet } from "@/src/lib/content/synonyms";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { ListRow } from "../list-row";
import { ScoreRing } from "../score-ring";

type Props = { set: PopulatedSynonymSet };

export function SynonymSetRow({ set }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const percent = useAppSelector((state) => selectLastScore(state, "synonym", set.id));
  const headwords = set.items.map((item) => item.headword).join(", ");
  const score = percent === undefined ? t("quiz.notTested") : t("quiz.lastScore", { percent });

  return (
    <ListRow
      title={set.title}
      subtitle={headwords}
      subtitleLineCount={2}
      accessibilityLabel={`${set.title}, ${headwords}, ${score}`}
      leading={<ScoreRing percent={percent} />}
      hasChevron
      onPress={() => router.navigate(`/synonyms/${set.id}`)}
    />
  );
}
