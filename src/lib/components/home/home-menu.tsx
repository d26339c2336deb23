import { useRouter, type Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "@/src/lib/hooks/use-sign-out";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn, selectProfile } from "@/src/lib/store/session-slice";
import type { IconName } from "../icon";
import { IconButton } from "../icon-button";
import { MenuSheet, type MenuItem } from "../menu-sheet";

export function HomeMenu() {
  const { t } = useTranslation();
  const router = useRouter();
  const confirmSignOut = useSignOut();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const profile = useAppSelector(selectProfile);
  const [isOpen, setIsOpen] = useState(false);

  function createLinkItem(
    href: Href,
    icon: IconName,
    label: string,
    description?: string,
  ): MenuItem {
    return { icon, label, description, onPress: () => router.navigate(href) };
  }

  return (
    <>
      <IconButton icon="menu" label={t("common.menu")} onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        title={t("common.menu")}
        onClose={() => setIsOpen(false)}
        items={[
          isSignedIn &&
            createLinkItem(
              "/profile",
              "account-outline",
              t("home.menu.profile"),
              profile?.displayName,
            ),
          createLinkItem(
            "/friends",
            "account-plus-outline",
            t("home.menu.friends"),
            t("home.menu.friendsHint"),
          ),
          createLinkItem(
            "/transfer",
            "cellphone-arrow-down",
            t("home.menu.transfer"),
            t("home.menu.transferHint"),
          ),
          createLinkItem(
            "/settings",
            "cog-outline",
            t("settings.title"),
            t("home.menu.settingsHint"),
          ),
          isSignedIn
            ? { icon: "logout", label: t("home.menu.signOut"), onPress: confirmSignOut }
            : createLinkItem("/sign-in", "login", t("home.menu.signIn"), t("home.menu.signInHint")),
        ]}
      />
    </>
  );
}
