export { applySyncResponse } from "./apply-sync-response";
export { createHistoryService } from "./history-service";
export { startSyncLoop } from "./sync-loop";
export * from "./types";
