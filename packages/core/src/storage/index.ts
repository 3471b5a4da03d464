export * from "./changes";
export * from "./database";
export * from "./own-user";
export * from "./sql";
export * from "./store";
export * from "./wait-for-value";
