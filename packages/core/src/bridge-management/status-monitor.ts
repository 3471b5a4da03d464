import {
  readBridgeRecord,
  readBridges,
  saveLoginList,
  updateBridgeRecord,
  type BridgeLogin
} from "../bridges";
import type { Transaction } from "../storage";
import { rebuildThreads } from "../threads";
import type { BotClient } from "./bot-client";
import { parseLoginList } from "./bot-replies";
import type { BridgeDependencies } from "./dependencies";
import {
  hasNewLoginInRooms,
  isHealthy,
  readCheckSchedule
} from "./status-schedule";

/** Stores and returns the logins that the bot lists. Null if it has no such command. */
export type StatusChecker = (
  botUserId: string
) => Promise<BridgeLogin[] | null>;

async function applyLoginList(
  transaction: Transaction,
  botUserId: string,
  logins: readonly BridgeLogin[],
  listedTs: number
) {
  const affectedRoomIds = await saveLoginList(
    transaction,
    botUserId,
    logins,
    listedTs
  );
  await rebuildThreads(transaction, affectedRoomIds);
}

async function recordCheck(
  transaction: Transaction,
  botUserId: string,
  checkedTs: number
) {
  const record = await readBridgeRecord(transaction, botUserId);
  const hasProblem = (await readBridges(transaction)).some(
    bridge => bridge.botUserId === botUserId && !isHealthy(bridge)
  );
  await updateBridgeRecord(transaction, botUserId, {
    checkedTs,
    failedCheckCount: hasProblem ? (record?.failedCheckCount ?? 0) + 1 : 0
  });
}

/** Concurrent checks of one bridge share a query. */
export function createStatusChecker(
  { store, clock, isOnline, signal }: BridgeDependencies,
  getBot: (botUserId: string) => BotClient
): StatusChecker {
  const runningChecks = new Map<string, ReturnType<StatusChecker>>();

  async function runCheck(botUserId: string) {
    try {
      const reply = await getBot(botUserId).runCommand(
        "list-logins",
        body => parseLoginList(body) !== null
      );
      const logins = parseLoginList(reply.body);
      if (logins)
        await store.write(transaction =>
          applyLoginList(transaction, botUserId, logins, reply.ts)
        );
      return logins;
    } finally {
      if (isOnline.getValue() && !signal.aborted)
        await store.write(transaction =>
          recordCheck(transaction, botUserId, clock.getTime())
        );
    }
  }

  return botUserId => {
    const check =
      runningChecks.get(botUserId) ??
      runCheck(botUserId).finally(() => runningChecks.delete(botUserId));
    runningChecks.set(botUserId, check);
    return check;
  };
}

/** Checks each bridge when `readCheckSchedule` says so. */
export function startStatusMonitor(
  { store, clock, createJob, logger, signal }: BridgeDependencies,
  checkStatus: StatusChecker
): void {
  let timer = new AbortController();
  signal.addEventListener("abort", () => timer.abort());

  async function scheduleRun(delayMs: number) {
    timer.abort();
    if (signal.aborted) return;
    timer = new AbortController();
    const timerSignal = timer.signal;
    await clock.waitFor(delayMs, timerSignal);
    if (!timerSignal.aborted) job.requestRun();
  }

  // The checks are not awaited, so that a silent bridge does not hold up the others.
  const job = createJob("bridges.status", async () => {
    const delaysMs = [];
    for (const { botUserId, dueTs } of await store.read(readCheckSchedule)) {
      const delayMs = dueTs - clock.getTime();
      if (delayMs > 0) delaysMs.push(delayMs);
      else
        checkStatus(botUserId).catch(error =>
          logger.warn("bridges.checkFailed", error)
        );
    }
    if (delaysMs.length > 0) void scheduleRun(Math.min(...delaysMs));
  });

  // The schedule reads every room, so a message wakes it only if it reveals a login.
  const changedRoomIds = new Set<string>();
  const newLoginJob = createJob("bridges.newLogins", async () => {
    const roomIds = [...changedRoomIds];
    changedRoomIds.clear();
    if (await store.read(reader => hasNewLoginInRooms(reader, roomIds)))
      job.requestRun();
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("bridges")) job.requestRun();
    else if (changeSet.has("inbox")) {
      for (const roomId of changeSet.get("thread") ?? [])
        changedRoomIds.add(roomId);
      newLoginJob.requestDeferredRun();
    }
  });
}
