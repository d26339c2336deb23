import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LanguageToggle } from "@/src/lib/components/dictionary/language-toggle";
import { SearchBody } from "@/src/lib/components/dictionary/search-body";
import { Screen } from "@/src/lib/components/screen";
import { SearchField } from "@/src/lib/components/search-field";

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
      <SearchBody query={query} />
    </Screen>
  );
}
