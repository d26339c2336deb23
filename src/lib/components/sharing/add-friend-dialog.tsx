import { useTranslation } from "react-i18next";
import { FormDialog } from "@/src/lib/components/account/form-dialog";
import { TextField } from "@/src/lib/components/text-field";
import { useAddFriendForm } from "./use-add-friend-form";

type Props = { onClose: () => void };

export function AddFriendDialog({ onClose }: Props) {
  const { t } = useTranslation();
  const { form, fieldProps, submitCode } = useAddFriendForm("", onClose);

  return (
    <FormDialog
      title={t("sharing.friends.addTitle")}
      submitLabel={t("sharing.friends.add")}
      form={form}
      onSubmit={submitCode}
      onClose={onClose}
    >
      <TextField autoFocus submitBehavior="submit" {...fieldProps} />
    </FormDialog>
  );
}
