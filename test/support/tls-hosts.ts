import { once } from "node:events";
import https from "node:https";
import type { AddressInfo } from "node:net";
import tls from "node:tls";
import { generate } from "selfsigned";
import { registerCleanup } from "./cleanup";

/**
 * Answers every HTTPS request of the current test from one loopback server.
 * `bodiesByUrl` maps a URL to its JSON body; any other URL is a 404.
 */
export async function serveTlsHosts(
  bodiesByUrl: Record<string, unknown>,
  { isCertificateTrusted = true } = {}
): Promise<void> {
  const { private: key, cert } = await generate(
    [{ name: "commonName", value: "example.org" }],
    {
      keyType: "ec",
      algorithm: "sha256",
      extensions: [
        {
          name: "subjectAltName",
          altNames: [
            { type: 2, value: "example.org" },
            { type: 2, value: "*.example.org" }
          ]
        }
      ]
    }
  );
  const server = https.createServer({ key, cert }, (request, response) => {
    const body = bodiesByUrl[`https://${request.headers.host}${request.url}`];
    response.writeHead(body ? 200 : 404, { Connection: "close" });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const { port } = server.address() as AddressInfo;
  const connectionSpy = jest
    .spyOn(https.globalAgent, "createConnection")
    .mockImplementation(({ host }) =>
      tls.connect({
        host: "127.0.0.1",
        port,
        servername: host ?? undefined,
        ca: isCertificateTrusted ? cert : undefined
      })
    );
  registerCleanup(() => {
    connectionSpy.mockRestore();
    server.close();
  });
}
