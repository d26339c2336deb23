import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { EntryHistory } from "@/src/lib/components/wordbooks/entry-history";
import { HistoryScreen } from "@/src/lib/components/wordbooks/history-screen";

export default function EntryHistoryRoute() {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  if (!entryId) return <NotFoundScreen />;

  return (
    <HistoryScreen
      wordbookId={id}
      topic="history"
      renderBody={(wordbook, cloudId) => (
        <EntryHistory wordbook={wordbook} cloudId={cloudId} entryId={entryId} />
      )}
    />
  );
}
