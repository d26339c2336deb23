import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { LIST_CONTENT_STYLE } from "./screen";

/** A search screen's body for content other than the result list. */
export function ScrollableBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: 4 },
});
