import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createSourceLink } from "@/src/lib/content/word-source-links";
import { useSetting } from "@/src/lib/hooks/use-setting";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme/metrics";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { Touchable } from "../touchable";

type Props = { source: QuizSource };

export function CardToolbar({ source }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isAutoPlayEnabled, setIsAutoPlayEnabled] = useSetting("isAutoPlayEnabled");
  const color = isAutoPlayEnabled ? "primary" : "textSecondary";

  return (
    <View style={styles.toolbar}>
      <Touchable
        role="switch"
        aria-checked={isAutoPlayEnabled}
        onPress={() => setIsAutoPlayEnabled(!isAutoPlayEnabled)}
        style={styles.toggle}
      >
        <Icon name={isAutoPlayEnabled ? "volume-source" : "volume-off"} size={18} color={color} />
        <AppText variant="tag" color={color}>
          {t("study.card.autoPlay")}
        </AppText>
      </Touchable>
      <IconButton
        icon="headphones"
        label={t("common.readAloud")}
        color="textSecondary"
        onPress={() => router.navigate(createSourceLink("/player", source.scope, source.scopeId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", justifyContent: "space-between", padding: 4 },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
  },
});
