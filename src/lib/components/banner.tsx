import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { MIN_TOUCH_SIZE, RADIUS } from "@/src/lib/theme/metrics";
import { TONE_COLORS, type Tone } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Touchable } from "./touchable";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  primary: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

type Props = {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({ message, tone, icon = TONE_ICONS[tone], action, onDismiss }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = palette[tone === "neutral" ? "track" : background];
  useAnnouncement(tone === "error" ? message : undefined);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <AppText
          maxFontSizeMultiplier={1.5}
          variant="detail"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText maxFontSizeMultiplier={1.5} variant="detail" weight="bold" color={foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t("common.dismiss")}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  message: { flexShrink: 1, paddingVertical: 11 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  dismissButton: { marginHorizontal: -10 },
});
