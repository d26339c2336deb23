import { useRouter } from "expo-router";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ActivityChart } from "@/src/lib/components/progress/activity-chart";
import { LevelProgressList } from "@/src/lib/components/progress/level-progress-list";
import { MissedWordList } from "@/src/lib/components/progress/missed-word-list";
import { RecentTestList } from "@/src/lib/components/progress/recent-test-list";
import { StreakCard } from "@/src/lib/components/progress/streak-card";
import { TotalsCard } from "@/src/lib/components/progress/totals-card";
import { Screen } from "@/src/lib/components/screen";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { useToday } from "@/src/lib/progress/use-today";
import { useAppSelector } from "@/src/lib/store/hooks";
import {
  selectAnswerTotals,
  selectRecentWeeks,
  selectStreak,
} from "@/src/lib/store/progress-selectors";

export default function ProgressScreen() {
  const { t } = useTranslation();
  const hasAnswers = useAppSelector((state) => selectAnswerTotals(state).answerCount > 0);

  return (
    <Screen title={t("progress.title")} helpKey="progress.help.progress" navigation="tab">
      {hasAnswers ? <ProgressFigures /> : <EmptyProgress />}
    </Screen>
  );
}

function ProgressFigures() {
  const today = useToday();
  const streak = useAppSelector((state) => selectStreak(state, today));
  const weeks = useAppSelector((state) => selectRecentWeeks(state, today));
  // The lists below the first screenful render after the first paint.
  const areListsShown = useDeferredValue(true, false);

  return (
    <>
      <StreakCard streak={streak} days={weeks.at(-1)?.days ?? []} />
      <TotalsCard />
      <ActivityChart weeks={weeks} />
      <LevelProgressList />
      {areListsShown && <MissedWordList />}
      {areListsShown && <RecentTestList />}
    </>
  );
}

function EmptyProgress() {
  const { t } = useTranslation();
  const router = useRouter();
  const [targetLevel] = useSetting("targetLevel");

  return (
    <EmptyState title={t("progress.empty.title")} message={t("progress.empty.message")}>
      <Button
        label={t("progress.empty.action")}
        onPress={() => router.navigate(`/levels/${targetLevel}`)}
      />
    </EmptyState>
  );
}
