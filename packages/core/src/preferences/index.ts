export * from "./preference-service";
