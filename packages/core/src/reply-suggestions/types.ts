import type { Observable } from "../runtime";

/** A server with the OpenAI chat API. */
export interface AiServer {
  /** The base URL, as `parseAiEndpoint` returns it. */
  endpoint: string;
  model: string;
  /** Empty if the server needs none. */
  apiKey: string;
}

export interface AiSettings {
  aiEnabled: boolean;
  aiEndpoint: string | null;
  aiModel: string;
}

export type AiFailure =
  | "unreachable"
  | "untrustedCertificate"
  | "timeout"
  | "keyRejected"
  | "incompatibleServer"
  | "noModels"
  | "serverError"
  | "unusableAnswer";

export interface ConnectionTestResult {
  /** The server's chat models. Empty if they could not be listed. */
  models: string[];
  /** The requested model if the server has it, otherwise its first chat model. */
  model: string;
  failure: AiFailure | null;
}

export interface ReplySuggestionService {
  settings: Observable<AiSettings>;
  setEnabled(isEnabled: boolean): void;
  getServer(): Promise<AiServer | null>;
  saveServer(server: AiServer): Promise<void>;
  /** Also deletes the key and turns suggestions off. */
  deleteServer(): Promise<void>;
  /** Lists the models and requests replies to a fixed example. Sends none of the user's messages. */
  testConnection(server: AiServer): Promise<ConnectionTestResult>;
  /** The text to send for a thread, or null if its latest message needs no reply. */
  getConversation(threadId: string): Promise<string | null>;
  /** Up to three replies. Empty while suggestions are off, and after any failure. */
  fetchSuggestions(
    conversation: string,
    signal: AbortSignal
  ): Promise<string[]>;
}
