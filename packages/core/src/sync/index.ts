export { applySyncResponse } from "./apply-sync-response";
export type { Decryptor } from "./decryptor";
export type { HistoryDownload } from "./history-download";
export { createHistoryService } from "./history-service";
export { THREADS_PER_BATCH } from "./room-batches";
export { storeTimelineEvents } from "./store-timeline-events";
export { startSyncLoop } from "./sync-loop";
export * from "./types";
