import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { containsJapanese } from "@/src/lib/content/dictionary/search-key";
import { Button } from "../button";
import { EmptyState } from "../empty-state";

type Props = { text: string };

/** Says that the dictionary lacks `text` and offers the manual entry editor. */
export function MissingWord({ text }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const word = text.normalize("NFKC").trim();
  const isMeaning = containsJapanese(word);
  const params = isMeaning ? {} : { headword: word };

  return (
    <EmptyState
      icon="magnify"
      title={t("dictionary.noResults.title")}
      message={t(`dictionary.noResults.${isMeaning ? "meaning" : "headword"}`)}
    >
      <Button
        icon="pencil-plus-outline"
        label={t("dictionary.noResults.addManually")}
        onPress={() => router.navigate({ pathname: "/entry", params })}
      />
    </EmptyState>
  );
}
