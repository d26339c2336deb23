import { useCallback, useMemo, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import ReorderableList, { type ReorderableListProps } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import type { Entry } from "@/src/lib/wordbooks/wordbook";
import { DRAG_HANDLE_WIDTH } from "./drag-handle";

/** Confines dragging to the handles' column, which leaves pull-to-refresh and swipe-back alone. */
const DRAG_AREA = { left: -SCREEN_MARGIN, width: DRAG_HANDLE_WIDTH };

type Props = ReorderableListProps<Entry> & {
  pullToRefresh?: { isRefreshing: boolean; onRefresh: () => void };
};

/** A virtualized list whose rows can be dragged by their `DragHandle`. */
export function ReorderableEntryList({ pullToRefresh, ...listProps }: Props) {
  const palette = usePalette();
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
      keyExtractor={(entry) => entry.id}
      // Keeps unchanged cells from rendering when `data` changes.
      strictMode
      windowSize={3}
      contentContainerStyle={styles.content}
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
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
});
