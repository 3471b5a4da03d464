import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction
} from "react";
import { Platform, StyleSheet, View } from "react-native";

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws bottom sheets over `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise hiding the view would create it natively and reparent every screen.
          collapsable={false}
          aria-hidden={sheetCount > 0}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Hides the screens from TalkBack, which ignores `aria-modal`, while the caller is mounted. */
export function useHiddenScreens(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
