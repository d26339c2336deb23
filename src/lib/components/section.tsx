import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";

type Props = PropsWithChildren<{ title: string; footnote?: string }>;

export function Section({ title, footnote, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.caption}
      >
        {title}
      </AppText>
      {children}
      {!!footnote && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 4 },
  caption: { paddingHorizontal: 4 },
});
