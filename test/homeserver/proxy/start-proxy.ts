import cors from "cors";
import express, {
  type ErrorRequestHandler,
  type Request,
  type Response
} from "express";
import {
  Agent,
  request as sendHttpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage
} from "node:http";
import { buffer } from "node:stream/consumers";
import { listenOnLoopback } from "../listener";
import { Faults, type Exchange } from "./faults";
import { matchesRoute, type Route } from "./route";

export interface LoggedRequest {
  method: string;
  /** URL-decoded, without the query. */
  path: string;
  query: Record<string, unknown>;
  headers: IncomingHttpHeaders;
  /** The parsed JSON, or the bytes of any other body. */
  body: unknown;
}

export interface FaultProxy {
  baseUrl: string;
  faults: Faults;
  /** Every request to `baseUrl` in order of arrival, including those that a fault stopped. */
  findRequests(route?: Route): LoggedRequest[];
  /** The number of requests that still wait for their response. */
  getOpenRequestCount(): number;
  /** Resets every connection, and forwards later requests to `url`. `baseUrl` stays bound. */
  replaceUpstream(url: string): void;
  close(): Promise<void>;
}

interface Upstream {
  url: string;
  agent: Agent;
}

function parseBody(bytes: Buffer | undefined): unknown {
  try {
    return JSON.parse(String(bytes));
  } catch {
    return bytes;
  }
}

function describeRequest({
  method,
  path,
  query,
  headers,
  body
}: Request): LoggedRequest {
  return {
    method,
    path: decodeURIComponent(path),
    query: { ...query },
    headers,
    body: parseBody(body)
  };
}

function forwardRequest(
  { url, agent }: Upstream,
  request: Request,
  response: Response
): Promise<IncomingMessage> {
  const { method, headers, originalUrl: path } = request;
  return new Promise((resolve, reject) => {
    const upstreamRequest = sendHttpRequest(
      url,
      { method, path, headers, agent },
      resolve
    );
    upstreamRequest.on("error", reject).end(request.body);
    response.on("close", () => upstreamRequest.destroy());
  });
}

function createExchange(
  upstream: Upstream,
  request: Request,
  response: Response
): Exchange {
  return {
    async forward() {
      const upstreamResponse = await forwardRequest(
        upstream,
        request,
        response
      );
      const body = await buffer(upstreamResponse);
      return () =>
        response
          .writeHead(
            upstreamResponse.statusCode ?? 502,
            upstreamResponse.headers
          )
          .end(body);
    },
    respond: ({ status, headers = {}, body }) =>
      response.status(status).set(headers).send(body),
    dropConnection: () => request.socket.destroy()
  };
}

/** Forwarding fails whenever a client abandons a long-poll, which is not worth a log entry. */
const ignoreAbandonedRequest: ErrorRequestHandler = (
  error,
  request,
  _response,
  next
) => {
  if (!request.socket.destroyed) next(error);
};

/** A reverse proxy that logs requests and injects faults, in front of the fake or Synapse. */
export async function startFaultProxy(
  upstreamUrl: string,
  port?: number
): Promise<FaultProxy> {
  const upstream = { url: upstreamUrl, agent: new Agent({ keepAlive: true }) };
  const requests: LoggedRequest[] = [];
  let openRequestCount = 0;
  const faults = new Faults(() => listener.closeConnections());

  const app = express().disable("etag");
  app.use(cors(), express.raw({ type: () => true, limit: Infinity }));
  app.use(async (request, response) => {
    const loggedRequest = describeRequest(request);
    requests.push(loggedRequest);
    openRequestCount += 1;
    response.on("close", () => (openRequestCount -= 1));
    await faults.handleExchange(
      loggedRequest,
      createExchange(upstream, request, response)
    );
  });
  app.use(ignoreAbandonedRequest);

  const listener = await listenOnLoopback(app, port);
  return {
    baseUrl: listener.url,
    faults,
    findRequests: (route = {}) =>
      requests.filter(request => matchesRoute(route, request)),
    getOpenRequestCount: () => openRequestCount,
    replaceUpstream(url) {
      upstream.url = url;
      listener.closeConnections();
    },
    async close() {
      await listener.close();
      upstream.agent.destroy();
    }
  };
}
