import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LanguageToggle } from "@/src/lib/components/dictionary/language-toggle";
import { RecentSearches } from "@/src/lib/components/dictionary/recent-searches";
import { SearchResults } from "@/src/lib/components/dictionary/search-results";
import { Screen } from "@/src/lib/components/screen";
import { SearchField } from "@/src/lib/components/search-field";
import { normalizeQuery } from "@/src/lib/content/dictionary/search-dictionary";

export default function DictionaryRoute() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  return (
    <Screen
      title={t("dictionary.title")}
      helpKey="dictionary.help.search"
      navigation="tab"
      isScrollable={false}
      footer={
        <>
          <LanguageToggle />
          <SearchField value={query} placeholder={t("dictionary.search")} onChangeText={setQuery} />
        </>
      }
    >
      {normalizeQuery(query) === "" ? <RecentSearches /> : <SearchResults query={query} />}
    </Screen>
  );
}
