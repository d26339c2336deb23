import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { GroupRow } from "@/src/lib/components/levels/group-row";
import { LevelPicker } from "@/src/lib/components/levels/level-picker";
import { LevelSummary } from "@/src/lib/components/levels/level-summary";
import { ListCard } from "@/src/lib/components/list-cell";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { Screen } from "@/src/lib/components/screen";
import { getLevelGroups, parseLevel } from "@/src/lib/content/words";
import { useNextGroup } from "@/src/lib/hooks/use-next-group";

export default function LevelRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const nextGroup = useNextGroup();
  const level = parseLevel(useLocalSearchParams<{ level: string }>().level);

  if (!level) return <NotFoundScreen />;

  return (
    <Screen title={t("study.levels.title", { level })} helpKey="study.help.levels">
      <LevelPicker level={level} onChange={(newLevel) => router.setParams({ level: newLevel })} />
      <LevelSummary level={level} />
      <ListCard>
        {getLevelGroups(level).map((group) => (
          <GroupRow key={group.groupNo} group={group} isUpNext={group === nextGroup} />
        ))}
      </ListCard>
    </Screen>
  );
}
