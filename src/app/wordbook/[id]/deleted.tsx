import { useLocalSearchParams } from "expo-router";
import { DeletedEntries } from "@/src/lib/components/wordbooks/deleted-entries";
import { HistoryScreen } from "@/src/lib/components/wordbooks/history-screen";

export default function DeletedEntriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <HistoryScreen
      wordbookId={id}
      topic="deleted"
      renderBody={(wordbook, cloudId) => <DeletedEntries wordbook={wordbook} cloudId={cloudId} />}
    />
  );
}
