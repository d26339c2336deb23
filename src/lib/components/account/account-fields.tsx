import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MIN_PASSWORD_LENGTH } from "@/protocol/limits";
import type { AppTextInputProps } from "@/src/lib/components/app-text-input";
import { IconButton } from "@/src/lib/components/icon-button";
import { TextField } from "@/src/lib/components/text-field";

type Props = AppTextInputProps & { label?: string; error?: string };

/** Password managers pair a password with the "username" field. */
export function EmailField(props: Props) {
  const { t } = useTranslation();

  return (
    <TextField
      isVerbatim
      label={t("account.field.email")}
      inputMode="email"
      autoComplete="username"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      isVerbatim
      label={t("account.field.password")}
      hint={isNew ? t("account.field.passwordHint", { length: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      secureTextEntry={!isVisible}
      enterKeyHint="go"
      submitBehavior="submit"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "account.field.hidePassword" : "account.field.showPassword")}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField(props: Props) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t("account.field.displayName")}
      hint={t("account.field.displayNameHint")}
      autoCapitalize="words"
      autoComplete="nickname"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
