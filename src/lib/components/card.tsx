import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { RADIUS } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";

type Props = ViewProps & { background?: ColorName };

export function Card({ background = "surface", style, ...viewProps }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette[background] }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: RADIUS },
});
