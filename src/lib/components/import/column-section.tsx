import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/lib/components/badge";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { RadioRow } from "@/src/lib/components/radio-row";
import { Section } from "@/src/lib/components/section";
import { Sheet } from "@/src/lib/components/sheet";
import { SwitchRow } from "@/src/lib/components/switch-row";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import {
  assignColumn,
  listColumns,
  setFirstRowAsHeader,
} from "@/src/lib/wordbooks/import/edit-table";
import type { ImportField } from "@/src/lib/wordbooks/import/header";
import type { WordTable } from "@/src/lib/wordbooks/import/read-table";
import { TEXT_FIELDS } from "@/src/lib/wordbooks/text-fields";

type Props = {
  table: WordTable;
  /** Offers the header switch, for a list in which no header was recognized. */
  isHeaderOptional: boolean;
  onChange: (table: WordTable) => void;
};

export function ColumnSection({ table, isHeaderOptional, onChange }: Props) {
  const { t } = useTranslation();
  const columns = listColumns(table);
  const [editedIndex, setEditedIndex] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  function getFieldLabel(field: ImportField | undefined): string {
    return field ? t(`importExport.fields.${field}`) : t("importExport.columns.ignored");
  }

  return (
    <Section title={t("importExport.columns.title")}>
      <ListCard>
        {columns.map(({ index, name, sample, field }) => (
          <ListRow
            key={index}
            title={name || t("importExport.columns.column", { number: index + 1 })}
            subtitle={sample}
            subtitleLineCount={1}
            detail={<Badge tone={field ? "primary" : "neutral"} label={getFieldLabel(field)} />}
            hasChevron
            onPress={() => {
              setEditedIndex(index);
              setIsOpen(true);
            }}
          />
        ))}
        {isHeaderOptional && (
          <SwitchRow
            label={t("importExport.columns.skipFirstRow")}
            isOn={table.header !== undefined}
            onChange={(isOn) => onChange(setFirstRowAsHeader(table, isOn))}
          />
        )}
      </ListCard>
      <Sheet
        isOpen={isOpen}
        title={t("importExport.columns.choose")}
        subtitle={columns.find(({ index }) => index === editedIndex)?.sample}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" style={styles.rows}>
          {[...TEXT_FIELDS, undefined].map((field) => (
            <RadioRow
              key={field ?? "ignored"}
              title={getFieldLabel(field)}
              isSelected={table.mapping[editedIndex] === field}
              onSelect={() => {
                setIsOpen(false);
                onChange(assignColumn(table, editedIndex, field));
              }}
            />
          ))}
        </View>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
