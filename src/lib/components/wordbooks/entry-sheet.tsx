import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { convertEntryToItem } from "@/src/lib/wordbooks/entry-item";
import { isWordbookActionAllowed, type Entry, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { EntryDetails } from "./entry-details";
import { MoveControls } from "./move-controls";
import { useEntryActions } from "./use-entry-actions";

type Props = {
  wordbook: Wordbook;
  entries: Entry[];
  entry: Entry;
  isOpen: boolean;
  onShowConflict: (entry: Entry) => void;
  onClose: () => void;
};

export function EntrySheet({ wordbook, entries, entry, isOpen, onShowConflict, onClose }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const addToWordbook = useAddToWordbook();
  const { deleteEntry, moveEntry } = useEntryActions(wordbook.id);
  const canEdit = isWordbookActionAllowed(wordbook, "edit_entries");
  const index = Math.max(entries.indexOf(entry), 0);

  function createClosingHandler(action: () => unknown) {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet isOpen={isOpen} title={entry.headword} onClose={onClose}>
      {entry.hasConflict && (
        <Banner
          tone="warning"
          message={t("wordbooks.conflict.summary")}
          action={{
            label: t(canEdit ? "wordbooks.conflict.resolve" : "wordbooks.conflict.view"),
            onPress: createClosingHandler(() => onShowConflict(entry)),
          }}
        />
      )}
      <EntryDetails wordbook={wordbook} entry={entry} />
      <View style={styles.rows}>
        <ListRow
          title={t("wordbooks.entry.study")}
          leading={<IconTile icon="cards-outline" size={36} />}
          onPress={createClosingHandler(() =>
            router.navigate(createSourceLink("/study", "wordbook", wordbook.id, index)),
          )}
        />
        <ListRow
          title={t("wordbooks.entry.copy")}
          leading={<IconTile icon="bookmark-plus-outline" size={36} />}
          onPress={createClosingHandler(() => addToWordbook([convertEntryToItem(entry)]))}
        />
        {wordbook.cloud && (
          <ListRow
            title={t("wordbooks.history.title")}
            leading={<IconTile icon="history" size={36} />}
            onPress={createClosingHandler(() =>
              router.navigate(`/wordbook/${wordbook.id}/history?entryId=${entry.id}`),
            )}
          />
        )}
      </View>
      {canEdit && entries.length > 1 && (
        <MoveControls
          index={index}
          entryCount={entries.length}
          onMove={(toIndex) => moveEntry(entry.id, toIndex)}
        />
      )}
      {canEdit && (
        <ButtonRow>
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={createClosingHandler(() => deleteEntry(entry))}
          />
          <Button
            icon="pencil-outline"
            label={t("wordbooks.entry.edit")}
            onPress={createClosingHandler(() =>
              router.navigate(`/entry?wordbookId=${wordbook.id}&entryId=${entry.id}`),
            )}
          />
        </ButtonRow>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
});
