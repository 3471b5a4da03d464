export { parsePoll } from "./poll-content";
export * from "./poll-draft";
export * from "./poll-service";
export * from "./types";
