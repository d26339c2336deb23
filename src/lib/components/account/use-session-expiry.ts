import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useAppSelector, useAppStore } from "@/src/lib/store/hooks";
import type { RootState } from "@/src/lib/store/root-reducer";
import { dismissSessionExpiry, selectIsSessionExpired } from "@/src/lib/store/session-slice";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";

const ACCOUNT_PATH_PATTERN =
  /^\/(profile|friends|shared-storage|transfer|wordbook\/[^/]+\/(access|history|deleted))$/;
const WORDBOOK_PATH_PATTERN = /^\/wordbook\/([^/]+)$/;

function isSessionRequired(state: RootState, pathname: string): boolean {
  const wordbookId = WORDBOOK_PATH_PATTERN.exec(pathname)?.[1];
  // Signing out hides the wordbooks that others own.
  return wordbookId ? !selectWordbook(state, wordbookId) : ACCOUNT_PATH_PATTERN.test(pathname);
}

/**
 * After a 401, shows a toast and closes the current screen if it needs a session. Other screens
 * stay, so that a background sync does not interrupt a test or an edit.
 */
export function useSessionExpiry(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const store = useAppStore();
  const showToast = useToast();
  const goBack = useGoBack();
  const isExpired = useAppSelector(selectIsSessionExpired);

  const handleExpiry = useEffectEvent(() => {
    store.dispatch(dismissSessionExpiry());
    showToast(t("account.sessionExpired"), {
      label: t("account.signIn.title"),
      onPress: () => router.navigate("/sign-in"),
    });
    if (isSessionRequired(store.getState(), pathname)) goBack();
  });

  useEffect(() => {
    if (isExpired) handleExpiry();
  }, [isExpired]);
}
