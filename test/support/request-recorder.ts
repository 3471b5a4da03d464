import diagnostics from "node:diagnostics_channel";
import type { ClientRequest } from "node:http";
import { registerCleanup } from "./cleanup";

/** Node announces `http` requests on the first, and `fetch` requests on the second. */
const CHANNEL_NAMES = ["http.client.request.start", "undici:request:create"];

type RequestMessage = {
  request: ClientRequest | { origin: string; path: string };
};

/** Collects the URL of every HTTP request of this process, to any host, until the test ends. */
export function recordRequestUrls(): string[] {
  const urls: string[] = [];
  function recordUrl(message: unknown) {
    const { request } = message as RequestMessage;
    const origin =
      "origin" in request
        ? request.origin
        : `${request.protocol}//${String(request.getHeader("host"))}`;
    urls.push(origin + request.path);
  }

  for (const name of CHANNEL_NAMES) {
    diagnostics.subscribe(name, recordUrl);
    registerCleanup(() => diagnostics.unsubscribe(name, recordUrl));
  }
  return urls;
}
