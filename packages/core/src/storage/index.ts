export * from "./changes";
export * from "./database";
