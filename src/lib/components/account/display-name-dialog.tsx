import { useTranslation } from "react-i18next";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { updateDisplayName } from "@/src/lib/sync/account";
import { DisplayNameField } from "./account-fields";
import { FormDialog } from "./form-dialog";
import { useRequestForm } from "./use-request-form";

type Props = { currentName: string; onClose: () => void };

export function DisplayNameDialog({ currentName, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({ displayName: currentName });

  function saveName() {
    return form.submitRequest(
      () => dispatch(updateDisplayName(form.values.displayName)),
      () => {
        onClose();
        showToast(t("account.profile.nameSaved"));
      },
    );
  }

  return (
    <FormDialog
      title={t("account.profile.editName")}
      submitLabel={t("common.save")}
      form={form}
      onSubmit={saveName}
      onClose={onClose}
    >
      <DisplayNameField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
        {...form.getFieldProps("displayName")}
      />
    </FormDialog>
  );
}
