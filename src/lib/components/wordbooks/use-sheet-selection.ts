import { useCallback, useState } from "react";

/**
 * Tracks which of `items` a sheet shows. The sheet closes when its item leaves `items`, and `item`
 * keeps its value during the closing animation.
 */
export function useSheetSelection<Item extends { id: string }>(items: Item[]) {
  const [selectedItem, setSelectedItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  const currentItem = selectedItem && items.find((item) => item.id === selectedItem.id);
  if (isOpen && !currentItem) setIsOpen(false);

  const openSheet = useCallback((item: Item) => {
    setSelectedItem(item);
    setIsOpen(true);
  }, []);
  const closeSheet = useCallback(() => setIsOpen(false), []);

  return { item: currentItem ?? selectedItem, isOpen, openSheet, closeSheet };
}
