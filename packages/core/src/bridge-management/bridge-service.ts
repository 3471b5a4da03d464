import {
  readBridgeRecord,
  readBridges,
  readDeliveryFailure,
  readUnconfirmedBridges,
  updateBridgeRecord
} from "../bridges";
import type { Reader } from "../storage";
import { createBotClient, type BotClient } from "./bot-client";
import { isLoggedOutReply, parseLoginList } from "./bot-replies";
import { saveBotTrust } from "./bot-trust";
import {
  addBridge,
  discoverListedBridges,
  probeDefaultBots
} from "./bridge-discovery";
import type { BridgeDependencies } from "./dependencies";
import { BridgeCommandError } from "./errors";
import { createLoginAttempt } from "./login-attempt";
import { startRecoveryJob } from "./recovery-job";
import { readSetupFindings } from "./setup-check";
import { createStatusChecker, startStatusMonitor } from "./status-monitor";
import { createTextSender } from "./text-sender";
import type { BridgeService, LoginRequest } from "./types";

async function readReconnectRequest(
  reader: Reader,
  roomId: string
): Promise<LoginRequest | null> {
  const [room] = await reader.selectRows<
    Record<"botUserId" | "loginId", string | null>
  >(
    `SELECT botUserId, loginId FROM rooms WHERE roomId = ? AND membership = 'join'
       AND NOT EXISTS (SELECT 1 FROM room_state WHERE roomId = rooms.roomId AND type = 'm.room.tombstone')`,
    [roomId]
  );
  const bridge = (await readBridges(reader)).find(
    ({ botUserId }) => botUserId === room?.botUserId
  );
  if (!room || !bridge) return null;
  return {
    botUserId: bridge.botUserId,
    network: bridge.network,
    loginId: room.loginId ?? undefined
  };
}

/** Reads the well-known file once per session. Profiles are probed only at the user's request. */
function startWellKnownJob(dependencies: BridgeDependencies) {
  let hasRun = false;
  dependencies.createJob("bridges.wellKnown", async () => {
    if (!hasRun) await discoverListedBridges(dependencies);
    hasRun = true;
  });
}

export function createBridgeService(
  dependencies: BridgeDependencies
): BridgeService {
  const { store, clock } = dependencies;
  const sendText = createTextSender(dependencies);
  const botsById = new Map<string, BotClient>();
  function getBot(botUserId: string) {
    const bot =
      botsById.get(botUserId) ??
      createBotClient(dependencies, sendText, botUserId);
    botsById.set(botUserId, bot);
    return bot;
  }
  const checkStatus = createStatusChecker(dependencies, getBot);

  startWellKnownJob(dependencies);
  startStatusMonitor(dependencies, checkStatus);
  startRecoveryJob(dependencies);

  return {
    listBridges: () => store.read(readBridges),
    listUnconfirmedBridges: () => store.read(readUnconfirmedBridges),

    async discoverBridges() {
      await Promise.all([
        probeDefaultBots(dependencies),
        discoverListedBridges(dependencies)
      ]);
    },

    addBridge: text => addBridge(dependencies, text),

    setBridgeTrusted: (botUserId, isTrusted) =>
      saveBotTrust(store, botUserId, { isTrusted: Number(isTrusted) }),

    async refreshStatus(botUserId, maxAgeMs) {
      const record = await store.read(reader =>
        readBridgeRecord(reader, botUserId)
      );
      if (clock.getTime() - (record?.checkedTs ?? 0) < maxAgeMs) return;
      await checkStatus(botUserId).catch((error: unknown) => {
        const isStored =
          error instanceof BridgeCommandError &&
          error.reason === "notResponding";
        if (!isStored) throw error;
      });
    },

    // Another device's status query can be answered first.
    runCommand: (botUserId, command) =>
      getBot(botUserId).runCommand(
        command,
        body => parseLoginList(body) === null
      ),

    createLoginAttempt: request =>
      createLoginAttempt(
        { ...dependencies, bot: getBot(request.botUserId), checkStatus },
        request
      ),

    getReconnectRequest: roomId =>
      store.read(reader => readReconnectRequest(reader, roomId)),

    async logOut(botUserId, loginId) {
      const reply = await getBot(botUserId).runCommand(
        `logout ${loginId}`,
        isLoggedOutReply
      );
      if (!isLoggedOutReply(reply.body))
        throw new BridgeCommandError("rejected", botUserId);
      await store.write(async transaction => {
        await transaction.execute(
          "DELETE FROM bridge_logins WHERE botUserId = ? AND loginId = ?",
          [botUserId, loginId]
        );
        // The remaining rows are the current list, so the login's portals stop taking replies.
        await updateBridgeRecord(transaction, botUserId, {
          listedTs: reply.ts
        });
      });
    },

    getSetupFindings: botUserId =>
      store.read(reader => readSetupFindings(reader, botUserId)),

    getDeliveryFailure: eventId =>
      store.read(reader => readDeliveryFailure(reader, eventId))
  };
}
