import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

/** Lays buttons out side by side, and on further lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: "24%" },
});
