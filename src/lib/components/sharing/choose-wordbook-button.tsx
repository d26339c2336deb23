import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { WordbookChoiceSheet } from "@/src/lib/components/wordbooks/wordbook-choice-sheet";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { isWordbookActionAllowed } from "@/src/lib/wordbooks/wordbook";

/** Leads to the access settings of one of the user's own wordbooks, if there are any. */
export function ChooseWordbookButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  const wordbooks = useAppSelector(selectWordbooks).filter((wordbook) =>
    isWordbookActionAllowed(wordbook, "set_grants"),
  );
  const title = t("sharing.friends.chooseWordbook");
  if (wordbooks.length === 0) return null;

  function openAccessSettings(wordbookId: string) {
    setIsOpen(false);
    router.navigate(`/wordbook/${wordbookId}/access`);
  }

  return (
    <>
      <Button
        variant="surface"
        icon="cards-outline"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <WordbookChoiceSheet
        isOpen={isOpen}
        title={title}
        wordbooks={wordbooks}
        onSelect={openAccessSettings}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
