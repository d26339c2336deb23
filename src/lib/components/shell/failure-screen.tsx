import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { Button } from "../button";
import { EmptyState } from "../empty-state";

type Props = {
  reason: "crashed" | "readFailed" | "unsupportedFormat";
  onRetry: () => unknown;
};

/** Replaces the whole app, so it uses neither navigation nor sheets. */
export function FailureScreen({ reason, onRetry }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t(`common.failure.${reason}.title`)}
        message={t(`common.failure.${reason}.message`)}
      >
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 56 },
});
