import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { getHelpTips, type HelpKey } from "@/src/lib/i18n/help";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Sheet } from "./sheet";

type Props = {
  helpKey: HelpKey;
  screenTitle: string;
};

export function HelpButton({ helpKey, screenTitle }: Props) {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t("common.helpTitle")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("common.helpTitle")}
        subtitle={screenTitle}
        onClose={() => setIsOpen(false)}
      >
        {getHelpTips(i18n, helpKey).map((tip, index) => (
          <View key={tip.title} style={styles.tip}>
            <View
              aria-hidden
              style={[styles.number, { backgroundColor: palette.primaryContainer }]}
            >
              <AppText variant="tag" color="primary" maxFontSizeMultiplier={1}>
                {index + 1}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="label">{tip.title}</AppText>
              <AppText variant="detail" color="textSecondary">
                {tip.body}
              </AppText>
            </View>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: "row", gap: 12, paddingTop: 4 },
  number: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, gap: 2 },
});
