export { joinDrafts, replaceDraft } from "./drafts";
export { partitionRooms, type GroupableRoom } from "./group-rooms";
export { applyPhoneNumbers, readListedPhoneNumbers } from "./identities";
export { COUNTED_UNREAD_SQL, countUnreadThreads } from "./inbox";
export type { MatchKeyKind } from "./match-keys";
export { formatHandle } from "./phone-forms";
export {
  PREFERENCES_EVENT_TYPE,
  type RoomPreferences
} from "./preference-record";
export { removeExcessMarks, splitIntoWords } from "./name-words";
export { startProfilePhoneJob } from "./profile-phone-job";
export { saveReceipts } from "./read-markers";
export {
  assignRoomsToThreads,
  deleteLeftRooms,
  rebuildThreads
} from "./rebuild-threads";
export { refreshThreads } from "./refresh-threads";
export { selectReplyNetwork } from "./reply-network";
export { indexRooms } from "./room-index";
export { applySyncedMutes, FLAG_TAGS, saveSyncedFlags } from "./room-flags";
export * from "./room-preferences";
export * from "./search-tokens";
export {
  CAN_GAP_HIDE_UNREAD_SQL,
  updateRoomSummaries,
  updateThreadSummaries
} from "./summaries";
export * from "./thread-rooms";
export { createThreadService } from "./thread-service";
export * from "./types";
export * from "./typing-service";
export { countNewMessages, IS_UNREAD_SQL } from "./unread-counts";
