import { useNavigation } from "expo-router";
import { useMemo, type PropsWithChildren } from "react";
import { Provider } from "react-redux";
import { useAppStore } from "@/src/lib/store/hooks";

/**
 * Notifies `children` of store changes only while their screen has the focus, and once when it
 * returns. A hidden screen then runs no selector and renders nothing.
 */
export function FocusedStoreProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const navigation = useNavigation();

  const focusedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        const unsubscribeFromFocus = navigation.addListener("focus", listener);
        const unsubscribeFromStore = store.subscribe(() => {
          if (navigation.isFocused()) listener();
        });
        return () => {
          unsubscribeFromFocus();
          unsubscribeFromStore();
        };
      },
    }),
    [navigation, store],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}
