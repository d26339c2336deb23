import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { Screen } from "@/src/lib/components/screen";
import { FocusedStoreProvider } from "@/src/lib/components/shell/focused-store-provider";
import { EntriesPlaceholder } from "@/src/lib/components/wordbooks/entries-placeholder";
import { MissingWordbookScreen } from "@/src/lib/components/wordbooks/missing-wordbook-screen";
import { WordbookDetail } from "@/src/lib/components/wordbooks/wordbook-detail";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";

export default function WordbookRoute() {
  return (
    <FocusedStoreProvider>
      <WordbookScreen />
    </FocusedStoreProvider>
  );
}

function WordbookScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { wordbook, entries, status, reloadEntries } = useWordbookEntries(id);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    void dispatch(syncWordbook(id));
  }, [dispatch, id]);

  function closeScreen() {
    setIsClosing(true);
    goBack();
  }

  if (!wordbook) return isClosing ? null : <MissingWordbookScreen wordbookId={id} />;

  if (status !== "loaded") {
    return (
      <Screen title={wordbook.name} helpKey="wordbooks.help.detail">
        <EntriesPlaceholder status={status} onRetry={reloadEntries} />
      </Screen>
    );
  }

  return <WordbookDetail key={id} wordbook={wordbook} entries={entries} onRemoved={closeScreen} />;
}
