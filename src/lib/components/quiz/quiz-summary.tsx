import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getGroupTitle } from "@/src/lib/components/source-labels";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useNextGroup } from "@/src/lib/hooks/use-next-group";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { QuizResult } from "@/src/lib/store/quiz-slice";
import { retryMissed } from "@/src/lib/store/quiz-thunks";
import { Banner } from "../banner";
import { Button } from "../button";
import { ListCell } from "../list-cell";
import { ListRow } from "../list-row";
import { RemainingReviewBanner } from "../progress/remaining-review-banner";
import { LIST_CONTENT_STYLE, Screen } from "../screen";
import { Section } from "../section";
import { SpeakButton } from "../speak-button";
import { ScoreCard } from "./score-card";

type Props = { source: QuizSource; result: QuizResult };

export function QuizSummary({ source, result }: Props) {
  const { t } = useTranslation();
  const { missedItems } = result;
  const hasMisses = missedItems.length > 0;

  return (
    <Screen
      title={t("quiz.result.title")}
      helpKey="quiz.help.result"
      navigation="close"
      isScrollable={false}
      footer={hasMisses ? <MissedActions result={result} /> : <PerfectActions source={source} />}
    >
      <FlashList
        data={missedItems}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScoreCard title={source.title} result={result} />
            {source.scope === "review" && <RemainingReviewBanner />}
            {hasMisses ? (
              <Section title={t("quiz.result.missedWords", { count: missedItems.length })} />
            ) : (
              <Banner tone="success" icon="party-popper" message={t("quiz.result.perfect")} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === missedItems.length - 1}>
            <ListRow
              title={item.headword}
              subtitle={item.meaning}
              trailing={<SpeakButton item={item} />}
            />
          </ListCell>
        )}
      />
    </Screen>
  );
}

function MissedActions({ result }: Pick<Props, "result">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addToWordbook = useAddToWordbook();

  return (
    <>
      <Button
        icon="refresh"
        label={t("quiz.result.retryMissed")}
        onPress={() => dispatch(retryMissed())}
      />
      <Button
        variant="surface"
        icon="bookmark-plus-outline"
        label={t("quiz.result.addMissed")}
        onPress={() => addToWordbook(result.missedItems)}
      />
    </>
  );
}

function PerfectActions({ source }: Pick<Props, "source">) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const nextGroup = useNextGroup();
  const hasNextGroup = source.scope === "level" && nextGroup && nextGroup.id !== source.scopeId;

  return (
    <>
      {hasNextGroup && (
        <Button
          label={t("quiz.result.studyNext", {
            title: getGroupTitle(t, nextGroup),
          })}
          onPress={() => router.replace(createSourceLink("/study", "level", nextGroup.id))}
        />
      )}
      <Button
        variant={hasNextGroup ? "surface" : "primary"}
        label={t("common.done")}
        onPress={goBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
});
