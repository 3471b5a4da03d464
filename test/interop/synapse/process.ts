import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, openSync, readFileSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LENGTH = 4000;

const pythonPath = process.env.SYNAPSE_PYTHON ?? "python3";

export interface SynapseProcess {
  stop(): Promise<void>;
}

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

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

function isResponding(baseUrl: string): Promise<boolean> {
  return fetch(`${baseUrl}/_matrix/client/versions`).then(
    response => response.ok,
    // Connections are refused until the listener is open.
    () => false
  );
}

/** Resolves once Synapse answers at `baseUrl`. */
export async function spawnSynapse({
  configPath,
  logPath,
  baseUrl
}: {
  configPath: string;
  logPath: string;
  baseUrl: string;
}): Promise<SynapseProcess> {
  const logDescriptor = openSync(logPath, "a");
  const child = spawn(
    pythonPath,
    ["-m", "synapse.app.homeserver", "-c", configPath],
    {
      cwd: path.dirname(configPath),
      stdio: ["ignore", logDescriptor, logDescriptor]
    }
  );
  closeSync(logDescriptor);
  const exited = once(child, "exit");

  async function stop() {
    child.kill("SIGTERM");
    await exited;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(baseUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      const logTail = readFileSync(logPath, "utf8").slice(-LOG_TAIL_LENGTH);
      throw new Error(`Synapse did not start at ${baseUrl}:\n${logTail}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { stop };
}
