import {
  getLocalpart,
  getServerName,
  parseContent,
  type StateEvent
} from "../matrix";
import { JSON_LIST, readOwnUserId, type Reader } from "../storage";
import type { BridgeRecord } from "./bridge-record";
import { getBridgeDefaults } from "./default-bridges";
import type { BridgeLogin } from "./login-state";
import type { BridgeState, Network } from "./network";
import { parsePortal, PORTAL_EVENT_TYPES } from "./portal";
import { readTrustedBotIds } from "./trust";

/** A local user whose room state claims that it is a bridge's bot. */
export interface UnconfirmedBridge {
  botUserId: string;
  network: Network;
}

export interface Bridge extends UnconfirmedBridge {
  state: BridgeState;
  /** False from an unanswered command until the bot or one of its ghosts sends anything. */
  isResponding: boolean;
  /** The bridge's own words for the problem of a login. */
  lastError: string | null;
  /** Empty also for a connected bridge that has not listed its logins. */
  logins: BridgeLogin[];
  /** Whether the user has a login here, as far as is known. */
  isInUse: boolean;
  /** Whether the bot is trusted only because the user confirmed it. */
  isUserAdded: boolean;
  /** Empty while it is unknown. */
  commandPrefix: string;
  /** From the server's well-known file. */
  provisioningUrl: string | null;
  checkedTs: number | null;
}

interface BotRooms {
  botUserId: string;
  /** Null if the bot has only a management room. */
  portalNetwork: Network | null;
}

const LOGIN_STATES_BY_PRIORITY = ["error", "connected", "connecting"] as const;

export function getCommandPrefix(
  botUserId: string,
  record: BridgeRecord | undefined
): string | undefined {
  return record?.commandPrefix ?? getBridgeDefaults(botUserId)?.commandPrefix;
}

function assembleBridge(
  botUserId: string,
  record: BridgeRecord | undefined,
  portalNetwork: Network | null,
  logins: BridgeLogin[]
): Bridge {
  const defaults = getBridgeDefaults(botUserId);
  const isResponding = (record?.unansweredTs ?? null) === null;
  // Portals prove a login until the bridge lists its logins, which some never do.
  const isInUse =
    logins.length > 0 || (portalNetwork !== null && !record?.listedTs);
  const loginState =
    LOGIN_STATES_BY_PRIORITY.find(state =>
      logins.some(login => login.state === state)
    ) ?? (isInUse ? "connected" : "found");
  return {
    botUserId,
    network:
      defaults?.network ??
      portalNetwork ??
      record?.network ??
      `other:${getLocalpart(botUserId)}`,
    state: isResponding ? loginState : "error",
    isResponding,
    lastError:
      logins.find(login => login.state === loginState)?.lastError ?? null,
    logins,
    isInUse,
    isUserAdded: !defaults && !record?.provisioningUrl,
    commandPrefix: getCommandPrefix(botUserId, record) ?? "",
    provisioningUrl: record?.provisioningUrl ?? null,
    checkedTs: record?.checkedTs ?? null
  };
}

/** The trusted bridges that are known to exist. */
export async function readBridges(reader: Reader): Promise<Bridge[]> {
  const records = await reader.selectRows<BridgeRecord>(
    "SELECT * FROM bridges"
  );
  const roomsOfBots = await reader.selectRows<BotRooms>(
    `SELECT botUserId, min(iif(kind = 'management', NULL, network)) AS portalNetwork
     FROM rooms WHERE botUserId IS NOT NULL AND membership = 'join' GROUP BY botUserId`
  );
  const loginRows = await reader.selectRows<
    BridgeLogin & { botUserId: string }
  >("SELECT botUserId, loginId, name, state, lastError FROM bridge_logins");

  return [...(await readTrustedBotIds(reader))].flatMap(botUserId => {
    const belongsToBot = (row: { botUserId: string }) =>
      row.botUserId === botUserId;
    const record = records.find(belongsToBot);
    const botRooms = roomsOfBots.find(belongsToBot);
    if (!record && !botRooms) return [];
    const logins = loginRows
      .filter(belongsToBot)
      .map(({ botUserId, ...login }) => login);
    return assembleBridge(
      botUserId,
      record,
      botRooms?.portalNetwork ?? null,
      logins
    );
  });
}

export async function readUnconfirmedBridges(
  reader: Reader
): Promise<UnconfirmedBridge[]> {
  const userId = await readOwnUserId(reader);
  const rows = await reader.selectRows<
    Omit<StateEvent, "content"> & { content: string }
  >(
    `SELECT type, stateKey AS state_key, sender, ts AS origin_server_ts, content
     FROM rooms CROSS JOIN room_state USING (roomId)
     WHERE botUserId IS NULL AND membership = 'join' AND type IN ${JSON_LIST}
       AND sender != ? AND sender = json_extract(content, '$.bridgebot')
     GROUP BY sender`,
    [JSON.stringify(PORTAL_EVENT_TYPES), userId]
  );
  return rows
    .filter(row => getServerName(row.sender) === getServerName(userId))
    .flatMap(
      row =>
        parsePortal(
          { ...row, content: parseContent(row.content) },
          new Set([row.sender])
        ) ?? []
    )
    .map(({ botUserId, network }) => ({ botUserId, network }));
}
