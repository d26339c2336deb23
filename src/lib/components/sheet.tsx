import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useAndroidBack } from "@/src/lib/hooks/use-android-back";
import { ANIMATION_DURATION_MS, LARGE_RADIUS, SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

type Props = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Must set `isOpen` to false. */
  onClose: () => void;
}>;

/** A bottom sheet as tall as its content. It renders nothing while it is closed. */
export function Sheet(props: Props) {
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  return isMounted && <MountedSheet {...props} onDismissed={() => setIsMounted(false)} />;
}

function MountedSheet({
  isOpen,
  title,
  subtitle,
  onClose,
  onDismissed,
  children,
}: Props & { onDismissed: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBack(onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    if (isOpen) onClose();
    onDismissed();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={windowHeight - insets.top - 24}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: palette.surface }]}
      >
        <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="detail" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              label={t("common.close")}
              color="textSecondary"
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: LARGE_RADIUS, borderTopRightRadius: LARGE_RADIUS },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 12 },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2 },
  header: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginVertical: -8, marginRight: -10 },
});
