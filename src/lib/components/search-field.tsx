import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

type Props = AppTextInputProps & {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ onChangeText, ...inputProps }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasText = inputProps.value !== "";

  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        spellCheck={false}
        maxFontSizeMultiplier={1.5}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          label={t("common.clearSearch")}
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 24,
  },
});
