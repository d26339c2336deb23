import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { IconTile } from "@/src/lib/components/icon-tile";
import { RowFrame, type RowFrameProps } from "@/src/lib/components/row-frame";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectSyncStatus } from "@/src/lib/store/wordbook-selectors";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { SyncStatusLabel } from "./sync-status-label";

type Props = RowFrameProps & {
  /** Without `id`, it is a cloud wordbook that is not on this device and has no sync status. */
  wordbook: Pick<Wordbook, "name" | "entryCount"> & Partial<Pick<Wordbook, "id" | "cloud">>;
  /** A further line, such as the owner's name. */
  description?: string;
};

export function WordbookRow({ wordbook, description, ...frameProps }: Props) {
  const { t } = useTranslation();
  const { id, name, entryCount, cloud } = wordbook;
  const syncStatus = useAppSelector((state) => id && selectSyncStatus(state, id));

  return (
    <RowFrame {...frameProps}>
      <IconTile icon={cloud || !id ? "account-multiple-outline" : "cards-outline"} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {cloud && <Badge tone="primary" label={t("wordbooks.shared")} />}
          {cloud?.role === "read" && <Badge label={t("wordbooks.role.read")} />}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary">
            {t("common.wordCount", { count: entryCount })}
          </AppText>
          {!!syncStatus && <SyncStatusLabel status={syncStatus} />}
        </View>
        {!!description && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2, paddingVertical: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
  name: { flexShrink: 1 },
});
