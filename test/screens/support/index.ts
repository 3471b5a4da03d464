export * from "./app-platform";
export * from "./app-state";
export * from "./render-app";
export * from "./user-actions";
