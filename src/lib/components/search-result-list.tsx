import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { LIST_CONTENT_STYLE } from "./screen";

/** About one row. Every keystroke renders the rows within this distance of the viewport. */
const DRAW_DISTANCE = 80;

type Props<Item> = FlashListProps<Item> & {
  /** When it changes, the list scrolls back to the top. */
  searchKey: string;
};

/** A list that follows a search field. It recycles its rows from one search to the next. */
export function SearchResultList<Item>({ searchKey, ...listProps }: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...listProps}
    />
  );
}
