import { useCallback, useMemo, useState, type ReactElement } from "react";
import { RefreshControl, StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { EmptyWordbook } from "./empty-wordbook";
import { DRAG_HANDLE_WIDTH, EntryRow } from "./entry-row";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

/** Confines dragging to the handles' column, which leaves pull-to-refresh and swipe-back alone. */
const DRAG_AREA = { left: -SCREEN_MARGIN, width: DRAG_HANDLE_WIDTH };

/** The least height of a row, and of everything above and below the rows. */
const MIN_ROW_HEIGHT = 62;
const MIN_SURROUNDING_HEIGHT = 290;

type Props = {
  wordbook: Wordbook;
  entries: Entry[];
  isReorderable: boolean;
  header: ReactElement;
  pullToRefresh?: { isRefreshing: boolean; onRefresh: () => void };
  onEntryPress: (entry: Entry) => void;
};

export function EntryList({
  wordbook,
  entries,
  isReorderable,
  header,
  pullToRefresh,
  onEntryPress,
}: Props) {
  const palette = usePalette();
  const { moveEntry } = useEntryActions(wordbook.id);
  const { getAttribution } = useMemberNames(wordbook);
  const { height } = useWindowDimensions();
  const lastIndex = entries.length - 1;
  const [isDragging, setIsDragging] = useState(false);
  // The list calls the builder API, but `PanGesture` names the hook API since gesture-handler 3.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(DRAG_AREA) as unknown as PanGesture, []);

  const handleDragStart = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, false);
  }, []);

  return (
    <ReorderableList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          attribution={getAttribution(item)}
          isFirst={index === 0}
          isLast={index === lastIndex}
          hasDragHandle={isReorderable}
          onPress={onEntryPress}
        />
      )}
      // Keeps unchanged cells from rendering when `data` changes.
      strictMode
      initialNumToRender={Math.ceil((height - MIN_SURROUNDING_HEIGHT) / MIN_ROW_HEIGHT)}
      windowSize={3}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyWordbook wordbook={wordbook} />}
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
