import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { createThemedStyles, MAX_CONTENT_WIDTH, radii } from "../../theme";

const MAX_DIALOG_HEIGHT = 640;
/** Balances the status bar and the sheet's hidden handle, which are above the frame. */
const DIALOG_BOTTOM_MARGIN = 64;

interface SheetFrameProps {
  isDialog: boolean;
  onPressOutside: () => void;
  children: ReactNode;
}

/** Scrolls `children`, either in the whole sheet or in a card at its centre. */
export function SheetFrame({
  isDialog,
  onPressOutside,
  children
}: SheetFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.fill, isDialog && styles.dialogFrame]}>
      {isDialog && (
        // Screen readers use the backdrop below it.
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onPressOutside}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View collapsable={false} style={isDialog ? styles.dialog : styles.fill}>
        <BottomSheetScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={isDialog && styles.dialogScrollView}
        >
          {children}
        </BottomSheetScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  dialogFrame: {
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: DIALOG_BOTTOM_MARGIN
  },
  dialog: {
    width: MAX_CONTENT_WIDTH,
    maxHeight: MAX_DIALOG_HEIGHT,
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground
  },
  // Overrides the library's `flex: 1`, with which the card would have no height.
  dialogScrollView: { flex: 0, flexBasis: "auto", flexShrink: 1 }
}));
