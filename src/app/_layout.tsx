import { useFonts } from "expo-font";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { RootNavigator } from "@/src/lib/components/shell/root-navigator";
import { FailureScreen } from "@/src/lib/components/shell/failure-screen";
import { OverlayToast } from "@/src/lib/components/toast";
import { AddToWordbookProvider } from "@/src/lib/contexts/add-to-wordbook-context";
import { ConfirmationProvider } from "@/src/lib/contexts/confirmation-context";
import { PronunciationProvider } from "@/src/lib/contexts/pronunciation-context";
import { SheetStackProvider } from "@/src/lib/contexts/sheet-stack-context";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { ToastProvider } from "@/src/lib/contexts/toast-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { selectStorageStatus } from "@/src/lib/store/storage-slice";
import { DARK_PALETTE } from "@/src/lib/theme/palette";
import { FONT_FILES } from "@/src/lib/theme/typography";

/** Puts the tabs under any screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return <FailureScreen reason="crashed" onRetry={retry} />;
}

export default function RootLayout() {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const storageStatus = useAppSelector(selectStorageStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = storageStatus === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;

  if (storageStatus !== "ready") {
    return (
      <FailureScreen
        reason={storageStatus === "failed" ? "readFailed" : "unsupportedFormat"}
        onRetry={() => dispatch(loadStoredState())}
      />
    );
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <StatusBar style={palette === DARK_PALETTE ? "light" : "dark"} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ToastProvider>
          <ConfirmationProvider>
            <SheetStackProvider>
              <AddToWordbookProvider>
                <PronunciationProvider>
                  <RootNavigator />
                </PronunciationProvider>
              </AddToWordbookProvider>
            </SheetStackProvider>
          </ConfirmationProvider>
          <OverlayToast overlay="sheet" />
        </ToastProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
