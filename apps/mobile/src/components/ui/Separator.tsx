import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../theme";

export function Separator({ inset = 0 }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.line, { marginLeft: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.listSeparator
  }
}));
