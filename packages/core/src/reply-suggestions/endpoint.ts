import { isPlainHttpAddress, parseServerAddress } from "../matrix";
import type { AiServer } from "./types";

/** A route of the OpenAI API. What precedes it is the base URL. */
const ROUTE_PATTERN = /\/(chat\/completions|completions|models)$/;
/** A route of Ollama's own API, which it serves beside /v1. */
const OLLAMA_ROUTE_PATTERN = /\/api(\/(chat|generate|tags))?$/;
const VERSION_PATTERN = /\/v\d+$/;

export interface AiEndpoint {
  /** The base URL, to which `/chat/completions` is appended. */
  url: string;
  /** The scheme, host and port. */
  origin: string;
  /** Requests would leave the device unencrypted. */
  isPlainHttp: boolean;
}

function getBasePath(path: string): string {
  if (ROUTE_PATTERN.test(path)) return path.replace(ROUTE_PATTERN, "");
  if (VERSION_PATTERN.test(path)) return path;
  return `${path.replace(OLLAMA_ROUTE_PATTERN, "")}/v1`;
}

/** Reads a host, a base URL or the URL of a route. HTTPS is the default. */
export function parseAiEndpoint(text: string): AiEndpoint | null {
  const address = parseServerAddress(text);
  if (!address) return null;
  const origin = `${address.scheme}://${address.host}`;
  return {
    url: origin + getBasePath(address.baseUrl.slice(origin.length)),
    origin,
    isPlainHttp: isPlainHttpAddress(address)
  };
}

/** Accepts a key pasted with its `Bearer` scheme. Null if it cannot be an HTTP header value. */
export function parseApiKey(text: string): string | null {
  const apiKey = text.trim().replace(/^Bearer\s+/i, "");
  return /^[ -~]*$/.test(apiKey) ? apiKey : null;
}

/** The saved key carries over only to an address on the same origin. */
export function applyServerEdits(
  savedServer: AiServer,
  edits: Partial<AiServer>
): AiServer {
  const isSameOrigin =
    parseAiEndpoint(edits.endpoint ?? savedServer.endpoint)?.origin ===
    parseAiEndpoint(savedServer.endpoint)?.origin;
  return {
    ...savedServer,
    apiKey: isSameOrigin ? savedServer.apiKey : "",
    ...edits
  };
}
