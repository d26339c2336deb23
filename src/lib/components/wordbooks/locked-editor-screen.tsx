import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen } from "@/src/lib/components/screen";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { MissingWordbookScreen } from "./missing-wordbook-screen";
import { NoticeBanners } from "./notice-banners";

type Props = { wordbookId: string };

/** Replaces the entry editor while its wordbook is read-only or gone. */
export function LockedEditorScreen({ wordbookId }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const wordbook = useAppSelector((state) => selectWordbook(state, wordbookId));
  if (!wordbook) return <MissingWordbookScreen wordbookId={wordbookId} />;

  return (
    <Screen title={wordbook.name} helpKey="wordbooks.help.editor" navigation="close">
      <NoticeBanners wordbookId={wordbookId} />
      <EmptyState
        icon="lock-outline"
        title={t("wordbooks.role.read")}
        message={t("wordbooks.editor.readOnly")}
      >
        <Button label={t("common.back")} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
