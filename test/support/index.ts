export * from "./cleanup";
export * from "./routes";
export * from "./test-deployment";
export * from "./test-device";
export * from "./wait-until";
