import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { TestRecord } from "@/protocol/progress";
import { Badge } from "@/src/lib/components/badge";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { ScoreRing } from "@/src/lib/components/score-ring";
import { Section } from "@/src/lib/components/section";
import { getGroupTitle } from "@/src/lib/components/source-labels";
import { findGroup } from "@/src/lib/content/words";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { getScorePercent } from "@/src/lib/quiz/grade-answer";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectRecentTests } from "@/src/lib/store/progress-selectors";

/** The stored title is in the language of that day, so the app's own titles are translated anew. */
function getTestTitle(t: TFunction, { scope, scopeId, title }: TestRecord): string {
  if (scope === "review") return t("progress.tests.review");
  const group = scope === "level" ? findGroup(scopeId) : undefined;
  return group ? getGroupTitle(t, group) : title;
}

export function RecentTestList() {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const records = useAppSelector(selectRecentTests);
  if (records.length === 0) return null;

  return (
    <Section title={t("progress.tests.title")}>
      <ListCard>
        {records.map((record) => {
          const score = t("progress.tests.score", { correct: record.correct, total: record.total });
          return (
            <ListRow
              key={record.id}
              leading={<ScoreRing percent={getScorePercent(record)} />}
              title={getTestTitle(t, record)}
              subtitle={`${score} · ${formatDateTime(record.takenAt)}`}
              detail={<Badge label={t(`progress.tests.types.${record.type}`)} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
