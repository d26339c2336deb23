import { Children, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import { RADIUS } from "@/src/lib/theme/metrics";

export type CellPosition = { isFirst: boolean; isLast: boolean };

/** One row's slice of a card, so that the rows of a virtualized list look like a single card. */
export function useListCellStyle({ isFirst, isLast }: CellPosition) {
  const colorStyles = useColorStyles();

  return [
    colorStyles.background.surface,
    colorStyles.border.divider,
    isFirst && styles.first,
    isLast ? styles.last : styles.divided,
  ];
}

/** Wraps content that takes no `style` in a slice of a card. */
export function ListCell({ children, ...position }: PropsWithChildren<CellPosition>) {
  const style = useListCellStyle(position);
  return <View style={style}>{children}</View>;
}

/** A short list: one card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  divided: { borderBottomWidth: 1 },
});
