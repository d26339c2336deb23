import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";

export const DRAG_HANDLE_WIDTH = MIN_TOUCH_SIZE;
/** Unlike `onPressIn`, a long press never fires after the release, when no drag could end. */
const DRAG_DELAY_MS = 10;
const ICON = <Icon name="drag-vertical" size={22} color="textSecondary" />;

export type DragHandleProps = {
  headword: string;
  /** A screen reader presses instead of dragging. */
  onPress: () => void;
};

/** Requires a cell of `ReorderableList`. */
export function DragHandle({ headword, onPress }: DragHandleProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();

  return (
    <Touchable
      aria-label={t("wordbooks.entry.reorder", { word: headword })}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={onPress}
      style={styles.handle}
    >
      {ICON}
    </Touchable>
  );
}

/** Looks like `DragHandle` and does nothing. */
export function StaticDragHandle() {
  return <View style={styles.handle}>{ICON}</View>;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "stretch",
    width: DRAG_HANDLE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
});
