import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";

export function SignInButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button label={t("account.signIn.title")} onPress={() => router.navigate("/sign-in")} />;
}
