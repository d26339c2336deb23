import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { containsJapanese } from "@/src/lib/content/contains-japanese";
import { useIsKeyboardVisible } from "@/src/lib/hooks/use-is-keyboard-visible";
import { AppText } from "../app-text";
import { Button } from "../button";
import { Card } from "../card";
import { EmptyState } from "../empty-state";

type Props = { text: string };

/** Says that the dictionary lacks `text` and offers the manual entry editor. */
export function MissingWord({ text }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const isKeyboardVisible = useIsKeyboardVisible();
  const word = text.normalize("NFKC").trim();
  const isMeaning = containsJapanese(word);
  const params = isMeaning ? { meaning: word } : { headword: word };
  const title = t("dictionary.noResults.title");
  const addButton = (
    <Button
      icon="pencil-plus-outline"
      label={t("dictionary.noResults.addManually")}
      onPress={() => router.navigate({ pathname: "/entry", params })}
    />
  );

  // Above the keyboard, the illustration would push the button out of view.
  return isKeyboardVisible ? (
    <Card>
      <AppText role="heading" variant="label" isCentered>
        {title}
      </AppText>
      {addButton}
    </Card>
  ) : (
    <EmptyState
      icon="magnify"
      title={title}
      message={t(`dictionary.noResults.${isMeaning ? "meaning" : "headword"}`)}
    >
      {addButton}
    </EmptyState>
  );
}
