import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { darkTheme, lightTheme, type Theme } from "./themes";

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends Parameters<typeof StyleSheet.create>[0]
>(defineStyles: (theme: Theme) => Styles) {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(lightTheme)),
    dark: StyleSheet.create(defineStyles(darkTheme))
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
