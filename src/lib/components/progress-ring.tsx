import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "@/src/lib/contexts/theme-context";

type Props = PropsWithChildren<{
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: string;
  strokeWidth?: number;
}>;

export function ProgressRing({ fraction, size, color, strokeWidth = 4, children }: Props) {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette.track} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  // The rotation starts the arc at the top.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
