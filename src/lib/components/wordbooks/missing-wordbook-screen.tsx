import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen } from "@/src/lib/components/screen";
import { NoticeBanners } from "./notice-banners";

type Props = { wordbookId: string };

/** Replaces a screen whose wordbook is gone. Its notices give the reason. */
export function MissingWordbookScreen({ wordbookId }: Props) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t("wordbooks.detail.title")} helpKey="wordbooks.help.list">
      <NoticeBanners wordbookId={wordbookId} />
      <EmptyState icon="book-off-outline" message={t("wordbooks.detail.gone")}>
        <Button
          label={t("wordbooks.detail.goToList")}
          onPress={() => router.dismissTo("/wordbooks")}
        />
      </EmptyState>
    </Screen>
  );
}
