import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import type { IconName } from "@/src/lib/components/icon";
import { IconTile } from "@/src/lib/components/icon-tile";
import type { Tone } from "@/src/lib/theme/palette";

type Props = { icon: IconName; tone?: Tone; title: string; message: string };

/** Introduces a form in little height, so that its fields stay above the keyboard. */
export function FormHeading({ icon, tone, title, message }: Props) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="lead" weight="bold" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 8 },
  text: { flex: 1 },
});
