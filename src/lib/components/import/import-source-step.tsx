import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { IconTile } from "@/src/lib/components/icon-tile";
import { Screen } from "@/src/lib/components/screen";
import { TextField } from "@/src/lib/components/text-field";
import { useServices } from "@/src/lib/contexts/services-context";
import {
  checkFileSize,
  MAX_FILE_BYTES,
  readPastedText,
  readWordFile,
} from "@/src/lib/wordbooks/import/read-file";
import type { WordTable } from "@/src/lib/wordbooks/import/read-table";
import { convertToMegabytes, getFileErrorMessage } from "./import-messages";

/** `fileName` is absent for pasted text. */
export type ImportSource = { table: WordTable; fileName?: string };

type Props = {
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  onRead: (source: ImportSource) => void;
};

export function ImportSourceStep({ pastedText, onPastedTextChange, onRead }: Props) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [errors, setErrors] = useState<{ file?: string; text?: string }>({});

  async function readFile() {
    setErrors({});
    try {
      const file = await files.pickFile();
      if (!file) return;
      const result = checkFileSize(file.byteCount) ?? readWordFile(await file.readBytes());
      if ("reason" in result) setErrors({ file: getFileErrorMessage(t, result) });
      else onRead({ table: result, fileName: file.name });
    } catch {
      setErrors({ file: t("importExport.fileError.unreadable") });
    }
  }

  function readText() {
    const result = readPastedText(pastedText);
    if ("reason" in result) setErrors({ text: getFileErrorMessage(t, result) });
    else onRead({ table: result });
  }

  return (
    <Screen
      title={t("importExport.title")}
      helpKey="importExport.help.import"
      footer={
        <Button
          label={t("importExport.source.preview")}
          isDisabled={pastedText.trim() === ""}
          onPress={readText}
        />
      }
    >
      <Card style={styles.card}>
        <View style={styles.introduction}>
          <IconTile icon="file-table-outline" size={52} />
          <View style={styles.text}>
            <AppText role="heading" variant="label" maxFontSizeMultiplier={1.5}>
              {t("importExport.source.heading")}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {t("importExport.source.description", { size: convertToMegabytes(MAX_FILE_BYTES) })}
            </AppText>
          </View>
        </View>
        <Button
          variant="tonal"
          icon="folder-open-outline"
          label={t("importExport.source.chooseFile")}
          onPress={readFile}
        />
        {!!errors.file && <Banner tone="error" message={errors.file} />}
      </Card>
      <TextField
        multiline
        isVerbatim
        label={t("importExport.source.pasteLabel")}
        placeholder={t("importExport.source.pastePlaceholder")}
        hint={t("importExport.source.pasteHint")}
        error={errors.text}
        value={pastedText}
        onChangeText={(text) => {
          setErrors({});
          onPastedTextChange(text);
        }}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginBottom: 4 },
  introduction: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1, gap: 2 },
  input: { height: 180 },
});
