import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/src/lib/components/banner";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useToday } from "@/src/lib/progress/use-today";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectDueCount } from "@/src/lib/store/progress-selectors";

/** Leads from a review's result to the next review while more words are due. */
export function RemainingReviewBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const dueCount = useAppSelector((state) => selectDueCount(state, today));
  if (dueCount === 0) return null;

  return (
    <Banner
      tone="primary"
      icon="calendar-refresh-outline"
      message={t("quiz.review.remaining", { count: dueCount })}
      action={{
        label: t("quiz.review.continue"),
        onPress: () => router.replace(createSourceLink("/test/setup", "review", "today")),
      }}
    />
  );
}
