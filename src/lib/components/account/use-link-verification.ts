import { useEffect, useEffectEvent, useState } from "react";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { RequestError } from "@/src/lib/sync/api-client";
import { inspectMagicLink, verifyMagicLink, type MagicLinkDetails } from "@/src/lib/sync/sign-in";

export type VerificationResult = { isNewAccount: boolean; wasAccountReset: boolean };

type VerificationStep =
  | { type: "loading" | "expired" }
  | { type: "failed"; error: RequestError }
  | { type: "accountSwitch" | "password"; link: MagicLinkDetails }
  | { type: "done"; result: VerificationResult };

function getFailureStep(error: RequestError): VerificationStep {
  const isUnusable = error.code === "invalid_magic_code" || error.code === "invalid_request";
  return isUnusable ? { type: "expired" } : { type: "failed", error };
}

/** Signs in with `code`, stopping at each step that needs the user's answer. */
export function useLinkVerification(code: string) {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<VerificationStep>({ type: "loading" });

  /** Other failures stay with the caller, since the code is still usable after them. */
  async function verifyLink(password?: string) {
    const result = await dispatch(verifyMagicLink({ code, password }));
    if (result.data) setStep({ type: "done", result: result.data });
    if (result.error?.code === "invalid_magic_code") setStep({ type: "expired" });
    return result;
  }

  async function acceptLink(link: MagicLinkDetails) {
    if (link.needsPassword) return setStep({ type: "password", link });
    const { error } = await verifyLink();
    if (error) setStep(getFailureStep(error));
  }

  function inspectLink() {
    return dispatch(inspectMagicLink(code)).then(({ data: link, error }) => {
      if (error) return setStep(getFailureStep(error));
      return link.isAccountSwitch ? setStep({ type: "accountSwitch", link }) : acceptLink(link);
    });
  }

  const startVerification = useEffectEvent(inspectLink);
  useEffect(() => void startVerification(), []);

  return { step, inspectLink, acceptLink, verifyLink };
}
