import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ImportPreviewStep } from "@/src/lib/components/import/import-preview-step";
import {
  type ImportSource,
  ImportSourceStep,
} from "@/src/lib/components/import/import-source-step";
import { useLeaveConfirmation } from "@/src/lib/hooks/use-leave-confirmation";

export default function ImportRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { wordbookId } = useLocalSearchParams<{ wordbookId?: string }>();
  const [pastedText, setPastedText] = useState("");
  const [source, setSource] = useState<ImportSource>();

  const allowLeaving = useLeaveConfirmation(source !== undefined || pastedText.trim() !== "", {
    title: t("importExport.leave.title"),
    message: t("importExport.leave.message"),
    confirmLabel: t("importExport.leave.confirm"),
    cancelLabel: t("importExport.leave.cancel"),
    isDestructive: true,
  });

  function showWordbook(importedId: string) {
    allowLeaving();
    if (importedId === wordbookId && router.canGoBack()) router.back();
    else router.replace(`/wordbook/${importedId}`);
  }

  return source ? (
    <ImportPreviewStep
      source={source}
      initialWordbookId={wordbookId}
      onChangeSource={() => setSource(undefined)}
      onImported={showWordbook}
    />
  ) : (
    <ImportSourceStep
      pastedText={pastedText}
      onPastedTextChange={setPastedText}
      onRead={setSource}
    />
  );
}
