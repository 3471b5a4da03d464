export * from "./cleanup";
export * from "./test-deployment";
export * from "./test-device";
export * from "./wait-until";
