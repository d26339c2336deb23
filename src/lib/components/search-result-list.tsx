import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState } from "react";
import { LIST_CONTENT_STYLE } from "./screen";

/** How far beyond the viewport rows are rendered once the user has dragged the list. */
const SCROLL_DRAW_DISTANCE = 250;
/** Keeps a keystroke to the visible rows, while a screen reader still finds the next one. */
const INITIAL_DRAW_DISTANCE = 4;

type Props<Item> = FlashListProps<Item> & {
  /** When it changes, the list scrolls back to the top. */
  searchKey: string;
};

/** A list that follows a search field. It recycles its rows from one search to the next. */
export function SearchResultList<Item>({ searchKey, ...listProps }: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [draggedSearchKey, setDraggedSearchKey] = useState<string>();

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={draggedSearchKey === searchKey ? SCROLL_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScrollBeginDrag={() => setDraggedSearchKey(searchKey)}
      // Every keystroke also renders the pooled rows, such as those that the keyboard has covered.
      maxItemsInRecyclePool={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, the first rows mount two at a time, with a layout pass for each pair.
      overrideProps={{ initialDrawBatchSize: 12 }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...listProps}
    />
  );
}
