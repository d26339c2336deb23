import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ENTRY_COUNT, MAX_WORDBOOK_NAME_LENGTH } from "@/protocol/limits";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import {
  getAdditionMessage,
  getRefusalMessage,
} from "@/src/lib/components/wordbooks/wordbook-messages";
import { WordbookNameDialog } from "@/src/lib/components/wordbooks/wordbook-name-dialog";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import { importEntries } from "@/src/lib/store/entry-thunks";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectCanEditEntries } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { convertRows } from "@/src/lib/wordbooks/import/convert-rows";
import { planImport } from "@/src/lib/wordbooks/import/plan-import";
import { REQUIRED_FIELDS } from "@/src/lib/wordbooks/import/read-table";
import { ColumnSection } from "./column-section";
import { DestinationSection } from "./destination-section";
import type { ImportSource } from "./import-source-step";
import { PreviewList } from "./preview-list";

type Props = {
  source: ImportSource;
  /** The initial destination. Without it, the words go into a new wordbook. */
  initialWordbookId?: string;
  onChangeSource: () => void;
  onImported: (wordbookId: string) => void;
};

function suggestName(fileName = ""): string {
  // iOS reports file names with decomposed kana.
  const baseName = fileName.normalize("NFC").replace(/\.\w+$/, "");
  return [...baseName].slice(0, MAX_WORDBOOK_NAME_LENGTH).join("");
}

export function ImportPreviewStep({
  source,
  initialWordbookId,
  onChangeSource,
  onImported,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [table, setTable] = useState(source.table);
  const [chosenId, setChosenId] = useState(initialWordbookId);
  const [isNaming, setIsNaming] = useState(false);
  const canEdit = useAppSelector((state) => selectCanEditEntries(state, chosenId ?? ""));
  const { wordbook, entries, status, reloadEntries } = useWordbookEntries(canEdit ? chosenId : "");

  const { rowEntries, errors } = useMemo(() => convertRows(table), [table]);
  const plan = useMemo(() => planImport(rowEntries, entries), [rowEntries, entries]);
  const additionCount = plan.additions.length;
  const isMapped = REQUIRED_FIELDS.every((field) => table.mapping.includes(field));
  const isDestinationReady = !wordbook || status === "loaded";

  async function importInto(wordbookId: string, name: string) {
    const texts = plan.additions.map(({ entry }) => entry);
    const statuses = await dispatch(importEntries(wordbookId, texts));
    const count = statuses.filter((value) => value === "added").length;
    // The wordbook or the user's role can change between the preview and the import.
    if (count === 0) return showToast(getAdditionMessage(t, name, statuses));
    showToast(t("importExport.imported", { count }));
    onImported(wordbookId);
  }

  async function importIntoNewWordbook(name: string) {
    const wordbookId = await dispatch(createWordbook(name));
    setIsNaming(false);
    if (wordbookId) await importInto(wordbookId, name);
  }

  function getSubmitLabel(): string {
    if (plan.excessCount > 0) return t("importExport.tooManyWords");
    if (additionCount === 0) return t("importExport.nothingToImport");
    return t("importExport.submit", { count: additionCount });
  }

  const footer = (
    <>
      {isMapped && errors.length > 0 && (
        <AppText variant="caption" color="error" maxFontSizeMultiplier={1.4} isCentered>
          {t("importExport.preview.refusedNotice", { count: errors.length })}
        </AppText>
      )}
      <Button
        label={getSubmitLabel()}
        isDisabled={additionCount === 0 || plan.excessCount > 0 || !isDestinationReady}
        onPress={() => (wordbook ? importInto(wordbook.id, wordbook.name) : setIsNaming(true))}
      />
    </>
  );

  return (
    <Screen
      title={t("importExport.title")}
      helpKey="importExport.help.import"
      isScrollable={false}
      footer={footer}
    >
      <PreviewList plan={plan} errors={errors}>
        {plan.excessCount > 0 && (
          <Banner
            tone="error"
            message={t("importExport.preview.overLimit", {
              limit: MAX_ENTRY_COUNT,
              totalCount: entries.length + additionCount,
              excessCount: plan.excessCount,
            })}
          />
        )}
        <SourceCard source={{ ...source, table }} onChange={onChangeSource} />
        <DestinationSection wordbook={wordbook} onChange={setChosenId} />
        {!!chosenId && !canEdit && (
          <Banner tone="warning" message={t("importExport.destination.gone")} />
        )}
        {wordbook && status === "error" && (
          <Banner
            tone="error"
            message={getRefusalMessage(t, "unavailable")}
            action={{ label: t("common.retry"), onPress: reloadEntries }}
          />
        )}
        <ColumnSection table={table} isHeaderOptional={!source.table.header} onChange={setTable} />
        {!isMapped && <Banner tone="warning" message={t("importExport.columns.missing")} />}
      </PreviewList>
      {isNaming && (
        <WordbookNameDialog
          suggestedName={suggestName(source.fileName) || t("importExport.destination.defaultName")}
          onSubmit={importIntoNewWordbook}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

function SourceCard({ source, onChange }: { source: ImportSource; onChange: () => void }) {
  const { t } = useTranslation();
  const { fileName, table } = source;
  const rows = t("importExport.source.rowCount", { count: table.rows.length });

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={fileName ? "file-table-outline" : "clipboard-text-outline"} />}
        title={fileName ?? t("importExport.source.pastedText")}
        subtitle={
          table.header
            ? t("importExport.source.rowsBelowHeader", { rows, row: table.header.row })
            : rows
        }
        subtitleLineCount={2}
        trailing={
          <IconButton
            icon="pencil-outline"
            color="primary"
            label={t("importExport.source.change")}
            onPress={onChange}
          />
        }
      />
    </ListCard>
  );
}
