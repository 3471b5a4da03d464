import type { ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import type { AppearanceMode } from "./appearance";
import { darkTheme, lightTheme } from "./themes";
import { ThemeContext } from "./useTheme";

interface ThemeProviderProps {
  mode: AppearanceMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (mode === "system" ? systemScheme : mode) === "dark";
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </ThemeContext>
  );
}
