import {
  request as sendHttpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage
} from "node:http";
import type { JsonObject } from "./types";

export type Query = Record<string, string | number | undefined>;

export interface RequestOptions {
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as raw bytes, in place of `body`. */
  file?: { bytes: Uint8Array; contentType: string };
  query?: Query;
  signal?: AbortSignal;
}

export interface ApiClientOptions {
  baseUrl: string;
  accessToken?: string;
  /** The user that an appservice token acts as. */
  impersonatedUserId?: string;
}

export interface ApiResponse {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

export class ApiError extends Error {
  readonly status: number;
  readonly body: unknown;

  constructor(requestLine: string, status: number, body: unknown) {
    super(`${requestLine} returned ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body;
  }
}

/** Template tag for a path under `/_matrix/client/v3` that encodes each parameter. */
export function clientPath(
  segments: TemplateStringsArray,
  ...parameters: string[]
): string {
  return `/_matrix/client/v3${String.raw(segments, ...parameters.map(encodeURIComponent))}`;
}

/** A Matrix HTTP client that shares no code with the client under test. */
export class ApiClient {
  private readonly options: ApiClientOptions;

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  /** Resolves with the response whatever its status is. */
  async fetchResponse(
    method: string,
    path: string,
    { body, file, query, signal }: RequestOptions = {}
  ): Promise<ApiResponse> {
    const { baseUrl, accessToken, impersonatedUserId } = this.options;
    const url = new URL(baseUrl + path);
    for (const [name, value] of Object.entries({
      user_id: impersonatedUserId,
      ...query
    })) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const payload = file?.bytes ?? Buffer.from(JSON.stringify(body) ?? "");
    const headers = {
      "Content-Type": file?.contentType ?? "application/json",
      "Content-Length": payload.length,
      ...(accessToken && { Authorization: `Bearer ${accessToken}` })
    };
    // Every test seeds its server through this client, and fetch needs more CPU time per request.
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      sendHttpRequest(url, { method, headers, signal }, resolve)
        .on("error", reject)
        .end(payload);
    });
    return {
      status: Number(response.statusCode),
      headers: response.headers,
      bytes: Buffer.concat(await response.toArray())
    };
  }

  /** Resolves with the JSON body, or throws `ApiError` for a status outside 2xx. */
  async request<Body = JsonObject>(
    method: string,
    path: string,
    options?: RequestOptions
  ): Promise<Body> {
    const { status, bytes } = await this.fetchResponse(method, path, options);
    const body: Body = JSON.parse(bytes.toString());
    if (status >= 300) throw new ApiError(`${method} ${path}`, status, body);
    return body;
  }

  get<Body = JsonObject>(path: string, query?: Query): Promise<Body> {
    return this.request("GET", path, { query });
  }

  post<Body = JsonObject>(
    path: string,
    body: unknown = {},
    query?: Query
  ): Promise<Body> {
    return this.request("POST", path, { body, query });
  }

  put<Body = JsonObject>(
    path: string,
    body: unknown = {},
    query?: Query
  ): Promise<Body> {
    return this.request("PUT", path, { body, query });
  }

  delete<Body = JsonObject>(path: string, body: unknown = {}): Promise<Body> {
    return this.request("DELETE", path, { body });
  }

  /** Returns the `mxc://` URI. */
  async uploadMedia(bytes: Uint8Array, contentType: string): Promise<string> {
    const response = await this.request<{ content_uri: string }>(
      "POST",
      "/_matrix/media/v3/upload",
      { file: { bytes, contentType } }
    );
    return response.content_uri;
  }
}
