import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { IconTile } from "@/src/lib/components/icon-tile";
import { TransferStatus } from "./transfer-status";
import type { TransferDirection, TransferState } from "./use-transfer";

type Props = {
  direction: TransferDirection;
  /** The wordbooks at the source of the transfer. */
  wordbooks: { entryCount: number }[];
  detail?: string;
  description: string;
  isPrimary: boolean;
  isDisabled?: boolean;
  /** The latest transfer in either direction. */
  transfer?: TransferState;
  onStart: (direction: TransferDirection) => Promise<void>;
};

export function TransferCard({
  direction,
  wordbooks,
  detail,
  description,
  isPrimary,
  isDisabled,
  transfer,
  onStart,
}: Props) {
  const { t } = useTranslation();
  const isCurrent = transfer?.direction === direction;
  const isRunning = transfer?.status === "running";
  const contents = [
    t("sharing.wordbookCount", { count: wordbooks.length }),
    t("common.wordCount", { count: sumBy(wordbooks, ({ entryCount }) => entryCount) }),
  ].join(" · ");

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={direction === "backUp" ? "cellphone" : "cloud-outline"} size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="label">
            {t(`sharing.transfer.${direction}.heading`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail ? `${contents}\n${detail}` : contents}
          </AppText>
        </View>
      </View>
      {isCurrent ? (
        <TransferStatus transfer={transfer} />
      ) : (
        <AppText variant="detail">{description}</AppText>
      )}
      <Button
        variant={isPrimary ? "primary" : "tonal"}
        icon={direction === "backUp" ? "cloud-upload-outline" : "cloud-download-outline"}
        label={t(`sharing.transfer.${direction}.${isCurrent && isRunning ? "running" : "action"}`)}
        isDisabled={isDisabled || (isRunning && !isCurrent)}
        onPress={() => onStart(direction)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
