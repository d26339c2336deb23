import { useTranslation } from "react-i18next";
import { ProfileDetails } from "@/src/lib/components/account/profile-details";
import { CloudScreen } from "@/src/lib/components/sharing/cloud-screen";

export default function ProfileRoute() {
  const { t } = useTranslation();

  return (
    <CloudScreen
      title={t("account.profile.title")}
      helpKey="account.help.profile"
      signedOut={{ icon: "account-outline", message: t("account.profile.signedOut") }}
    >
      {(profile) => <ProfileDetails profile={profile} />}
    </CloudScreen>
  );
}
