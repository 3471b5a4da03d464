import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme";

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 160;

/** The scrolling column of a page. */
export function PageContent({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    alignSelf: "center",
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm
  }
});
