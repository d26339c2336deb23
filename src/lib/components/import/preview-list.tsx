import { FlashList } from "@shopify/flash-list";
import type { TFunction } from "i18next";
import { type PropsWithChildren, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Card } from "@/src/lib/components/card";
import { ListCell } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import type { RowError } from "@/src/lib/wordbooks/import/convert-rows";
import type { ImportPlan } from "@/src/lib/wordbooks/import/plan-import";
import { getRowErrorMessage } from "./import-messages";

const OUTCOMES = ["added", "duplicate", "refused"] as const;
const OUTCOME_TONES = { added: "neutral", duplicate: "warning", refused: "error" } as const;

type Outcome = (typeof OUTCOMES)[number];
type PreviewRow = ImportPlan["duplicates"][number] | RowError;

/** The children scroll with the list, above it. */
type Props = PropsWithChildren<{ plan: ImportPlan; errors: RowError[] }>;

function describeRow(t: TFunction, row: PreviewRow, outcome: Outcome) {
  if ("reason" in row) return { title: row.text, subtitle: getRowErrorMessage(t, row) };
  const { headword: title, meaning, example } = row.entry;
  if (outcome === "added") {
    return { title, subtitle: [meaning, example].filter(Boolean).join("\n"), subtitleLineCount: 3 };
  }
  const subtitle = row.firstRow
    ? t("importExport.preview.repeatsRow", { row: row.firstRow })
    : t("importExport.preview.alreadyInWordbook");
  return { title, subtitle };
}

export function PreviewList({ plan, errors, children }: Props) {
  const { t } = useTranslation();
  const [chosenOutcome, setChosenOutcome] = useState<Outcome>();
  const rowsByOutcome = useMemo<Record<Outcome, PreviewRow[]>>(
    () => ({ added: plan.additions, duplicate: plan.duplicates, refused: errors }),
    [plan, errors],
  );
  const outcome =
    chosenOutcome ?? OUTCOMES.find((value) => rowsByOutcome[value].length > 0) ?? "added";
  const rows = rowsByOutcome[outcome];

  return (
    <FlashList
      data={rows}
      keyExtractor={({ row }) => String(row)}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Section title={t("importExport.preview.title")}>
            <SegmentedControl
              label={t("importExport.preview.title")}
              options={OUTCOMES.map((value) => ({
                value,
                label: t(`importExport.preview.${value}`, { count: rowsByOutcome[value].length }),
              }))}
              value={outcome}
              onChange={setChosenOutcome}
            />
          </Section>
        </View>
      }
      ListEmptyComponent={
        <Card>
          <AppText variant="detail" color="textSecondary" isCentered>
            {t(`importExport.preview.empty.${outcome}`)}
          </AppText>
        </Card>
      }
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            {...describeRow(t, item, outcome)}
            detail={
              <Badge
                tone={OUTCOME_TONES[outcome]}
                label={t("importExport.preview.row", { row: item.row })}
              />
            }
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
});
