import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/lib/components/button";
import { SearchField } from "@/src/lib/components/search-field";

type Props = { query: string; onChangeQuery: (query: string) => void; onClose: () => void };

export function EntrySearchBar({ query, onChangeQuery, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          value={query}
          placeholder={t("wordbooks.detail.searchPlaceholder")}
          onChangeText={onChangeQuery}
        />
      </View>
      <Button isCompact variant="plain" label={t("common.done")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
});
