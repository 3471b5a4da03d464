import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface Listener {
  url: string;
  closeConnections(): void;
  close(): Promise<void>;
}

export async function listenOnLoopback(
  handleRequest: RequestListener,
  port = 0
): Promise<Listener> {
  const server = createServer(handleRequest);
  // Closing an idle connection can race with its reuse, which would be a fault nobody injected.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    closeConnections: () => server.closeAllConnections(),
    async close() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    }
  };
}
