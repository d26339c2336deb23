import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { TONE_COLORS, type Tone } from "@/src/lib/theme/palette";
import { Icon, type IconName } from "./icon";

type Props = {
  icon: IconName;
  tone?: Tone;
  size?: number;
};

export function IconTile({ icon, tone = "primary", size = 40 }: Props) {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.28 };

  return (
    <View style={[styles.tile, sizeStyle, { backgroundColor: palette[background] }]}>
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
