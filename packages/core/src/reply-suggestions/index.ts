export * from "./endpoint";
export * from "./suggestion-service";
export * from "./types";
