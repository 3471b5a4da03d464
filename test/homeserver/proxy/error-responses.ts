import type { JsonObject } from "../types";

export interface InjectedResponse {
  status: number;
  /** An object is sent as JSON, and a string as HTML. */
  body?: JsonObject | string;
  headers?: Record<string, string>;
}

export const errorResponses = {
  unknownToken: {
    status: 401,
    body: {
      errcode: "M_UNKNOWN_TOKEN",
      error: "Invalid access token passed.",
      soft_logout: false
    }
  },
  softLogout: {
    status: 401,
    body: {
      errcode: "M_UNKNOWN_TOKEN",
      error: "Access token has expired",
      soft_logout: true
    }
  },
  proxyUnauthorized: {
    status: 401,
    body: "<html><body><h1>401 Authorization Required</h1></body></html>"
  },
  internalError: {
    status: 500,
    body: { errcode: "M_UNKNOWN", error: "Internal server error" }
  },
  badGateway: {
    status: 502,
    body: "<html><body><h1>502 Bad Gateway</h1></body></html>"
  },
  rateLimited: (retryAfterMs: number): InjectedResponse => ({
    status: 429,
    body: {
      errcode: "M_LIMIT_EXCEEDED",
      error: "Too Many Requests",
      retry_after_ms: retryAfterMs
    },
    headers: { "Retry-After": String(Math.ceil(retryAfterMs / 1000)) }
  })
};
