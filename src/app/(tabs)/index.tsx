import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { HomeMenu } from "@/src/lib/components/home/home-menu";
import { LevelTiles } from "@/src/lib/components/home/level-tiles";
import { LibraryTiles } from "@/src/lib/components/home/library-tiles";
import { UpNextCard } from "@/src/lib/components/home/up-next-card";
import { Screen } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { useSetting } from "@/src/lib/hooks/use-setting";

export default function HomeRoute() {
  const { t } = useTranslation();
  const [hasChosenTarget] = useSetting("hasChosenTarget");

  if (!hasChosenTarget) return <Redirect href="/welcome" />;

  return (
    <Screen
      title={t("common.appName")}
      helpKey="home.help.home"
      navigation="tab"
      actions={<HomeMenu />}
    >
      <UpNextCard />
      <Section title={t("home.targetScore")}>
        <LevelTiles />
      </Section>
      <Section title={t("home.library")}>
        <LibraryTiles />
      </Section>
    </Screen>
  );
}
