import { useRef, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "@/src/lib/components/button";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { setPassword } from "@/src/lib/sync/account";
import { PasswordField } from "./account-fields";
import { FormDialog } from "./form-dialog";
import { useRequestForm } from "./use-request-form";
import { useSendLink } from "./use-send-link";

type Props = {
  email: string;
  /** Without it, the current password is requested only after the server has demanded it. */
  asksCurrentPassword?: boolean;
  onClose: () => void;
};

export function PasswordDialog({ email, asksCurrentPassword, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sendLink = useSendLink();
  const form = useRequestForm({ currentPassword: "", password: "" });
  const passwordRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { password, currentPassword } = form.values;
  const currentPasswordProps = form.getFieldProps("currentPassword");
  const hasCurrentField = asksCurrentPassword || !!currentPasswordProps.error || !!currentPassword;

  function savePassword() {
    return form.submitRequest(
      () => dispatch(setPassword({ password, currentPassword: currentPassword || undefined })),
      () => {
        onClose();
        showToast(t("account.password.saved"));
      },
    );
  }

  return (
    <FormDialog
      title={t(asksCurrentPassword ? "account.password.change" : "account.password.set")}
      message={t("account.password.message")}
      submitLabel={t("common.save")}
      form={form}
      onSubmit={savePassword}
      onClose={onClose}
    >
      {hasCurrentField && (
        <PasswordField
          autoFocus
          label={t("account.field.currentPassword")}
          enterKeyHint="next"
          onSubmitEditing={() => passwordRef.current?.focus()}
          {...currentPasswordProps}
        />
      )}
      <PasswordField
        ref={passwordRef}
        isNew
        autoFocus={!asksCurrentPassword}
        label={t("account.field.newPassword")}
        enterKeyHint="done"
        onSubmitEditing={savePassword}
        {...form.getFieldProps("password")}
      />
      {hasCurrentField && (
        <Button
          isCompact
          variant="plain"
          label={t("account.signIn.forgotPassword")}
          onPress={() => sendLink(email).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
