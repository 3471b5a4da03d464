import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Logo } from "../components/ui";
import { createThemedStyles } from "../theme";

const LOGO_SIZE = 96;

/** Matches the native launch screen. `children` go below the logo and do not move it. */
export function LaunchScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.half} />
      <Logo size={LOGO_SIZE} />
      <View style={styles.half}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    backgroundColor: colors.screenBackground
  },
  half: { flex: 1, alignSelf: "stretch" }
}));
