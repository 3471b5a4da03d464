export { createContactService } from "./contact-service";
export { createDecisionService } from "./decision-service";
export * from "./errors";
export { createNewChatService } from "./new-chat-service";
export { readSuggestions } from "./suggestions";
export * from "./types";
