export * from "./emoji";
export * from "./parse-rich-text";
export * from "./text-direction";
export * from "./types";
