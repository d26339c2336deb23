import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { DragHandle, StaticDragHandle } from "./drag-handle";
import { EmptyWordbook } from "./empty-wordbook";
import { EntryRow } from "./entry-row";
import { ReorderableEntryList } from "./reorderable-entry-list";
import { useEntryActions } from "./use-entry-actions";
import { useMemberNames } from "./use-member-names";

/** Fills the screen of a large phone. */
const INITIAL_ROW_COUNT = 10;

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
  const isFirstFrame = useDeferredValue(false, entries.length > 0);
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
        {entries.slice(0, INITIAL_ROW_COUNT).map((item, index) => renderRow({ item, index }))}
      </View>
    );
  }

  return (
    <ReorderableEntryList
      data={entries}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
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
