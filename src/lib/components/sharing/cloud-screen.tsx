import type { ReactNode } from "react";
import type { Profile } from "@/protocol/accounts";
import { EmptyState } from "@/src/lib/components/empty-state";
import type { IconName } from "@/src/lib/components/icon";
import { Screen } from "@/src/lib/components/screen";
import { usePullToRefresh } from "@/src/lib/components/wordbooks/use-pull-to-refresh";
import type { HelpKey } from "@/src/lib/i18n/help";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { refreshProfile } from "@/src/lib/sync/account";
import { invalidateQueries } from "@/src/lib/sync/cloud-api";
import { syncAllWordbooks } from "@/src/lib/sync/sync-all";
import { OfflineBanner } from "./offline-banner";
import { SignInButton } from "./sign-in-button";

type Props = {
  title: string;
  helpKey: HelpKey;
  signedOut: { icon: IconName; title?: string; message: string };
  /** Mounted only while signed in, and again for another account. */
  children: (profile: Profile) => ReactNode;
};

/** The frame of a screen that needs an account: signed-out state, offline banner and refresh. */
export function CloudScreen({ signedOut, children, ...headerProps }: Props) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const pullToRefresh = usePullToRefresh(() => {
    dispatch(invalidateQueries(["friends", "backup"]));
    return Promise.all([dispatch(refreshProfile()), dispatch(syncAllWordbooks())]);
  });

  return (
    <Screen
      {...headerProps}
      contentKey={profile?.userId}
      pullToRefresh={profile && pullToRefresh}
      footer={!profile && <SignInButton />}
    >
      <OfflineBanner />
      {profile ? children(profile) : <EmptyState {...signedOut} />}
    </Screen>
  );
}
