import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";

/** Below this window width, the three buttons fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 375;

type Props = { wordbook: Wordbook };

export function WordbookFooter({ wordbook }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const { id } = wordbook;
  const hasEntries = wordbook.entryCount > 0;

  return (
    <ButtonRow>
      {hasEntries && (
        <Button
          variant="surface"
          icon={hasIcons ? "headphones" : undefined}
          label={t("common.readAloud")}
          onPress={() => router.navigate(createSourceLink("/player", "wordbook", id))}
        />
      )}
      {isWordbookActionAllowed(wordbook, "set_grants") && (
        <Button
          variant="surface"
          icon={hasIcons ? "account-plus-outline" : undefined}
          label={t("wordbooks.detail.share")}
          onPress={() => router.navigate(`/wordbook/${id}/access`)}
        />
      )}
      {hasEntries && (
        <Button
          label={t("common.test")}
          onPress={() => router.navigate(createSourceLink("/test/setup", "wordbook", id))}
        />
      )}
    </ButtonRow>
  );
}
