import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useIsKeyboardVisible } from "@/src/lib/hooks/use-is-keyboard-visible";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { Touchable } from "../touchable";

export const TABS = [
  { name: "index", icon: "home-variant-outline", selectedIcon: "home-variant" },
  { name: "dictionary", icon: "book-search-outline", selectedIcon: "book-search" },
  { name: "wordbooks", icon: "cards-outline", selectedIcon: "cards" },
  { name: "progress", icon: "chart-box-outline", selectedIcon: "chart-box" },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={26} color={color} />
            <AppText
              variant="tag"
              weight={isSelected ? "semibold" : "regular"}
              color={color}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
            >
              {t(`common.tabs.${tab.name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingTop: 8, paddingBottom: 6 },
});
