import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsOffline } from "@/src/lib/store/sync-slice";

/** Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return <Banner tone="neutral" icon="cloud-off-outline" message={t("common.offline")} />;
}
