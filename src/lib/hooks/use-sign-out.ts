import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/src/lib/contexts/confirmation-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectPendingCount } from "@/src/lib/store/wordbook-selectors";
import { signOut } from "@/src/lib/sync/session";

/** Returns the function that asks, then signs out. It resolves to whether the user agreed. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const pendingCount = useAppSelector(selectPendingCount);

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t("home.signOut.title"),
      message:
        pendingCount > 0
          ? t("home.signOut.unsentChanges", { count: pendingCount })
          : t("home.signOut.message"),
      confirmLabel: t("home.menu.signOut"),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await dispatch(signOut());
      showToast(t("home.signOut.done"));
    }
    return isConfirmed;
  };
}
