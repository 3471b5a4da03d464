export * from "./sqlite-crypto-runtime";
export * from "./synchronous-database";
