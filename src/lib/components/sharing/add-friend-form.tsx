import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { TextField } from "@/src/lib/components/text-field";
import { RADIUS } from "@/src/lib/theme/metrics";
import { useAddFriendForm } from "./use-add-friend-form";

type Props = { invitedCode?: string };

export function AddFriendForm({ invitedCode }: Props) {
  const { t } = useTranslation();
  const { form, fieldProps, submitCode } = useAddFriendForm(invitedCode ?? "", Keyboard.dismiss);
  const isPrefilled = !!invitedCode && fieldProps.value === invitedCode;

  return (
    <>
      <TextField
        {...fieldProps}
        hint={isPrefilled ? t("sharing.friends.invitedHint") : fieldProps.hint}
        trailing={
          <Button
            isCompact
            variant={fieldProps.value ? "primary" : "tonal"}
            icon="account-plus-outline"
            label={t("sharing.friends.add")}
            isBusy={form.isSubmitting}
            onPress={submitCode}
            style={styles.button}
          />
        }
      />
      {!!form.formError && <Banner tone="error" message={form.formError} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: 4, borderRadius: RADIUS - 4 },
});
