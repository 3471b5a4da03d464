export * from "./app-platform";
export * from "./app-state";
export * from "./dns";
export * from "./homeserver";
export * from "./render-app";
export * from "./user-actions";
