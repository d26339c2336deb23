import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { DRAG_HANDLE_WIDTH, EntryRow } from "./entry-row";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

/** Confines dragging to the handles' column, which leaves pull-to-refresh and swipe-back alone. */
const DRAG_AREA = { left: -SCREEN_MARGIN, width: DRAG_HANDLE_WIDTH };

type Props = {
  wordbook: Wordbook;
  entries: Entry[];
  /** Requires `entries` to be the whole wordbook. */
  isReorderable: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  pullToRefresh?: { isRefreshing: boolean; onRefresh: () => void };
  onEntryPress: (entry: Entry) => void;
};

export function EntryList({
  wordbook,
  entries,
  isReorderable,
  header,
  emptyState,
  pullToRefresh,
  onEntryPress,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { moveEntry } = useEntryActions(wordbook.id);
  const { accountId, getMemberName } = useMemberNames(wordbook);
  const [isDragging, setIsDragging] = useState(false);
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(DRAG_AREA), []);

  const handleDragStart = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, false);
  }, []);

  function getAttribution({ createdBy, updatedBy, hasConflict }: Entry) {
    if (!wordbook.cloud || hasConflict || updatedBy === accountId) return undefined;
    const name = getMemberName(updatedBy, { isInSentence: true });
    return t(`wordbooks.entry.${createdBy === updatedBy ? "addedBy" : "editedBy"}`, { name });
  }

  return (
    <ReorderableList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          attribution={getAttribution(item)}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          hasDragHandle={isReorderable}
          onPress={onEntryPress}
        />
      )}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={
        pullToRefresh && (
          <RefreshControl
            enabled={!isDragging}
            refreshing={pullToRefresh.isRefreshing}
            onRefresh={pullToRefresh.onRefresh}
            tintColor={palette.textSecondary}
          />
        )
      }
      panGesture={panGesture}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => {
        const entry = entries[from];
        if (entry) void moveEntry(entry.id, to);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
});
