import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import type { AppearanceMode } from "./appearance";
import { ThemedStatusBar } from "./ThemedStatusBar";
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
      <ThemedStatusBar />
      {children}
    </ThemeContext>
  );
}
