import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { useScrollToFocusedInput } from "@/src/lib/hooks/use-scroll-to-focused-input";
import { LARGE_RADIUS, SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { StorageBanner } from "./storage-banner";
import { ScreenToast } from "./toast";

type Props = PropsWithChildren<
  ScreenHeaderProps & {
    /** When false, the children fill the body without margins and bring their own list. */
    isScrollable?: boolean;
    /** When it changes, the body scrolls back to the top. */
    contentKey?: string | number;
    /** Docked below the body, above the keyboard and the home indicator. */
    footer?: ReactNode;
    /** Draws the footer as a surface-colored panel. */
    hasFooterPanel?: boolean;
    pullToRefresh?: { isRefreshing: boolean; onRefresh: () => void };
  }
>;

/** The frame of every screen: safe areas, header with help, body and footer. */
export function Screen({
  isScrollable = true,
  contentKey,
  footer,
  hasFooterPanel,
  pullToRefresh,
  children,
  ...headerProps
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const focusScrollProps = useScrollToFocusedInput();
  const bottomInset = headerProps.navigation === "tab" || keyboardHeight > 0 ? 0 : insets.bottom;
  // Without a footer, scrolling content passes behind the home indicator.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: keyboardHeight,
        },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <StorageBanner />
      {isScrollable ? (
        <ScrollView
          key={contentKey}
          {...focusScrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: SCREEN_MARGIN + scrollInset },
          ]}
          refreshControl={
            pullToRefresh && (
              <RefreshControl
                refreshing={pullToRefresh.isRefreshing}
                onRefresh={pullToRefresh.onRefresh}
                tintColor={palette.textSecondary}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <ScreenToast bottomInset={scrollInset} />
      <View
        style={[
          { paddingBottom: bottomInset - scrollInset },
          hasFooterPanel && [styles.footerPanel, { backgroundColor: palette.surface }],
        ]}
      >
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

/** The margins of a screen's body, for the `contentContainerStyle` of a virtualized list. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 4,
  paddingBottom: SCREEN_MARGIN,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: 12 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 10, gap: 8 },
  footerPanel: {
    paddingTop: 8,
    borderTopLeftRadius: LARGE_RADIUS,
    borderTopRightRadius: LARGE_RADIUS,
  },
});
