import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { useIsShortWindow } from "@/src/lib/hooks/use-is-short-window";
import { TONE_COLORS, type Tone } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { CardRingIllustration } from "./card-ring-illustration";
import { Icon, type IconName } from "./icon";

/** Japanese messages break their lines at phrases, which large text would wrap a second time. */
const PHRASE_BREAK_PATTERN = /([\u3000-\u9fff])\n(?=[^\n])/g;

type Props = PropsWithChildren<{
  message: string;
  title?: string;
  /** Replaces the app's mark with a smaller picture. */
  icon?: IconName;
  tone?: Exclude<Tone, "neutral">;
}>;

/** A picture, a sentence and, as children, the buttons of the next action. */
export function EmptyState({ message, title, icon, tone = "primary", children }: Props) {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const isCompact = hasLargeText || isShortWindow;
  const size = (icon ? 112 : 200) * (isCompact ? 0.6 : 1);

  return (
    <View style={[styles.container, hasLargeText && styles.fullWidth]}>
      <View
        style={[styles.circle, { width: size, height: size, backgroundColor: palette[background] }]}
      >
        {icon ? (
          <Icon name={icon} size={size * 0.46} color={foreground} />
        ) : (
          <CardRingIllustration width={size * 0.78} />
        )}
      </View>
      <View style={styles.text}>
        {!!title && (
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} isCentered>
            {title}
          </AppText>
        )}
        <AppText
          variant={title ? "body" : "lead"}
          color={title ? "textSecondary" : "text"}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {hasLargeText ? message.replace(PHRASE_BREAK_PATTERN, "$1") : message}
        </AppText>
      </View>
      {!!children && (
        <View style={[styles.actions, hasLargeText && styles.stretched]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 16 },
  fullWidth: { padding: 12 },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: 100 },
  text: { width: "100%", maxWidth: 320, gap: 6 },
  actions: { minWidth: 200, maxWidth: "100%", gap: 8 },
  stretched: { alignSelf: "stretch" },
});
