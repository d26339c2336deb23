import { useTranslation } from "react-i18next";
import { CloudScreen } from "@/src/lib/components/sharing/cloud-screen";
import { StorageOverview } from "@/src/lib/components/sharing/storage-overview";

export default function SharedStorageRoute() {
  const { t } = useTranslation();

  return (
    <CloudScreen
      title={t("sharing.storage.title")}
      helpKey="sharing.help.storage"
      signedOut={{
        icon: "cloud-outline",
        title: t("sharing.storage.signedOutTitle"),
        message: t("sharing.storage.signedOut"),
      }}
    >
      {() => <StorageOverview />}
    </CloudScreen>
  );
}
