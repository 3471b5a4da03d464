import { getBackoffDelayMs } from "../runtime";
import type { JsonObject } from "./events";

/** An HTTP response with an error status. */
export class MatrixError extends Error {
  override name = "MatrixError";
  readonly status: number;
  /** The `errcode`. Null when the response is not a Matrix error, as from a proxy. */
  readonly code: string | null;
  readonly retryAfterMs: number | null;
  readonly body: JsonObject;

  constructor(status: number, body: JsonObject, retryAfterMs: number | null) {
    const code = typeof body.errcode === "string" ? body.errcode : null;
    const description = typeof body.error === "string" ? `: ${body.error}` : "";
    super(`HTTP ${status}${code ? ` ${code}` : ""}${description}`);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
    this.body = body;
  }
}

export type TransportFailure =
  "untrustedCertificate" | "hostNotFound" | "timeout" | "connectionFailed";

/** The wording of Node, Android and iOS for each cause. */
const TRANSPORT_FAILURE_PATTERNS: [TransportFailure, RegExp][] = [
  [
    "untrustedCertificate",
    /CERT_|_CERT|\bcertificate\b|CertPath|Hostname \S+ not verified/
  ],
  [
    "hostNotFound",
    /ENOTFOUND|EAI_AGAIN|Unable to resolve host|hostname could not be found/
  ],
  ["timeout", /ETIMEDOUT|\btimeout\b|timed out/i]
];

/** A request that got no HTTP response. */
export class TransportError extends Error {
  override name = "TransportError";
  readonly reason: TransportFailure;

  constructor(description: string) {
    super(description);
    const match = TRANSPORT_FAILURE_PATTERNS.find(([, pattern]) =>
      pattern.test(description)
    );
    this.reason = match?.[0] ?? "connectionFailed";
  }
}

/** A successful response whose body does not match the endpoint's schema. */
export class InvalidResponseError extends Error {
  override name = "InvalidResponseError";
}

export function isRequestError(error: unknown): error is Error {
  return (
    error instanceof MatrixError ||
    error instanceof TransportError ||
    error instanceof InvalidResponseError
  );
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof MatrixError && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof MatrixError && error.code === code;
}

/** The homeserver itself refused the request, and would refuse it again. */
export function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof MatrixError &&
    error.code !== null &&
    hasStatus(error, 400, 403, 404)
  );
}

/** False for other 401s: interactive authentication, a locked account or a proxy. */
export function isTokenRejected(error: unknown): boolean {
  return (
    error instanceof MatrixError &&
    error.status === 401 &&
    error.code === "M_UNKNOWN_TOKEN" &&
    !("flows" in error.body)
  );
}

/** The delay that the server asked for, or else exponential backoff. */
export function getRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterMs = error instanceof MatrixError ? error.retryAfterMs : null;
  return retryAfterMs ?? getBackoffDelayMs(failureCount);
}
