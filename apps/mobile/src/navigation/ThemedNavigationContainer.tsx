import {
  DefaultTheme,
  NavigationContainer,
  type Theme
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTheme } from "../theme";

/** Gives React Navigation our colours, which show behind screens during a transition. */
export function ThemedNavigationContainer({
  children
}: {
  children: ReactNode;
}) {
  const { colors, scheme } = useTheme();
  const theme: Theme = {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.linkText,
      background: colors.screenBackground,
      card: colors.cardBackground,
      text: colors.textPrimary,
      border: colors.cardBorder,
      notification: colors.primary
    }
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
