export * from "./location-content";
export * from "./location-service";
