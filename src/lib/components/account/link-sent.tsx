import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { PasteLinkButton } from "./paste-link-button";
import { LINK_LIFETIME_MINUTES, useSendLink } from "./use-send-link";

type Props = {
  email: string;
  isForPassword?: boolean;
  onOpenLink: (code: string) => void;
  onChangeAddress: () => void;
};

export function LinkSent({ email, isForPassword, onOpenLink, onChangeAddress }: Props) {
  const { t } = useTranslation();
  const sendLink = useSendLink();

  return (
    <EmptyState
      icon="email-fast-outline"
      title={t("account.link.sentTitle")}
      message={t(isForPassword ? "account.link.sentForPassword" : "account.link.sent", {
        email: email.trim(),
        minutes: LINK_LIFETIME_MINUTES,
      })}
    >
      <PasteLinkButton onOpenLink={onOpenLink} />
      <Button
        variant="surface"
        icon="refresh"
        label={t("account.link.sendAgain")}
        onPress={() => sendLink(email.trim())}
      />
      <Button variant="plain" label={t("account.link.changeAddress")} onPress={onChangeAddress} />
    </EmptyState>
  );
}
