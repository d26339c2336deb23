import { useEffect, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

type Props = PropsWithChildren<{ contentKey: string }>;

/**
 * Ignores touches briefly after `contentKey` changes. Otherwise the second half of a double tap
 * would press whichever control has just appeared under the finger.
 */
export function DoubleTapGuard({ contentKey, children }: Props) {
  const [enabledKey, setEnabledKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return <View style={[styles.fill, enabledKey !== contentKey && styles.blocked]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blocked: { pointerEvents: "box-only" },
});
