import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import type { Confirmation } from "@/src/lib/contexts/confirmation-context";
import type { RequestResult } from "@/src/lib/sync/api-client";
import { useRequestForm } from "./use-request-form";

type Props<Data> = Omit<Confirmation, "cancelLabel"> & {
  sendRequest: () => Promise<RequestResult<Data>>;
  onSuccess: (data: Data) => void;
  onClose: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
};

/** Confirms a request, and stays open to show its progress or failure. */
export function RequestDialog<Data>({
  confirmLabel,
  isDestructive,
  sendRequest,
  onSuccess,
  ...dialogProps
}: Props<Data>) {
  const { t } = useTranslation();
  const { formError, submitRequest } = useRequestForm({});

  function handleSuccess(data: Data) {
    dialogProps.onClose();
    onSuccess(data);
  }

  return (
    <Dialog
      {...dialogProps}
      error={formError}
      buttons={
        <>
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => submitRequest(sendRequest, handleSuccess)}
          />
          <Button variant="plain" label={t("common.cancel")} onPress={dialogProps.onClose} />
        </>
      }
    />
  );
}
