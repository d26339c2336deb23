import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen } from "@/src/lib/components/screen";
import { ScrollableBody } from "@/src/lib/components/scrollable-body";
import { SearchField } from "@/src/lib/components/search-field";
import { SearchResultList } from "@/src/lib/components/search-result-list";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { SynonymSetRow } from "@/src/lib/components/synonyms/synonym-set-row";
import { searchSynonymSets } from "@/src/lib/content/search-synonyms";
import { SYNONYM_CATEGORIES, type SynonymCategory } from "@/src/lib/content/synonyms";

export default function SynonymSetsRoute() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<SynonymCategory | "all">("all");
  const isSearching = query.trim() !== "";
  const sets = searchSynonymSets(query).filter(
    (set) => isSearching || category === "all" || set.category === category,
  );

  return (
    <Screen
      title={t("synonyms.title")}
      helpKey="synonyms.help.list"
      isScrollable={false}
      footer={
        <>
          {!isSearching && (
            <SegmentedControl
              label={t("synonyms.partOfSpeech")}
              options={(["all", ...SYNONYM_CATEGORIES] as const).map((value) => ({
                value,
                label: t(`synonyms.categories.${value}`),
              }))}
              value={category}
              onChange={setCategory}
            />
          )}
          <SearchField value={query} placeholder={t("synonyms.search")} onChangeText={setQuery} />
        </>
      }
    >
      {sets.length === 0 ? (
        <ScrollableBody>
          <EmptyState icon="magnify" message={t("synonyms.noResults")}>
            <Button variant="tonal" label={t("synonyms.showAll")} onPress={() => setQuery("")} />
          </EmptyState>
        </ScrollableBody>
      ) : (
        <SearchResultList
          searchKey={`${category}/${query}`}
          data={sets}
          keyExtractor={(set) => set.id}
          renderItem={({ item, index }) => (
            <SynonymSetRow set={item} isFirst={index === 0} isLast={index === sets.length - 1} />
          )}
        />
      )}
    </Screen>
  );
}
