export * from "./display-name";
export * from "./ghost-id";
export * from "./login-state";
export * from "./network";
export * from "./phone-number";
export * from "./portal";
export * from "./portal-ghosts";
export * from "./trust";
