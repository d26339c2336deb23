import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "./use-required-context";

type SheetStack = { sheetIds: string[]; setSheetIds: Dispatch<SetStateAction<string[]>> };

const SheetStackContext = createContext<SheetStack | undefined>(undefined);

/** Hosts the sheets. While one is presented, it hides `children` from TalkBack, which ignores `aria-modal`. */
export function SheetStackProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetIds.length > 0 ? "no-hide-descendants" : "auto"}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Adds the component to the stack while it is mounted. `isCovered` is true below a later sheet. */
export function useSheetStackEntry() {
  const id = useId();
  const { sheetIds, setSheetIds } = useRequiredContext(SheetStackContext, "SheetStackContext");

  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(id) };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
