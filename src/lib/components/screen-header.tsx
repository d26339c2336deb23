import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import type { HelpKey } from "@/src/lib/i18n/help";
import { AppText } from "./app-text";
import { HelpButton } from "./help-button";
import { IconButton } from "./icon-button";

const NAVIGATION_ICONS = { back: "arrow-left", close: "close", down: "chevron-down" } as const;

export type ScreenHeaderProps = {
  title: string;
  helpKey: HelpKey;
  /** "tab" and "none" have no leading button; "tab" also leaves the bottom inset to the tab bar. */
  navigation?: keyof typeof NAVIGATION_ICONS | "tab" | "none";
  /** Replaces the visible title, which still names the help sheet. */
  titleContent?: ReactNode;
  /** Icon buttons before the "?". */
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  helpKey,
  navigation = "back",
  titleContent,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isRoot = navigation === "tab" || navigation === "none";

  return (
    <View style={styles.header}>
      {!isRoot && (
        <IconButton
          icon={NAVIGATION_ICONS[navigation]}
          label={t(navigation === "back" ? "common.back" : "common.close")}
          onPress={goBack}
        />
      )}
      <View style={[styles.title, isRoot && styles.rootTitle]}>
        {titleContent ?? (
          <AppText
            role="heading"
            variant={isRoot ? "title" : "heading"}
            numberOfLines={1}
            // The end tells similar titles apart, such as the groups of one level.
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
      <HelpButton helpKey={helpKey} screenTitle={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: 4 },
  rootTitle: { paddingLeft: 14 },
});
