import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosResponse
} from "axios";
import type { z } from "zod";
import { InvalidResponseError, MatrixError, TransportError } from "./errors";
import { isJsonObject, type JsonObject } from "./events";

export interface HttpRequest<Response> {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  body?: object;
  schema: z.ZodType<Response>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the time in the `Date` header of a successful response, if it has one. */
  onServerTime?: (serverTs: number) => void;
}

const DEFAULT_TIMEOUT_MS = 20_000;
/** Keeps a delay within the range of `setTimeout`, which fires at once beyond it. */
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

function readRetryAfterMs(
  body: JsonObject,
  headers: AxiosResponse["headers"]
): number | null {
  const header = String(headers["retry-after"]);
  const delayMs = [
    Number(body.retry_after_ms),
    Number(header) * 1000,
    Date.parse(header) - Date.parse(String(headers.date))
  ].find(candidate => candidate > 0);
  return delayMs ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}

/** The result drops the axios error, whose configuration holds the access token. */
function convertAxiosError({
  response,
  request,
  code,
  message,
  cause
}: AxiosError): Error {
  if (response && response.status >= 300) {
    const body = isJsonObject(response.data) ? response.data : {};
    return new MatrixError(
      response.status,
      body,
      readRetryAfterMs(body, response.headers)
    );
  }
  // React Native reports the cause of a failure only as the response text.
  const nativeCause: unknown = request?.responseText;
  return new TransportError(
    [code, nativeCause || cause?.message || message].filter(Boolean).join(": ")
  );
}

/** Rejects with `MatrixError`, `TransportError` or `InvalidResponseError`. */
export async function sendHttpRequest<Response>(
  request: HttpRequest<Response>
): Promise<Response> {
  const response = await axios
    .request<unknown>({
      method: request.method,
      url: request.url,
      params: request.query,
      // The default encoder leaves characters that make iOS encode the whole URL again.
      paramsSerializer: { encode: encodeURIComponent },
      headers: request.headers,
      data: request.body,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: request.signal,
      // React Native stores cookies by default, and they would outlast sign-out.
      withCredentials: false
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    });

  const serverTs = Date.parse(String(response.headers.date));
  if (serverTs > 0) request.onServerTime?.(serverTs);

  const result = request.schema.safeParse(response.data);
  if (!result.success) {
    throw new InvalidResponseError(
      `Unexpected response to ${request.method} ${request.url}`
    );
  }
  return result.data;
}
