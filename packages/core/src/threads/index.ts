export { replaceDraft } from "./drafts";
export { startProfilePhoneJob } from "./profile-phone-job";
export { saveOwnReceipts } from "./read-markers";
export { deleteLeftRooms, rebuildThreads } from "./rebuild-threads";
export { selectReplyNetwork } from "./reply-network";
export { updateRoomSummaries, updateThreadSummaries } from "./summaries";
export { createThreadService } from "./thread-service";
export * from "./types";
