import { once } from "node:events";
import { createServer, type Server } from "node:https";
import type { AddressInfo } from "node:net";
import { generate } from "selfsigned";

let server: Server | undefined;

afterEach(() => {
  server?.close();
});

/** Starts an HTTPS server whose certificate no client trusts, and returns its URL. */
export async function startSelfSignedServer(): Promise<string> {
  const { private: key, cert } = await generate();
  server = createServer({ key, cert });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
