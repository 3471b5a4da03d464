import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { promisify } from "node:util";
import { spawnServer, type ServerProcess } from "./server-process";

const pythonPath = process.env.SYNAPSE_PYTHON ?? "python3";

export async function assertSynapseInstalled(): Promise<void> {
  try {
    await promisify(execFile)(pythonPath, [
      "-c",
      "import importlib.metadata as m; m.version('matrix-synapse')"
    ]);
  } catch (cause) {
    throw new Error(
      `Synapse is not installed for the interpreter "${pythonPath}". Install matrix-synapse from PyPI and set SYNAPSE_PYTHON to that environment's python.`,
      { cause }
    );
  }
}

const reservedPorts = new Set<number>();

/** Never returns a port twice, because its server may not be listening yet. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  if (reservedPorts.has(port)) return findFreePort();
  reservedPorts.add(port);
  return port;
}

/** Resolves once Synapse answers at `baseUrl`. */
export function spawnSynapse({
  configPath,
  logPath,
  baseUrl
}: {
  configPath: string;
  logPath: string;
  baseUrl: string;
}): Promise<ServerProcess> {
  return spawnServer({
    name: "Synapse",
    command: [pythonPath, "-m", "synapse.app.homeserver", "-c", configPath],
    workingDirectory: path.dirname(configPath),
    logPath,
    readinessUrl: `${baseUrl}/_matrix/client/versions`
  });
}
