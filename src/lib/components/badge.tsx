import { StyleSheet, View } from "react-native";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import { TONE_COLORS, type Tone } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconName;
};

export function Badge({ label, tone = "neutral", icon }: Props) {
  const colorStyles = useColorStyles();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, colorStyles.background[background]]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
