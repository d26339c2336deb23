import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useConfirmation } from "@/src/lib/contexts/confirmation-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectHasFailedWrites, selectHasUnreadableData } from "@/src/lib/store/storage-slice";
import { archiveUnreadableData, retryFailedWrites } from "@/src/lib/store/storage-thunks";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { Banner } from "./banner";

/** Reports unreadable stored data and failed writes, on whichever screen is open. */
export function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const hasFailedWrites = useAppSelector(selectHasFailedWrites);

  async function reviewUnreadableData() {
    const isConfirmed = await requestConfirmation({
      title: t("common.storage.unreadable"),
      message: t("common.storage.unreadableDetails"),
      confirmLabel: t("common.storage.setAside"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await dispatch(archiveUnreadableData());
  }

  if (!hasUnreadableData && !hasFailedWrites) return null;

  return (
    <View style={styles.container}>
      {hasUnreadableData ? (
        <Banner
          tone="warning"
          message={t("common.storage.unreadable")}
          action={{ label: t("common.storage.details"), onPress: reviewUnreadableData }}
        />
      ) : (
        <Banner
          tone="error"
          message={t("common.storage.writeFailed")}
          action={{ label: t("common.retry"), onPress: () => dispatch(retryFailedWrites()) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
