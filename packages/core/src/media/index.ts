export * from "./media-service";
export * from "./types";
