// Child process of process-kill.test.ts. Its one argument is a `CrashRequest` as JSON.
import { writeSync } from "node:fs";
import { createSessionManager, type Session } from "@sheaf/core/session";
import { createNodeCryptoRuntime } from "../../crypto/node-crypto-runtime";
import { createNodeDatabaseProvider } from "../../fakes/node-databases";
import { createTestPlatform } from "../../fakes/test-platform";
import type { Account } from "../../homeserver";

export type DatabaseName = "main" | "crypto";

export type CrashTask =
  /** A sign-in, which creates and migrates both databases. */
  | { phase: "migration"; baseUrl: string; account: Account }
  | { phase: "sync" }
  | { phase: "sending"; messages: { roomId: string; text: string }[] }
  | { phase: "merging"; roomIds: [string, string] };

export interface CrashRequest {
  task: CrashTask;
  dataDirectory: string;
  secrets: [string, string][];
  databaseName: DatabaseName;
  /** The process dies before this write statement of the task on that database, or else after the task. */
  statementIndex: number;
}

/** Written to standard output just before the signal. */
export interface CrashReport {
  isTaskInterrupted: boolean;
  /** The task's write statements that ran on `databaseName`. */
  statementCount: number;
  /** The number of `sendText` or `mergeThreads` calls that have resolved. */
  confirmedActionCount: number;
  /** The keychain, which outlives the process on a phone. */
  secrets: [string, string][];
}

const request = JSON.parse(process.argv[2] ?? "") as CrashRequest;
let isTaskRunning = false;
let statementCount = 0;
let confirmedActionCount = 0;

const platform = createTestPlatform();
platform.deleteDataDirectory();
platform.databases = createNodeDatabaseProvider(request.dataDirectory, sql =>
  countStatement("main", sql)
);
platform.cryptoRuntime = createNodeCryptoRuntime(request.dataDirectory, {
  onStatement: sql => countStatement("crypto", sql)
});
// No sync may overlap the opening of the databases.
platform.connectivity.setValue(false);
const manager = createSessionManager(platform);

function killProcess() {
  const report: CrashReport = {
    isTaskInterrupted: isTaskRunning,
    statementCount,
    confirmedActionCount,
    secrets: [...platform.secretStore.secrets]
  };
  writeSync(process.stdout.fd, JSON.stringify(report));
  process.kill(process.pid, "SIGKILL");
}

function countStatement(databaseName: DatabaseName, sql: string) {
  if (!isTaskRunning || databaseName !== request.databaseName) return;
  // A kill before a query leaves the same files as one before the next write.
  if (/^\s*SELECT/.test(sql)) return;
  if (statementCount === request.statementIndex) killProcess();
  statementCount += 1;
}

function getSession(): Session {
  const state = manager.state.getValue();
  if (state.status !== "signedIn")
    throw new Error(`The session status is ${state.status}, not signedIn`);
  return state.session;
}

/** The crypto store opens, and migrates, on its first use. */
async function openCryptoStore() {
  await getSession().security.backup.countUnsavedKeys();
}

function connectAndSync() {
  platform.connectivity.setValue(true);
  return getSession().sync.syncNow();
}

async function runTask(task: CrashTask) {
  switch (task.phase) {
    case "migration":
      await manager.signInWithPassword(
        await manager.discoverHomeserver(task.baseUrl),
        task.account.username,
        task.account.password
      );
      return openCryptoStore();
    case "sync":
      return connectAndSync();
    case "sending":
      for (const { roomId, text } of task.messages) {
        await getSession().outbox.sendText(roomId, text);
        confirmedActionCount += 1;
      }
      return getSession().finishPendingWork();
    case "merging":
      await getSession().contacts.mergeThreads(...task.roomIds);
      confirmedActionCount += 1;
      // The decision is uploaded as account data meanwhile.
      return getSession().sync.syncNow();
  }
}

async function runApp({ task, secrets }: CrashRequest) {
  for (const [name, value] of secrets)
    await platform.secretStore.setSecret(name, value);
  await manager.restoreSession();
  if (task.phase !== "migration") await openCryptoStore();
  if (task.phase === "sending" || task.phase === "merging")
    await connectAndSync();

  isTaskRunning = true;
  await runTask(task);
  isTaskRunning = false;
  killProcess();
}

void runApp(request);
