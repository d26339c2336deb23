import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { useRequestErrorMessage, type QueryError } from "@/src/lib/hooks/use-request-error-message";

type Props<Item> = {
  /** `undefined` until the server has answered. */
  items: Item[] | undefined;
  error: QueryError | undefined;
  emptyMessage: string;
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  onRetry: () => unknown;
};

/** Past changes from the server, with their loading, error and empty states. */
export function HistoryList<Item>({
  items,
  error,
  emptyMessage,
  getKey,
  renderItem,
  onRetry,
}: Props<Item>) {
  const getErrorMessage = useRequestErrorMessage();

  if (!items && error) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  if (!items) return <LoadingState />;
  if (items.length === 0) return <EmptyState icon="history" message={emptyMessage} />;

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      contentContainerStyle={LIST_CONTENT_STYLE}
      // A restore inserts its revision at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: 12 },
});
