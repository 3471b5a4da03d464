export { type ColorToken } from "./colors";
export * from "./metrics";
export * from "./themes";
export * from "./useTheme";
export * from "./window-layout";
