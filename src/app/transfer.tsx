import { useTranslation } from "react-i18next";
import { CloudScreen } from "@/src/lib/components/sharing/cloud-screen";
import { TransferOverview } from "@/src/lib/components/sharing/transfer-overview";

export default function TransferRoute() {
  const { t } = useTranslation();

  return (
    <CloudScreen
      title={t("sharing.transfer.title")}
      helpKey="sharing.help.transfer"
      signedOut={{
        icon: "cellphone-arrow-down",
        title: t("sharing.transfer.signedOutTitle"),
        message: t("sharing.transfer.signedOut"),
      }}
    >
      {() => <TransferOverview />}
    </CloudScreen>
  );
}
