import { sumBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { AVATAR_COLORS } from "@/src/lib/theme/palette";
import { AppText } from "./app-text";

type Props = {
  /** Selects the color, so that a user looks the same on every screen. */
  userId: string;
  displayName: string;
  size?: number;
};

export function Avatar({ userId, displayName, size = 36 }: Props) {
  const colorIndex = sumBy([...userId], (character) => character.charCodeAt(0));
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];
  const [initial = "?"] = displayName;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size, backgroundColor }]}
    >
      <AppText
        weight="semibold"
        color="onBrand"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
});
