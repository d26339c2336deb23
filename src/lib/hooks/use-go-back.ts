import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns the function that closes the screen. A screen opened by a link closes to Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace("/")), [router]);
}
