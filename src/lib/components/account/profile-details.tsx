import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Profile } from "@/protocol/accounts";
import { Avatar } from "@/src/lib/components/avatar";
import { Banner } from "@/src/lib/components/banner";
import { IconButton } from "@/src/lib/components/icon-button";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useSignOut } from "@/src/lib/hooks/use-sign-out";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { deleteAccount, refreshProfile, rotateShareCode } from "@/src/lib/sync/account";
import { DisplayNameDialog } from "./display-name-dialog";
import { PasswordDialog } from "./password-dialog";
import { RequestDialog } from "./request-dialog";
import { ShareCodeCard } from "./share-code-card";
import { useSendLink } from "./use-send-link";

type Props = { profile: Profile };

export function ProfileDetails({ profile }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const goBack = useGoBack();
  const confirmSignOut = useSignOut();
  const sendLink = useSendLink();
  const [dialog, setDialog] = useState<"name" | "password" | "shareCode" | "deletion">();
  const closeDialog = () => setDialog(undefined);
  const { userId, displayName, email, hasPassword } = profile;

  useEffect(() => void dispatch(refreshProfile()), [dispatch]);

  async function signOutAndClose() {
    if (await confirmSignOut()) goBack();
  }

  function handleDeletion() {
    showToast(t("account.profile.deleted"));
    goBack();
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={displayName}
          subtitle={email}
          subtitleLineCount={4}
          leading={<Avatar userId={userId} displayName={displayName} size={52} />}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t("account.profile.editName")}
              color="primary"
              onPress={() => setDialog("name")}
            />
          }
        />
      </ListCard>
      {!profile.isEmailConfirmed && (
        <Banner
          tone="warning"
          icon="email-alert-outline"
          message={t("account.profile.unconfirmed")}
          action={{ label: t("account.profile.sendConfirmation"), onPress: () => sendLink(email) }}
        />
      )}
      <ShareCodeCard shareCode={profile.shareCode} />
      <Section title={t("account.profile.account")}>
        <ListCard>
          <ListRow
            title={t("account.shareCode.change")}
            leading={<IconTile icon="autorenew" size={36} />}
            onPress={() => setDialog("shareCode")}
          />
          <ListRow
            title={t(hasPassword ? "account.password.change" : "account.password.set")}
            leading={<IconTile icon="key-outline" size={36} />}
            onPress={() => setDialog("password")}
          />
          <ListRow
            title={t("home.menu.signOut")}
            leading={<IconTile icon="logout" size={36} />}
            onPress={signOutAndClose}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          title={t("account.profile.delete")}
          titleColor="error"
          leading={<IconTile icon="trash-can-outline" tone="error" size={36} />}
          onPress={() => setDialog("deletion")}
        />
      </ListCard>
      {dialog === "name" && <DisplayNameDialog currentName={displayName} onClose={closeDialog} />}
      {dialog === "password" && (
        <PasswordDialog email={email} asksCurrentPassword={hasPassword} onClose={closeDialog} />
      )}
      {dialog === "shareCode" && (
        <RequestDialog
          title={t("account.shareCode.changeTitle")}
          message={t("account.shareCode.changeMessage")}
          confirmLabel={t("account.shareCode.change")}
          sendRequest={() => dispatch(rotateShareCode())}
          onSuccess={() => showToast(t("account.shareCode.changed"))}
          onClose={closeDialog}
        />
      )}
      {dialog === "deletion" && (
        <RequestDialog
          isDestructive
          title={t("account.profile.deleteTitle")}
          message={t("account.profile.deleteMessage")}
          confirmLabel={t("account.profile.delete")}
          sendRequest={() => dispatch(deleteAccount())}
          onSuccess={handleDeletion}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
