import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen } from "@/src/lib/components/screen";
import { NoticeBanners } from "@/src/lib/components/wordbooks/notice-banners";
import { WordbookList } from "@/src/lib/components/wordbooks/wordbook-list";
import { WordbookNameDialog } from "@/src/lib/components/wordbooks/wordbook-name-dialog";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";

export default function WordbooksRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const wordbooks = useAppSelector(selectWordbooks);
  const [isNaming, setIsNaming] = useState(false);
  const isEmpty = wordbooks.length === 0;

  async function submitName(name: string) {
    await dispatch(createWordbook(name));
    setIsNaming(false);
  }

  const newButton = (
    <Button icon="plus" label={t("wordbooks.new")} onPress={() => setIsNaming(true)} />
  );
  const importButton = (
    <Button
      variant={isEmpty ? "plain" : "surface"}
      icon="tray-arrow-down"
      label={t("wordbooks.import")}
      onPress={() => router.navigate("/import")}
    />
  );

  return (
    <>
      <Screen
        title={t("wordbooks.title")}
        helpKey="wordbooks.help.list"
        navigation="tab"
        isScrollable={isEmpty}
        footer={
          !isEmpty && (
            <ButtonRow>
              {importButton}
              {newButton}
            </ButtonRow>
          )
        }
      >
        {isEmpty ? (
          <>
            <NoticeBanners />
            <EmptyState message={t("wordbooks.empty")}>
              {newButton}
              {importButton}
            </EmptyState>
          </>
        ) : (
          <WordbookList wordbooks={wordbooks} />
        )}
      </Screen>
      {isNaming && <WordbookNameDialog onSubmit={submitName} onClose={() => setIsNaming(false)} />}
    </>
  );
}
