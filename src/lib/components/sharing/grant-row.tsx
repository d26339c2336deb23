import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Friend } from "@/protocol/accounts";
import type { GrantRole } from "@/protocol/roles";
import { useRequestForm } from "@/src/lib/components/account/use-request-form";
import { Avatar } from "@/src/lib/components/avatar";
import { Banner } from "@/src/lib/components/banner";
import { ListRow } from "@/src/lib/components/list-row";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch } from "@/src/lib/store/hooks";
import { setGrant } from "@/src/lib/sync/grants";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";

const GRANT_ROLES = ["none", "read", "edit"] as const;

type Props = { wordbook: Wordbook; friend: Friend };

/** The description always states the role that the server has confirmed. */
export function GrantRow({ wordbook, friend: { userId, displayName: name } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const showToast = useToast();
  const { formError, isSubmitting, submitRequest } = useRequestForm({});
  const memberRole = wordbook.cloud?.members.find((member) => member.userId === userId)?.role;
  const role = GRANT_ROLES.find((grantRole) => grantRole === memberRole) ?? "none";
  const [requestedRole, setRequestedRole] = useState<GrantRole>(role);

  function changeRole(newRole: GrantRole) {
    if (newRole === role) return;
    setRequestedRole(newRole);
    void submitRequest(
      () => dispatch(setGrant(wordbook.id, userId, newRole)),
      () => showToast(t(`sharing.access.saved.${newRole}`, { name })),
    );
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          role === "none" ? t("sharing.access.noRights") : t(`wordbooks.members.rights.${role}`)
        }
        leading={<Avatar userId={userId} displayName={name} />}
        detail={
          isSubmitting && (
            <ActivityIndicator color={palette.primary} aria-label={t("sharing.access.saving")} />
          )
        }
      />
      <View style={styles.controls}>
        {!!formError && <Banner tone="error" message={formError} />}
        <SegmentedControl
          label={t("sharing.access.roleOf", { name })}
          options={GRANT_ROLES.map((value) => ({
            value,
            label: t(`sharing.access.role.${value}`),
          }))}
          value={isSubmitting ? requestedRole : role}
          isDisabled={isSubmitting}
          onChange={changeRole}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 16, paddingBottom: 12, gap: 8 },
});
