import { View } from "react-native";
import { Logo } from "../components/ui";
import { createThemedStyles } from "../theme";

const LOGO_SIZE = 96;

/** Matches the native launch screen, so that the hand-over is invisible. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.screenBackground
  }
}));
