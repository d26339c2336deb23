import { compact } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { Badge } from "@/src/lib/components/badge";
import { Icon } from "@/src/lib/components/icon";
import { useListCellStyle, type CellPosition } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { Touchable } from "@/src/lib/components/touchable";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";
import { convertEntryToItem } from "@/src/lib/wordbooks/entry-item";
import type { Entry } from "@/src/lib/wordbooks/wordbook";

export const DRAG_HANDLE_WIDTH = MIN_TOUCH_SIZE;
/** Unlike `onPressIn`, a long press never fires after the release, when no drag could end. */
const DRAG_DELAY_MS = 10;

type Props = CellPosition & {
  entry: Entry;
  /** Such as "edited by Ken". */
  attribution?: string;
  hasDragHandle: boolean;
  onPress: (entry: Entry) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  attribution,
  isFirst,
  isLast,
  hasDragHandle,
  onPress,
}: Props) {
  const cellStyle = useListCellStyle({ isFirst, isLast });

  return (
    <ListRow
      title={entry.headword}
      subtitle={compact([entry.meaning, attribution]).join(" · ")}
      subtitleLineCount={2}
      handle={hasDragHandle && <DragHandle entry={entry} onPress={onPress} />}
      detail={(entry.hasConflict || entry.isPending) && <SyncBadge entry={entry} />}
      trailing={<SpeakButton item={convertEntryToItem(entry)} />}
      onPress={() => onPress(entry)}
      style={cellStyle}
    />
  );
});

function SyncBadge({ entry }: Pick<Props, "entry">) {
  const { t } = useTranslation();

  return entry.hasConflict ? (
    <Badge tone="warning" label={t("wordbooks.entry.conflict")} />
  ) : (
    <Badge label={t("wordbooks.entry.pending")} />
  );
}

/** Requires a cell of `ReorderableList`. */
function DragHandle({ entry, onPress }: Pick<Props, "entry" | "onPress">) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();

  return (
    <Touchable
      aria-label={t("wordbooks.entry.reorder", { word: entry.headword })}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      // A screen reader presses instead, and gets the move buttons of the entry's sheet.
      onPress={() => onPress(entry)}
      style={styles.dragHandle}
    >
      <Icon name="drag-vertical" size={22} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dragHandle: {
    alignSelf: "stretch",
    width: DRAG_HANDLE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
});
