export * from "./CardFrame";
export * from "./CardNote";
export * from "./message-card";
