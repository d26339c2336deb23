import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { NotFoundScreen } from "@/src/lib/components/not-found-screen";
import { Screen } from "@/src/lib/components/screen";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { MissingWordbookScreen } from "./missing-wordbook-screen";

type Props = {
  wordbookId: string;
  topic: "history" | "deleted";
  renderBody: (wordbook: Wordbook, cloudId: string) => ReactNode;
};

/** The frame of a screen of past changes, which needs a cloud wordbook and a signed-in user. */
export function HistoryScreen({ wordbookId, topic, renderBody }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const wordbook = useAppSelector((state) => selectWordbook(state, wordbookId));
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (!wordbook) return <MissingWordbookScreen wordbookId={wordbookId} />;
  if (!wordbook.cloud) return <NotFoundScreen />;

  return (
    <Screen
      title={t(`wordbooks.${topic}.title`)}
      helpKey={`wordbooks.help.${topic}`}
      isScrollable={!isSignedIn}
    >
      {isSignedIn ? (
        renderBody(wordbook, wordbook.cloud.cloudId)
      ) : (
        <EmptyState icon="history" message={t("wordbooks.history.signedOut")}>
          <Button label={t("wordbooks.signIn")} onPress={() => router.navigate("/sign-in")} />
        </EmptyState>
      )}
    </Screen>
  );
}
