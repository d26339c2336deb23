import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EntryView } from "@/src/lib/components/dictionary/entry-view";
import { MissingWord } from "@/src/lib/components/dictionary/missing-word";
import { useDictionaryQuery } from "@/src/lib/components/dictionary/use-dictionary-query";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen } from "@/src/lib/components/screen";
import { findDictionaryEntry } from "@/src/lib/content/dictionary/search-dictionary";

export default function DictionaryEntryRoute() {
  const { t } = useTranslation();
  const { headword } = useLocalSearchParams<{ headword: string }>();
  const { result, retryQuery } = useDictionaryQuery(findDictionaryEntry, headword);

  if (result.status === "loaded" && result.data) return <EntryView entry={result.data} />;

  return (
    <Screen title={t("dictionary.title")} helpKey="dictionary.help.entry">
      {result.status === "loading" && <LoadingState />}
      {result.status === "loaded" && <MissingWord text={headword} />}
      {result.status === "error" && (
        <ErrorState message={t("dictionary.openFailed")} onRetry={retryQuery} />
      )}
    </Screen>
  );
}
