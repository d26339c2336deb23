import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { EntryText } from "@/protocol/entries";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Sheet } from "@/src/lib/components/sheet";
import { TEXT_FIELDS } from "@/src/lib/wordbooks/text-fields";
import {
  findMemberName,
  isWordbookActionAllowed,
  type Entry,
  type Wordbook,
} from "@/src/lib/wordbooks/wordbook";
import { ChangeCard } from "./change-card";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

type Props = { wordbook: Wordbook; entry: Entry; isOpen: boolean; onClose: () => void };

export function ConflictSheet({ wordbook, entry, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { getMemberName } = useMemberNames(wordbook);
  const { keepEntry, discardEntry } = useEntryActions(wordbook.id);
  const canEdit = isWordbookActionAllowed(wordbook, "edit_entries");
  if (!entry.conflict) return null;
  const { editedBy, editedAt, deletedBy, deletedAt, previousText } = entry.conflict;

  return (
    <Sheet
      isOpen={isOpen}
      title={canEdit ? t("wordbooks.conflict.title", { word: entry.headword }) : entry.headword}
      subtitle={t("wordbooks.conflict.explanation", {
        editor: getMemberName(editedBy),
        deleter: getMemberName(deletedBy, { isInSentence: true }),
      })}
      onClose={onClose}
    >
      <ChangeCard
        background="background"
        title={t("wordbooks.conflict.edited", { name: getMemberName(editedBy) })}
        userId={editedBy}
        displayName={findMemberName(wordbook, editedBy)}
        changedAt={editedAt}
      >
        <TextChanges previousText={previousText ?? entry} text={entry} />
      </ChangeCard>
      <ChangeCard
        background="background"
        title={t("wordbooks.conflict.deleted", { name: getMemberName(deletedBy) })}
        userId={deletedBy}
        displayName={findMemberName(wordbook, deletedBy)}
        changedAt={deletedAt}
      />
      {canEdit && (
        <ButtonRow>
          <Button variant="danger" label={t("common.delete")} onPress={() => discardEntry(entry)} />
          <Button label={t("wordbooks.conflict.keep")} onPress={() => keepEntry(entry)} />
        </ButtonRow>
      )}
    </Sheet>
  );
}

/** One "old → new" line for each changed field, or the meaning when no field differs. */
function TextChanges({ previousText, text }: { previousText: EntryText; text: EntryText }) {
  const fields = TEXT_FIELDS.filter((field) => previousText[field] !== text[field]);
  if (fields.length === 0) return <AppText variant="label">{text.meaning}</AppText>;

  return fields.map((field) => (
    <AppText key={field} variant="label">
      <AppText color="textSecondary" style={styles.removedText}>
        {previousText[field]}
      </AppText>
      {!!previousText[field] && !!text[field] && <AppText> → </AppText>}
      {text[field]}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  removedText: { textDecorationLine: "line-through" },
});
