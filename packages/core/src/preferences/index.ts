export * from "./preference-service";
export * from "./secret-store";
