import { useTranslation } from "react-i18next";
import { useRequestForm } from "@/src/lib/components/account/use-request-form";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { addFriend } from "@/src/lib/sync/friends";

const INVITATION_LINK_PATTERN = /(?:\/invite\/|[?&]code=)(\w+)/;

/** The share code field accepts a pasted invitation too. */
export function useAddFriendForm(initialCode: string, onAdded: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({ shareCode: initialCode });

  function submitCode() {
    const input = form.values.shareCode;
    return form.submitRequest(
      () => dispatch(addFriend(INVITATION_LINK_PATTERN.exec(input)?.[1] ?? input)),
      ({ displayName }) => {
        form.setValue("shareCode", "");
        showToast(t("sharing.friends.added", { name: displayName }));
        onAdded();
      },
    );
  }

  const fieldProps = {
    ...form.getFieldProps("shareCode"),
    label: t("sharing.friends.codeLabel"),
    hint: t("sharing.friends.codeHint"),
    isVerbatim: true,
    autoCapitalize: "characters",
    keyboardType: "ascii-capable",
    enterKeyHint: "done",
    onSubmitEditing: submitCode,
  } as const;

  return { form, fieldProps, submitCode };
}
