import { StatusBar } from "react-native";
import { useTheme } from "./useTheme";

/** Suits `screenBackground`. The `StatusBar` that was mounted last takes effect. */
export function ThemedStatusBar() {
  const isDark = useTheme().scheme === "dark";
  return <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />;
}
