import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { Screen } from "@/src/lib/components/screen";
import { EntriesPlaceholder } from "@/src/lib/components/wordbooks/entries-placeholder";
import { EntryEditor } from "@/src/lib/components/wordbooks/entry-editor";
import { MissingWordbookScreen } from "@/src/lib/components/wordbooks/missing-wordbook-screen";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";

type Params = { wordbookId?: string; entryId?: string; headword?: string; meaning?: string };

export default function EntryRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Params>();
  const { wordbookId, entryId } = params;
  // A repeated query parameter arrives as an array.
  const initialText = {
    headword: params.headword?.toString(),
    meaning: params.meaning?.toString(),
  };
  const { wordbook, entries, status, reloadEntries } = useWordbookEntries(wordbookId);
  // The editor keeps the state that it opened with, whatever a sync changes afterwards.
  const [snapshot, setSnapshot] = useState<{ wordbook: Wordbook; entry?: Entry }>();

  if (snapshot || !wordbookId) return <EntryEditor {...snapshot} initialText={initialText} />;
  if (!wordbook) return <MissingWordbookScreen wordbookId={wordbookId} />;

  if (status !== "loaded") {
    return (
      <Screen title={wordbook.name} helpKey="wordbooks.help.editor" navigation="close">
        <EntriesPlaceholder status={status} onRetry={reloadEntries} />
      </Screen>
    );
  }

  const entry = entries.find(({ id }) => id === entryId);
  if (entryId && !entry) return <NotFoundScreen message={t("wordbooks.editor.entryGone")} />;
  setSnapshot({ wordbook, entry });
  return null;
}
