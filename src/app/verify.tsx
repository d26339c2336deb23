import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkVerification } from "@/src/lib/components/account/link-verification";
import { Screen } from "@/src/lib/components/screen";

export default function VerifyRoute() {
  const { t } = useTranslation();
  const { code = "" } = useLocalSearchParams<{ code?: string }>();

  return (
    <Screen title={t("account.link.title")} helpKey="account.help.verify" navigation="close">
      <LinkVerification key={String(code)} code={String(code)} />
    </Screen>
  );
}
