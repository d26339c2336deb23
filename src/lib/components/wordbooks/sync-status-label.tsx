import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import type { ColorName } from "@/src/lib/theme/palette";
import type { SyncStatus } from "@/src/lib/wordbooks/wordbook";

const STATUS_STYLES: Record<SyncStatus, { icon: IconName; color: ColorName }> = {
  local: { icon: "cellphone", color: "textSecondary" },
  synced: { icon: "cloud-check-outline", color: "success" },
  pending: { icon: "cloud-upload-outline", color: "textSecondary" },
  conflict: { icon: "alert-outline", color: "warning" },
  error: { icon: "cloud-alert-outline", color: "error" },
};

type Props = {
  status: SyncStatus;
  /** Replaces the status's standard wording. */
  label?: string;
};

export function SyncStatusLabel({ status, label }: Props) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[status];

  return (
    <View style={styles.container}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="caption"
        color={status === "synced" ? "textSecondary" : color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label ?? t(`wordbooks.syncStatus.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", gap: 4, flexShrink: 1 },
  label: { flexShrink: 1 },
});
