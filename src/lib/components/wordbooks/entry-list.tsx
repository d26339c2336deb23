import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { DragHandle, StaticDragHandle } from "./drag-handle";
import { EmptyWordbook } from "./empty-wordbook";
import { EntryRow } from "./entry-row";
import { ReorderableEntryList } from "./reorderable-entry-list";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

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

/**
 * The first frame shows the visible rows in a plain view, so that the screen's transition starts
 * early. The reorderable list, which is slow to mount, then replaces them in a deferred render.
 */
export function EntryList({
  wordbook,
  entries,
  isReorderable,
  header,
  pullToRefresh,
  onEntryPress,
}: Props) {
  const { moveEntry } = useEntryActions(wordbook.id);
  const { getAttribution } = useMemberNames(wordbook);
  const { height } = useWindowDimensions();
  const isFirstFrame = useDeferredValue(false, entries.length > 0);
  const visibleRowCount = Math.max(
    Math.ceil((height - MIN_SURROUNDING_HEIGHT) / MIN_ROW_HEIGHT),
    1,
  );
  const lastIndex = entries.length - 1;
  const Handle = isFirstFrame ? StaticDragHandle : DragHandle;

  function renderRow({ item, index }: { item: Entry; index: number }) {
    return (
      <EntryRow
        key={item.id}
        entry={item}
        attribution={getAttribution(item)}
        isFirst={index === 0}
        isLast={index === lastIndex}
        Handle={isReorderable ? Handle : undefined}
        onPress={onEntryPress}
      />
    );
  }

  if (isFirstFrame) {
    return (
      <View style={styles.firstFrame}>
        {header}
        {entries.slice(0, visibleRowCount).map((item, index) => renderRow({ item, index }))}
      </View>
    );
  }

  return (
    <ReorderableEntryList
      data={entries}
      renderItem={renderRow}
      initialNumToRender={visibleRowCount}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyWordbook wordbook={wordbook} />}
      pullToRefresh={pullToRefresh}
      onReorder={({ from, to }) => {
        const entry = entries[from];
        if (entry) void moveEntry(entry.id, to);
      }}
    />
  );
}

const styles = StyleSheet.create({
  firstFrame: { ...LIST_CONTENT_STYLE, flex: 1, overflow: "hidden" },
});
