import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/src/lib/components/empty-state";
import { AccessSettings } from "@/src/lib/components/sharing/access-settings";
import { CloudScreen } from "@/src/lib/components/sharing/cloud-screen";
import { ShareSteps } from "@/src/lib/components/sharing/share-steps";
import { MissingWordbookScreen } from "@/src/lib/components/wordbooks/missing-wordbook-screen";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { findMemberName, isWordbookActionAllowed } from "@/src/lib/wordbooks/wordbook";

export default function AccessRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wordbook = useAppSelector((state) => selectWordbook(state, id));

  if (!wordbook) return <MissingWordbookScreen wordbookId={id} />;
  if (!wordbook.cloud) return <ShareSteps wordbook={wordbook} />;
  const ownerName = findMemberName(wordbook, wordbook.cloud.ownerId);

  return (
    <CloudScreen
      title={t("sharing.access.title")}
      helpKey="sharing.help.access"
      signedOut={{ icon: "account-lock-outline", message: t("sharing.access.signedOut") }}
    >
      {() =>
        isWordbookActionAllowed(wordbook, "set_grants") ? (
          <AccessSettings wordbook={wordbook} />
        ) : (
          <EmptyState
            icon="lock-outline"
            message={t("sharing.access.ownerOnly", { name: ownerName })}
          />
        )
      }
    </CloudScreen>
  );
}
