import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useHasLargeText } from "@/src/lib/hooks/use-has-large-text";
import { TONE_COLORS, type Tone } from "@/src/lib/theme/palette";
import { Icon, type IconName } from "./icon";

type Props = {
  icon: IconName;
  tone?: Tone;
  size?: number;
};

/** A decoration beside text. With large text it is omitted, which leaves its width to the text. */
export function IconTile({ icon, tone = "primary", size = 40 }: Props) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.28 };

  if (hasLargeText) return null;

  return (
    <View style={[styles.tile, sizeStyle, { backgroundColor: palette[background] }]}>
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
