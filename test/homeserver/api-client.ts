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
  fetchResponse(
    method: string,
    path: string,
    { body, file, query, signal }: RequestOptions = {}
  ): Promise<Response> {
    const { baseUrl, accessToken, impersonatedUserId } = this.options;
    const url = new URL(baseUrl + path);
    for (const [name, value] of Object.entries({
      user_id: impersonatedUserId,
      ...query
    })) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return fetch(url, {
      method,
      signal,
      headers: {
        "Content-Type": file?.contentType ?? "application/json",
        ...(accessToken && { Authorization: `Bearer ${accessToken}` })
      },
      body: file ? Buffer.from(file.bytes) : JSON.stringify(body)
    });
  }

  /** Resolves with the JSON body, or throws `ApiError` for a status outside 2xx. */
  async request<Body = JsonObject>(
    method: string,
    path: string,
    options?: RequestOptions
  ): Promise<Body> {
    const response = await this.fetchResponse(method, path, options);
    // response.json() creates objects outside Jest's sandbox, which fail toStrictEqual.
    const body: Body = JSON.parse(await response.text());
    if (!response.ok)
      throw new ApiError(`${method} ${path}`, response.status, body);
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
