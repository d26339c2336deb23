import { useTranslation } from "react-i18next";
import { isSameText } from "@/protocol/entries";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import { useEntryHistoryQuery } from "@/src/lib/sync/cloud-api";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { HistoryList } from "./history-list";
import { RevisionCard } from "./revision-card";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

type Props = { wordbook: Wordbook; cloudId: string; entryId: string };

export function EntryHistory({ wordbook, cloudId, entryId }: Props) {
  const { t } = useTranslation();
  const { entries } = useWordbookEntries(wordbook.id);
  const { data: revisions, error, refetch } = useEntryHistoryQuery({ cloudId, entryId });
  const { restoreEntry } = useEntryActions(wordbook.id);
  const { accountId, getMemberName } = useMemberNames(wordbook);
  const canEdit = isWordbookActionAllowed(wordbook, "edit_entries");
  const entry = entries.find(({ id }) => id === entryId);
  const unchangedRevisions =
    revisions?.filter(({ entry: text }) => entry && text && isSameText(text, entry)) ?? [];

  return (
    <HistoryList
      items={revisions}
      error={error}
      emptyMessage={t("wordbooks.history.empty")}
      getKey={(revision) => revision.mutationId}
      onRetry={async () => refetch()}
      renderItem={({ item: revision }) => {
        const { userId, displayName, entry: text } = revision;
        const isRestorable = canEdit && text && !unchangedRevisions.includes(revision);
        return (
          <RevisionCard
            revision={revision}
            // A revision also names an author who has left the wordbook.
            authorName={(userId !== accountId && displayName) || getMemberName(userId)}
            isCurrent={revision === unchangedRevisions[0]}
            onRestore={isRestorable ? () => restoreEntry(entryId, text) : undefined}
          />
        );
      }}
    />
  );
}
