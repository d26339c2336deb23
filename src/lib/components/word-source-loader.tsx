import { useLocalSearchParams, useRouter } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { convertWordToItem } from "@/src/lib/content/study-item";
import { findSynonymSet } from "@/src/lib/content/synonyms";
import { findGroup, getLevelWords } from "@/src/lib/content/words";
import { useWordbookEntries } from "@/src/lib/hooks/use-wordbook-entries";
import type { HelpKey } from "@/src/lib/i18n/help";
import { useToday } from "@/src/lib/progress/use-today";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectReviewSource } from "@/src/lib/store/progress-selectors";
import { convertEntryToItem } from "@/src/lib/wordbooks/entry-item";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { ErrorState } from "./error-state";
import { LoadingState } from "./loading-state";
import { NotFoundScreen } from "./not-found-screen";
import { Screen } from "./screen";
import { getGroupTitle } from "./source-labels";

type Props = {
  /** For the loading and error states. */
  helpKey: HelpKey;
  /** Shows a message instead of `children` when a wordbook has no words. */
  requiresWords?: boolean;
  children: (source: QuizSource) => ReactNode;
};

type ScopeProps = Props & { id: string };

/** Resolves the route's `scope` and `id` parameters to words and renders `children` with them. */
export function WordSourceLoader(props: Props) {
  const { scope, id = "" } = useLocalSearchParams<{ scope?: string; id?: string }>();

  switch (scope) {
    case "level":
      return <GroupLoader key={id} id={id} {...props} />;
    case "synonym":
      return <SynonymSetLoader key={id} id={id} {...props} />;
    case "wordbook":
      return <WordbookLoader key={id} id={id} {...props} />;
    case "review":
      return <ReviewLoader {...props} />;
    default:
      return <NotFoundScreen />;
  }
}

function GroupLoader({ id, children }: ScopeProps) {
  const { t } = useTranslation();
  const source = useMemo((): QuizSource | undefined => {
    const group = findGroup(id);
    return (
      group && {
        scope: "level",
        scopeId: id,
        title: getGroupTitle(t, group),
        items: group.words.map(convertWordToItem),
        pool: getLevelWords(group.level).map(convertWordToItem),
      }
    );
  }, [id, t]);

  return source ? children(source) : <NotFoundScreen />;
}

function SynonymSetLoader({ id, children }: ScopeProps) {
  const source = useMemo((): QuizSource | undefined => {
    const set = findSynonymSet(id);
    return set && { scope: "synonym", scopeId: id, title: set.title, items: set.items };
  }, [id]);

  return source ? children(source) : <NotFoundScreen />;
}

function WordbookLoader({ id, helpKey, requiresWords, children }: ScopeProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { wordbook, entries, status, reloadEntries } = useWordbookEntries(id);
  const title = wordbook?.name;
  const source = useMemo(
    (): QuizSource | undefined =>
      title === undefined
        ? undefined
        : { scope: "wordbook", scopeId: id, title, items: entries.map(convertEntryToItem) },
    [id, title, entries],
  );

  if (!source) return <NotFoundScreen />;
  if (status === "loaded" && (entries.length > 0 || !requiresWords)) return children(source);
  return (
    <Screen title={source.title} helpKey={helpKey}>
      {status === "loading" && <LoadingState />}
      {status === "error" && <ErrorState message={t("study.loadFailed")} onRetry={reloadEntries} />}
      {status === "loaded" && (
        <EmptyState message={t("study.noWords")}>
          <Button
            label={t("study.openWordbook")}
            onPress={() => router.dismissTo(`/wordbook/${id}`)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function ReviewLoader({ children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const review = useAppSelector((state) => selectReviewSource(state, today));
  const source = useMemo(() => ({ ...review, title: t("quiz.review.title") }), [review, t]);

  return children(source);
}
