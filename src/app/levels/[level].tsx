import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { GroupList } from "@/src/lib/components/levels/group-list";
import { LevelPicker } from "@/src/lib/components/levels/level-picker";
import { LevelSummary } from "@/src/lib/components/levels/level-summary";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { Screen } from "@/src/lib/components/screen";
import { FocusedStoreProvider } from "@/src/lib/components/shell/focused-store-provider";
import { parseLevel } from "@/src/lib/content/words";

export default function LevelRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const level = parseLevel(useLocalSearchParams<{ level: string }>().level);

  if (!level) return <NotFoundScreen />;

  return (
    <Screen title={t("study.levels.title", { level })} helpKey="study.help.levels">
      <LevelPicker level={level} onChange={(newLevel) => router.setParams({ level: newLevel })} />
      <FocusedStoreProvider>
        <LevelSummary level={level} />
        <GroupList level={level} />
      </FocusedStoreProvider>
    </Screen>
  );
}
