import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import { ListRow } from "./list-row";
import { Touchable } from "./touchable";

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
};

export function RadioRow({ title, subtitle, leading, isSelected, onSelect }: Props) {
  const indicator = (
    <View style={styles.indicator}>
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        color={isSelected ? "primary" : "textSecondary"}
      />
    </View>
  );

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow title={title} subtitle={subtitle} leading={leading} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: 8 },
});
