import { isTokenRejected, MatrixError } from "./errors";
import { sendHttpRequest, type HttpRequest } from "./http";

export type MatrixRequest<Response> = Omit<
  HttpRequest<Response>,
  "url" | "headers" | "onServerTime"
> & { path: string };

/** The only holder of the access token, which it sends to the homeserver alone. */
export interface MatrixClient {
  sendRequest<Response>(request: MatrixRequest<Response>): Promise<Response>;
  /** The URL and headers for a transfer that native code performs. */
  authorizePath(path: string): { url: string; headers: Record<string, string> };
  /** The homeserver's time at its latest response, rounded down to a second. 0 while unknown. */
  getLatestServerTs(): number;
}

interface MatrixClientOptions {
  baseUrl: string;
  accessToken: string;
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal;
  onTokenRejected?: (isSoftLogout: boolean) => void;
}

export function createMatrixClient({
  baseUrl,
  accessToken,
  signal,
  onTokenRejected
}: MatrixClientOptions): MatrixClient {
  let latestServerTs = 0;
  const authorizePath = (path: string) => ({
    url: baseUrl + path,
    headers: { Authorization: `Bearer ${accessToken}` }
  });

  return {
    authorizePath,
    getLatestServerTs: () => latestServerTs,
    async sendRequest({ path, ...request }) {
      try {
        return await sendHttpRequest({
          ...request,
          ...authorizePath(path),
          signal: request.signal ?? signal,
          onServerTime(serverTs) {
            latestServerTs = serverTs;
          }
        });
      } catch (error) {
        if (error instanceof MatrixError && isTokenRejected(error)) {
          onTokenRejected?.(error.body.soft_logout === true);
        }
        throw error;
      }
    }
  };
}

/** A template tag for a path under `/_matrix/client/v3` that URL-encodes each parameter. */
export function buildClientPath(
  segments: TemplateStringsArray,
  ...parameters: string[]
): string {
  return `/_matrix/client/v3${String.raw(segments, ...parameters.map(encodeURIComponent))}`;
}
