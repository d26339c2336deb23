import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";

export function LoadingState() {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={palette.primary} aria-label={t("common.loading")} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 32 },
});
