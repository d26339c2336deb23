import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";

type Props = { message?: string };

/** Shown when a route's parameters name something that does not exist. */
export function NotFoundScreen({ message }: Props) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t("common.notFound.title")} helpKey="common.help.notFound">
      <EmptyState
        icon="map-marker-question-outline"
        message={message ?? t("common.notFound.message")}
      >
        <Button label={t("common.notFound.goHome")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
