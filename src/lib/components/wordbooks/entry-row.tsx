import { compact } from "es-toolkit";
import { memo, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/src/lib/components/badge";
import { useListCellStyle, type CellPosition } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { SpeakButton } from "@/src/lib/components/speak-button";
import { convertEntryToItem } from "@/src/lib/wordbooks/entry-item";
import type { Entry } from "@/src/lib/wordbooks/wordbook";
import type { DragHandleProps } from "./drag-handle";

type Props = CellPosition & {
  entry: Entry;
  /** Such as "edited by Ken". */
  attribution?: string;
  Handle?: ComponentType<DragHandleProps>;
  onPress: (entry: Entry) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  attribution,
  isFirst,
  isLast,
  Handle,
  onPress,
}: Props) {
  const cellStyle = useListCellStyle({ isFirst, isLast });

  return (
    <ListRow
      title={entry.headword}
      subtitle={compact([entry.meaning, attribution]).join(" · ")}
      subtitleLineCount={2}
      handle={Handle && <Handle headword={entry.headword} onPress={() => onPress(entry)} />}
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
