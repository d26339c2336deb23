import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";

type Props = { wordbook: Wordbook };

export function EmptyWordbook({ wordbook }: Props) {
  const { t } = useTranslation();
  const router = useRouter();

  if (!isWordbookActionAllowed(wordbook, "edit_entries")) {
    return <EmptyState message={t("wordbooks.detail.emptyReadOnly")} />;
  }

  return (
    <EmptyState message={t("wordbooks.detail.empty")}>
      <Button
        icon="plus"
        label={t("wordbooks.detail.addWord")}
        onPress={() => router.navigate(`/entry?wordbookId=${wordbook.id}`)}
      />
      <Button
        variant="plain"
        label={t("wordbooks.menu.import")}
        onPress={() => router.navigate(`/import?wordbookId=${wordbook.id}`)}
      />
    </EmptyState>
  );
}
