import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { OfflineBanner } from "@/src/lib/components/sharing/offline-banner";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import { selectIsOffline, selectSyncError } from "@/src/lib/store/sync-slice";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import { convertEntryToItem } from "@/src/lib/wordbooks/entry-item";
import { isWordbookActionAllowed, type Entry, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { NoticeBanners } from "./notice-banners";
import { WordbookSummary } from "./wordbook-summary";

type Props = {
  wordbook: Wordbook;
  entries: Entry[];
  onShowConflict: (entry: Entry) => void;
  onSearch: () => void;
};

/** Everything above a wordbook's entries: summary, banners and shortcuts. */
export function WordbookOverview({ wordbook, entries, onShowConflict, onSearch }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const addToWordbook = useAddToWordbook();
  const canEdit = isWordbookActionAllowed(wordbook, "edit_entries");
  const conflictingEntry = entries.find((entry) => entry.hasConflict);

  return (
    <View style={styles.overview}>
      <WordbookSummary wordbook={wordbook} />
      {wordbook.cloud && <ConnectionBanner wordbookId={wordbook.id} />}
      {conflictingEntry && (
        <Banner
          tone="warning"
          message={t(`wordbooks.conflict.${canEdit ? "banner" : "readerBanner"}`, {
            count: wordbook.conflictCount,
          })}
          action={{
            label: t(canEdit ? "wordbooks.conflict.resolve" : "wordbooks.conflict.view"),
            onPress: () => onShowConflict(conflictingEntry),
          }}
        />
      )}
      <NoticeBanners wordbookId={wordbook.id} />
      {!!wordbook.recoveryOf && entries.length > 0 && (
        <Banner
          tone="primary"
          message={t("wordbooks.detail.recovery")}
          action={{
            label: t("wordbooks.detail.copyAll"),
            onPress: () => addToWordbook(entries.map(convertEntryToItem)),
          }}
        />
      )}
      {entries.length > 0 && (
        <ButtonRow>
          <Button
            isCompact
            variant="surface"
            icon="cards-outline"
            label={t("wordbooks.detail.study")}
            onPress={() => router.navigate(createSourceLink("/study", "wordbook", wordbook.id))}
          />
          <Button
            isCompact
            variant="surface"
            icon="magnify"
            label={t("wordbooks.detail.search")}
            onPress={onSearch}
          />
        </ButtonRow>
      )}
    </View>
  );
}

/** Says why a cloud wordbook is not syncing, if it is not. */
function ConnectionBanner({ wordbookId }: { wordbookId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);
  const error = useAppSelector((state) => selectSyncError(state, wordbookId));

  if (!isSignedIn) {
    const action = { label: t("wordbooks.signIn"), onPress: () => router.navigate("/sign-in") };
    return <Banner tone="neutral" message={t("wordbooks.detail.signedOut")} action={action} />;
  }
  if (isOffline) return <OfflineBanner />;
  if (!error) return null;
  const action = { label: t("common.retry"), onPress: () => dispatch(syncWordbook(wordbookId)) };
  return <Banner tone="error" message={t("wordbooks.detail.syncFailed")} action={action} />;
}

const styles = StyleSheet.create({
  overview: { gap: 12, paddingBottom: 12 },
});
