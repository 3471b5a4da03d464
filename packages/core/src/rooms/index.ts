export * from "./account-data";
export * from "./reclassify-rooms";
export * from "./save-rooms";
export * from "./types";
