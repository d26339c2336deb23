import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Friend } from "@/protocol/accounts";
import { RequestDialog } from "@/src/lib/components/account/request-dialog";
import { Avatar } from "@/src/lib/components/avatar";
import { IconButton } from "@/src/lib/components/icon-button";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Section } from "@/src/lib/components/section";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { useCloudWordbooksQuery, useFriendsQuery } from "@/src/lib/sync/cloud-api";
import { removeFriend } from "@/src/lib/sync/friends";
import { ChooseWordbookButton } from "./choose-wordbook-button";
import { QueryPlaceholder } from "./query-placeholder";

export function FriendList() {
  const { t } = useTranslation();
  const query = useFriendsQuery();
  const friends = query.currentData;
  if (!friends) return <QueryPlaceholder query={query} />;

  return (
    <Section title={t("sharing.friends.list")}>
      <ListCard>
        {friends.map((friend) => (
          <FriendRow key={friend.userId} friend={friend} />
        ))}
        {friends.length === 0 && (
          <ListRow
            title={t("sharing.friends.emptyTitle")}
            subtitle={t("sharing.friends.empty")}
            leading={<IconTile icon="account-multiple-outline" tone="neutral" />}
          />
        )}
      </ListCard>
      {friends.length > 0 && <ChooseWordbookButton />}
    </Section>
  );
}

function FriendRow({ friend }: { friend: Friend }) {
  const { userId, displayName: name } = friend;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { currentData: summaries } = useCloudWordbooksQuery();
  const [isRemoving, setIsRemoving] = useState(false);

  function describeAccess() {
    const count = summaries?.filter(
      ({ role, members }) => role === "owner" && members.some((member) => member.userId === userId),
    ).length;
    if (count === undefined) return undefined;
    return count > 0 ? t("sharing.friends.access", { count }) : t("sharing.friends.noAccess");
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeAccess()}
        leading={<Avatar userId={userId} displayName={name} />}
        trailing={
          <IconButton
            icon="account-remove-outline"
            label={t("sharing.friends.removeFriend", { name })}
            color="textSecondary"
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <RequestDialog
          isDestructive
          title={t("sharing.friends.removeTitle", { name })}
          message={t("sharing.friends.removeMessage", { name })}
          confirmLabel={t("sharing.friends.remove")}
          sendRequest={() => dispatch(removeFriend(friend))}
          onSuccess={() => showToast(t("sharing.friends.removed", { name }))}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
