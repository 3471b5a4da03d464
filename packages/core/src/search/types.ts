import type { Network } from "../bridges";
import type { Message } from "../messages";
import type { Observable } from "../runtime";
import type { ThreadSummary } from "../threads";

export const EMBEDDING_LENGTH = 512;

/** Turns text into a vector on the device. */
export interface Embedder {
  /** Vectors of different models are never compared. */
  modelId: string;
  /** `EMBEDDING_LENGTH` values, or null for a text that the model cannot represent. */
  embedText(text: string): Promise<Float32Array | null>;
}

export interface SearchFilter {
  network: Network | null;
  threadId: string | null;
}

export interface SearchQuery extends SearchFilter {
  text: string;
}

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

export interface SearchResult {
  message: Message;
  thread: ThreadSummary;
  /** Has no matching part if the message was found by its meaning alone. */
  snippet: SnippetPart[];
}

export interface SearchPage {
  /** The best match first. */
  results: SearchResult[];
  /** Null on the last page. */
  nextOffset: number | null;
  /** The results are keyword matches only. */
  hasEmbedderFailed: boolean;
}

export interface IndexProgress {
  messageCount: number;
  embeddedCount: number;
  /** The rooms whose history is not stored completely. */
  incompleteRoomCount: number;
  /** An estimate while any history is incomplete. It is 100 only when nothing is left to download or index. */
  percent: number;
}

/** The state of the run that `startIndexing` starts. */
export type IndexingState = "idle" | "running" | "failed";

export interface SearchIndexService {
  indexingState: Observable<IndexingState>;
  getProgress(): Promise<IndexProgress>;
  /** Downloads and indexes everything, on any connection and on battery. Never rejects. */
  startIndexing(): Promise<void>;
  stopIndexing(): void;
  /** Queues every stored message again. Search keeps working meanwhile. */
  resetIndex(): Promise<void>;
  /** Indexes the stored messages until none is left or `signal` aborts. */
  indexStoredMessages(signal: AbortSignal): Promise<void>;
}

export interface SearchService {
  searchMessages(query: SearchQuery, offset?: number): Promise<SearchPage>;
}
