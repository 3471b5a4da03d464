export { createInviteService } from "./invite-service";
export * from "./types";
