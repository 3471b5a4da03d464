import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme";

/** Keeps the error below a focused field above the keyboard. */
const KEYBOARD_OFFSET = 80;

/** The scrolling body of a pushed screen. */
export function ContentColumn({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        { paddingBottom: insets.bottom + spacing.lg }
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    alignSelf: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs
  }
});
