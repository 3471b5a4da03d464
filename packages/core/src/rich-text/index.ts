export * from "./emoji";
export { MAX_HTML_DEPTH } from "./parse-html";
export * from "./parse-rich-text";
export * from "./text-direction";
export * from "./types";
