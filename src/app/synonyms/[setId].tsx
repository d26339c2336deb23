import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { Screen } from "@/src/lib/components/screen";
import { SynonymCard } from "@/src/lib/components/synonyms/synonym-card";
import { findSynonymSet } from "@/src/lib/content/synonyms";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";

export default function SynonymSetRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const percent = useAppSelector((state) => selectLastScore(state, "synonym", setId));
  const set = findSynonymSet(setId);

  if (!set) return <NotFoundScreen />;

  return (
    <Screen
      title={t("synonyms.title")}
      helpKey="synonyms.help.detail"
      footer={
        <ButtonRow>
          <Button
            variant="surface"
            icon="headphones"
            label={t("common.readAloud")}
            onPress={() => router.navigate(createSourceLink("/player", "synonym", set.id))}
          />
          <Button
            label={t("common.test")}
            onPress={() => router.navigate(createSourceLink("/test/setup", "synonym", set.id))}
          />
        </ButtonRow>
      }
    >
      <View style={styles.introduction}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title">
            {set.title}
          </AppText>
          {percent !== undefined && (
            <Badge tone="primary" label={t("quiz.lastScore", { percent })} />
          )}
        </View>
        <AppText variant="detail" color="textSecondary">
          {set.nuanceNote}
        </AppText>
      </View>
      {set.items.map((item) => (
        <SynonymCard key={item.sourceId} item={item} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: 4 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
