import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/src/lib/components/avatar";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/button";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectAccountId } from "@/src/lib/store/session-slice";
import { SCREEN_MARGIN } from "@/src/lib/theme/metrics";
import { isWordbookActionAllowed, type Wordbook } from "@/src/lib/wordbooks/wordbook";

type Props = { wordbook: Wordbook; isOpen: boolean; onClose: () => void };

export function MembersSheet({ wordbook, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const accountId = useAppSelector(selectAccountId);

  return (
    <Sheet isOpen={isOpen} title={t("wordbooks.members.title")} onClose={onClose}>
      <View style={styles.rows}>
        {wordbook.cloud?.members.map(({ userId, displayName, role }) => (
          <ListRow
            key={userId}
            title={
              userId === accountId ? t("wordbooks.member.self", { name: displayName }) : displayName
            }
            subtitle={t(`wordbooks.members.rights.${role}`)}
            leading={<Avatar userId={userId} displayName={displayName} />}
            detail={
              <Badge
                tone={role === "owner" ? "primary" : "neutral"}
                label={t(`wordbooks.role.${role}`)}
              />
            }
          />
        ))}
      </View>
      {isWordbookActionAllowed(wordbook, "set_grants") && (
        <Button
          variant="tonal"
          icon="account-cog-outline"
          label={t("wordbooks.members.manage")}
          onPress={() => {
            onClose();
            router.navigate(`/wordbook/${wordbook.id}/access`);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
