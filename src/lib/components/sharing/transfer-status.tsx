import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import type { TransferSummary } from "@/src/lib/sync/transfer";
import { TONE_COLORS } from "@/src/lib/theme/palette";
import type { TransferDirection, TransferState } from "./use-transfer";

const TOTAL_NAMES = ["wordbookCount", "entryCount", "testRecordCount"] as const;

type Props = { transfer: TransferState };

export function TransferStatus({ transfer }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useRequestErrorMessage();

  if (transfer.status === "failed") {
    return <Banner tone="error" message={getErrorMessage(transfer.error)} />;
  }
  if (transfer.status === "done") return <SummaryCard {...transfer} />;

  const { direction, progress } = transfer;
  const label = t(`sharing.transfer.${direction}.running`);

  return (
    <Card background="background">
      <View style={styles.line}>
        <AppText
          variant="detail"
          weight="semibold"
          maxFontSizeMultiplier={1.5}
          numberOfLines={2}
          style={styles.fill}
        >
          {progress ? (progress.wordbookName ?? t("sharing.transfer.studyProgress")) : label}
        </AppText>
        {progress && (
          <AppText variant="caption" color="textSecondary">
            {`${progress.completedCount} / ${progress.totalCount}`}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={label}
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
    </Card>
  );
}

type SummaryProps = { direction: TransferDirection; summary: TransferSummary };

function SummaryCard({ direction, summary }: SummaryProps) {
  const { t, i18n } = useTranslation();
  const isComplete = summary.failedNames.length === 0;
  const { foreground, background } = TONE_COLORS[isComplete ? "success" : "warning"];
  const notes = [
    ...summary.failedNames.map((name) => t("sharing.transfer.failed", { name })),
    ...summary.renamedNames.map((name) => t("sharing.transfer.renamed", { name })),
  ];

  return (
    <Card role="alert" background={background}>
      <View style={styles.line}>
        <Icon name={isComplete ? "check-circle" : "alert-outline"} size={22} color={foreground} />
        <AppText variant="label" color={foreground} style={styles.fill}>
          {t(`sharing.transfer.${direction}.${isComplete ? "done" : "incomplete"}`)}
        </AppText>
      </View>
      <View style={styles.totals}>
        {TOTAL_NAMES.map((name) => {
          const total = summary[name].toLocaleString(i18n.language);
          const label = t(`sharing.transfer.totals.${name}`);
          return (
            <View key={name} accessible aria-label={`${label}: ${total}`} style={styles.total}>
              <AppText variant="title">{total}</AppText>
              <AppText variant="caption" color={foreground}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
      {notes.map((note, index) => (
        <AppText key={index} variant="caption">
          {note}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  totals: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  total: { flexGrow: 1, minWidth: "30%", alignItems: "center" },
});
