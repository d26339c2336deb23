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
import { useSheetStackEntry } from "@/src/lib/contexts/sheet-stack-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useToastLayer } from "@/src/lib/contexts/toast-context";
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
  // Each opening mounts its own sheet, because one that is closing cannot be presented again.
  const [opening, setOpening] = useState({ count: 0, isOpen: false });
  const [dismissedCount, setDismissedCount] = useState(0);
  const { count } = opening;
  if (props.isOpen !== opening.isOpen) {
    setOpening({ count: props.isOpen ? count + 1 : count, isOpen: props.isOpen });
  }

  const markDismissed = () => setDismissedCount((previous) => Math.max(previous, count));

  return (
    count > dismissedCount && <MountedSheet key={count} {...props} onDismissed={markDismissed} />
  );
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
  useToastLayer("sheet", isOpen);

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
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: palette.surface }]}
      >
        <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.5}>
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

/** VoiceOver ignores the siblings of a modal view, which here include the screen behind. */
function ModalContainer({ children }: PropsWithChildren) {
  const { isCovered } = useSheetStackEntry();

  return (
    <View
      aria-modal
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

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
  container: { pointerEvents: "box-none" },
  sheet: { borderTopLeftRadius: LARGE_RADIUS, borderTopRightRadius: LARGE_RADIUS },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 12 },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2 },
  header: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginVertical: -8, marginRight: -10 },
});
