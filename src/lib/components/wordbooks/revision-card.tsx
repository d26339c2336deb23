import { useTranslation } from "react-i18next";
import type { Revision } from "@/protocol/wordbooks";
import { AppText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/button";
import { ChangeCard } from "./change-card";

type Props = {
  revision: Revision;
  authorName: string;
  isCurrent: boolean;
  /** Absent when the revision cannot be restored. */
  onRestore?: () => unknown;
};

export function RevisionCard({ revision, authorName, isCurrent, onRestore }: Props) {
  const { t } = useTranslation();
  const { entry: text, type, outcome } = revision;
  // A conflict keeps the edited text, so of its two sides only the deletion has no effect.
  const isApplied = outcome === "applied" || (outcome === "conflict" && type === "upsert");

  return (
    <ChangeCard
      title={text ? authorName : t("wordbooks.conflict.deleted", { name: authorName })}
      userId={revision.userId}
      displayName={revision.displayName}
      changedAt={revision.updatedAt}
      trailing={
        isCurrent ? (
          <Badge tone="success" label={t("wordbooks.history.current")} />
        ) : (
          !isApplied && <Badge label={t("wordbooks.history.unused")} />
        )
      }
    >
      {text && (
        <>
          <AppText variant="label">{text.headword}</AppText>
          <AppText>{text.meaning}</AppText>
          {!!text.example && <AppText variant="detail">{text.example}</AppText>}
          {!!text.note && (
            <AppText variant="detail" color="textSecondary">
              {text.note}
            </AppText>
          )}
          {onRestore && (
            <Button
              isCompact
              variant="tonal"
              icon="restore"
              label={t("wordbooks.restore")}
              accessibilityLabel={t("wordbooks.history.restoreVersion", { meaning: text.meaning })}
              onPress={onRestore}
            />
          )}
        </>
      )}
    </ChangeCard>
  );
}
