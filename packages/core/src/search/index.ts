export { createSearchIndexService } from "./index-service";
export { indexKeywordBatch } from "./keyword-index";
export { startKeywordJob } from "./keyword-job";
export { createSearchService } from "./search-service";
export * from "./sentence-embedder";
export * from "./types";
