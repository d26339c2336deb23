import { Stack } from "expo-router";
import { useEffect } from "react";
import { useSessionExpiry } from "@/src/lib/components/account/use-session-expiry";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { startAutoSync } from "@/src/lib/sync/auto-sync";

/** The stack of screens. It mounts once the stored state has loaded, which also starts syncing. */
export function RootNavigator() {
  const dispatch = useAppDispatch();
  const palette = usePalette();

  useEffect(() => dispatch(startAutoSync()), [dispatch]);
  useSessionExpiry();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: palette.background },
        // A back swipe from anywhere on the screen would compete with turning cards.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="player" options={{ animation: "slide_from_bottom" }} />
    </Stack>
  );
}
