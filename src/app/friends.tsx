import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ShareCodeCard } from "@/src/lib/components/account/share-code-card";
import { AddFriendForm } from "@/src/lib/components/sharing/add-friend-form";
import { CloudScreen } from "@/src/lib/components/sharing/cloud-screen";
import { FriendList } from "@/src/lib/components/sharing/friend-list";

export default function FriendsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ code?: string }>();
  const code = params.code?.toString();

  return (
    <CloudScreen
      title={t("sharing.friends.title")}
      helpKey="sharing.help.friends"
      signedOut={{
        icon: "account-multiple-plus-outline",
        title: t("sharing.friends.signedOutTitle"),
        message: t(code ? "sharing.friends.invited" : "sharing.friends.signedOut"),
      }}
    >
      {({ shareCode }) => (
        <>
          <ShareCodeCard shareCode={shareCode} />
          <AddFriendForm key={code} invitedCode={code} />
          <FriendList />
        </>
      )}
    </CloudScreen>
  );
}
