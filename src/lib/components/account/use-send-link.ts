import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { MAGIC_CODE_LIFETIME_MS } from "@/protocol/limits";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { sendMagicLink } from "@/src/lib/sync/sign-in";

export const LINK_LIFETIME_MINUTES = MAGIC_CODE_LIFETIME_MS / 60_000;

/** Returns the function that mails a link to a known address and reports the result in a toast. */
export function useSendLink(): (email: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  const isSendingRef = useRef(false);

  return async function sendLink(email) {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const { error } = await dispatch(sendMagicLink(email));
    isSendingRef.current = false;
    showToast(
      error
        ? getErrorMessage(error)
        : t("account.link.sent", { email, minutes: LINK_LIFETIME_MINUTES }),
    );
  };
}
