import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { ListCard } from "@/src/lib/components/list-cell";
import { Section } from "@/src/lib/components/section";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { useFriendsQuery } from "@/src/lib/sync/cloud-api";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { AccessSummary } from "./access-summary";
import { AddFriendDialog } from "./add-friend-dialog";
import { GrantRow } from "./grant-row";
import { QueryPlaceholder } from "./query-placeholder";

type Props = { wordbook: Wordbook };

export function AccessSettings({ wordbook }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useFriendsQuery();
  const friends = query.currentData;
  const [isAdding, setIsAdding] = useState(false);

  // Members may have left, or another device may have changed a grant.
  useEffect(() => void dispatch(syncWordbook(wordbook.id)), [dispatch, wordbook.id]);

  const addButton = (
    <Button
      variant={friends?.length ? "surface" : "primary"}
      icon="account-plus-outline"
      label={t("sharing.access.addFriend")}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <>
      <AccessSummary wordbook={wordbook} />
      {!friends && <QueryPlaceholder query={query} />}
      {friends?.length === 0 && (
        <EmptyState
          icon="account-multiple-outline"
          title={t("sharing.friends.emptyTitle")}
          message={t("sharing.access.empty")}
        >
          {addButton}
        </EmptyState>
      )}
      {!!friends?.length && (
        <>
          <Section title={t("sharing.friends.list")}>
            <ListCard>
              {friends.map((friend) => (
                <GrantRow key={friend.userId} wordbook={wordbook} friend={friend} />
              ))}
            </ListCard>
          </Section>
          {addButton}
        </>
      )}
      {isAdding && <AddFriendDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
