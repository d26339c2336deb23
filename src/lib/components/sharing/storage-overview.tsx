import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { WordbookSummary } from "@/protocol/wordbooks";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { NoticeBanners } from "@/src/lib/components/wordbooks/notice-banners";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { useCloudWordbooksQuery } from "@/src/lib/sync/cloud-api";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import { isOwnWordbook, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { QueryPlaceholder } from "./query-placeholder";
import { DeviceWordbookRow, RemoteWordbookRow } from "./storage-rows";
import { SyncCard } from "./sync-card";

/** Sorts by name, so that a row keeps its position when its wordbook is downloaded. */
function createCloudRows(wordbooks: Wordbook[], summaries: WordbookSummary[]) {
  const cloudIds = new Set(wordbooks.map(({ cloud }) => cloud?.cloudId));
  return [
    ...wordbooks.map((wordbook) => ({
      name: wordbook.name,
      isOwn: isOwnWordbook(wordbook),
      element: <DeviceWordbookRow key={wordbook.id} wordbook={wordbook} />,
    })),
    ...summaries
      .filter(({ id }) => !cloudIds.has(id))
      .map((summary) => ({
        name: summary.name,
        isOwn: summary.role === "owner",
        element: <RemoteWordbookRow key={summary.id} summary={summary} />,
      })),
  ].sort((first, second) => first.name.localeCompare(second.name));
}

export function StorageOverview() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const query = useCloudWordbooksQuery();
  const wordbooks = useAppSelector(selectWordbooks);
  const [cloudWordbooks, localWordbooks] = partition(wordbooks, ({ cloud }) => !!cloud);
  const cloudRows = createCloudRows(cloudWordbooks, query.currentData ?? []);
  const [ownRows, sharedRows] = partition(cloudRows, ({ isOwn }) => isOwn);
  const isEmpty = cloudRows.length === 0 && localWordbooks.length === 0;
  const showShareCode = () => router.navigate("/friends");

  useEffect(() => void dispatch(syncAllWordbooks()), [dispatch]);

  return (
    <>
      <SyncCard hasListError={query.isError} />
      <NoticeBanners />
      {ownRows.length > 0 && (
        <Section title={t("sharing.storage.mine")}>
          <ListCard>{ownRows.map(({ element }) => element)}</ListCard>
        </Section>
      )}
      {(sharedRows.length > 0 || (query.currentData && !isEmpty)) && (
        <Section title={t("sharing.storage.sharedWithMe")}>
          <ListCard>
            {sharedRows.map(({ element }) => element)}
            {sharedRows.length === 0 && (
              <ListRow
                hasChevron
                title={t("sharing.storage.nothingShared")}
                subtitle={t("sharing.storage.nothingSharedHint")}
                leading={<IconTile icon="account-multiple-outline" tone="neutral" />}
                onPress={showShareCode}
              />
            )}
          </ListCard>
        </Section>
      )}
      {localWordbooks.length > 0 && (
        <Section title={t("sharing.storage.local")} footnote={t("sharing.storage.localHint")}>
          <ListCard>
            {localWordbooks.map((wordbook) => (
              <DeviceWordbookRow key={wordbook.id} wordbook={wordbook} />
            ))}
          </ListCard>
        </Section>
      )}
      {!query.currentData && cloudRows.length === 0 && <QueryPlaceholder query={query} />}
      {query.currentData && isEmpty && (
        <EmptyState
          icon="cloud-outline"
          title={t("sharing.storage.emptyTitle")}
          message={t("sharing.storage.empty")}
        >
          <Button
            label={t("wordbooks.detail.goToList")}
            onPress={() => router.dismissTo("/wordbooks")}
          />
          <Button variant="surface" label={t("sharing.storage.showCode")} onPress={showShareCode} />
        </EmptyState>
      )}
    </>
  );
}
