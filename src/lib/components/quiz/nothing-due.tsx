import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useNextGroup } from "@/src/lib/hooks/use-next-group";
import { useToday } from "@/src/lib/progress/use-today";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectDaysUntilReview } from "@/src/lib/store/progress-selectors";
import { Button } from "../button";
import { EmptyState } from "../empty-state";
import { Screen } from "../screen";

export function NothingDue() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const group = useNextGroup();
  const dayCount = useAppSelector((state) => selectDaysUntilReview(state, today));

  function describeNextReview() {
    if (dayCount === undefined) return t("quiz.review.noSchedule");
    return dayCount === 1
      ? t("quiz.review.nextTomorrow")
      : t("quiz.review.nextInDays", { dayCount });
  }

  return (
    <Screen title={t("quiz.review.title")} helpKey="quiz.help.review">
      <EmptyState title={t("quiz.review.nothingDue")} message={describeNextReview()}>
        {group && (
          <Button
            label={t("quiz.review.studyNewWords")}
            onPress={() => router.replace(createSourceLink("/study", "level", group.id))}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
