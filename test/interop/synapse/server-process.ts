import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, openSync, readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LENGTH = 4000;

interface ServerOptions {
  name: string;
  command: [executable: string, ...args: string[]];
  workingDirectory: string;
  logPath: string;
  readinessUrl: string;
}

export interface ServerProcess {
  stop(): Promise<void>;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    // Connections are refused until the listener is open.
    () => false
  );
}

/** Resolves once `readinessUrl` answers with a 2xx status. */
export async function spawnServer({
  name,
  command: [executable, ...args],
  workingDirectory,
  logPath,
  readinessUrl
}: ServerOptions): Promise<ServerProcess> {
  const logDescriptor = openSync(logPath, "a");
  const child = spawn(executable, args, {
    cwd: workingDirectory,
    // The stdin pipe closes when this process dies, which lets a child exit with it.
    stdio: ["pipe", logDescriptor, logDescriptor]
  });
  closeSync(logDescriptor);
  const exited = once(child, "exit");

  async function stopServer() {
    child.kill("SIGTERM");
    await exited;
  }

  const deadlineTs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(readinessUrl))) {
    if (child.exitCode !== null || Date.now() > deadlineTs) {
      await stopServer();
      const logTail = readFileSync(logPath, "utf8").slice(-LOG_TAIL_LENGTH);
      throw new Error(`${name} did not answer at ${readinessUrl}:\n${logTail}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { stop: stopServer };
}
