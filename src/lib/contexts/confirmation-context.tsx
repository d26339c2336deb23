import { createContext, useCallback, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import { useRequiredContext } from "./use-required-context";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | undefined>(undefined);

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          title={pending.title}
          message={pending.message}
          onClose={() => closeDialog(false)}
          buttons={
            <>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? "danger" : "primary"}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={pending.cancelLabel ?? t("common.cancel")}
                variant="plain"
                onPress={() => closeDialog(false)}
              />
            </>
          }
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns the function that shows a confirmation dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "ConfirmationContext");
}
