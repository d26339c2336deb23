import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState } from "react";
import { LIST_CONTENT_STYLE, LIST_OVERRIDE_PROPS } from "./screen";

/** How far beyond the viewport rows are rendered while the user scrolls. */
const DRAW_DISTANCE = 250;

type Props<Item> = FlashListProps<Item> & {
  /** When it changes, the list scrolls back to the top. */
  searchKey: string;
};

/** A list that follows a search field. It recycles its rows from one search to the next. */
export function SearchResultList<Item>({ searchKey, ...listProps }: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  // A keystroke renders only the visible rows. The others follow when a drag begins.
  const [draggedSearchKey, setDraggedSearchKey] = useState<string>();

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={draggedSearchKey === searchKey ? DRAW_DISTANCE : 0}
      onScrollBeginDrag={() => setDraggedSearchKey(searchKey)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      overrideProps={LIST_OVERRIDE_PROPS}
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...listProps}
    />
  );
}
