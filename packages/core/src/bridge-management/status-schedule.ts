import { readBridgeRecord, readBridges, type Bridge } from "../bridges";
import { JSON_LIST, type Reader } from "../storage";
import { readManagementRoom } from "./management-room";

const HEALTHY_INTERVAL_MS = 12 * 60 * 60 * 1000;
const FIRST_ERROR_INTERVAL_MS = 5 * 60 * 1000;
const FIRST_CONNECTING_INTERVAL_MS = 10_000;
const INTERVAL_GROWTH_FACTOR = 4;

export function isHealthy({
  isResponding,
  logins
}: Pick<Bridge, "isResponding" | "logins">): boolean {
  return isResponding && logins.every(login => login.state === "connected");
}

/**
 * A bridge can recover without a notice, so one with a problem is asked again
 * soon, and then ever more rarely: each query leaves two messages in its room.
 */
export function getCheckIntervalMs(
  bridge: Pick<Bridge, "state" | "isResponding" | "logins">,
  failedCheckCount: number
): number {
  if (isHealthy(bridge)) return HEALTHY_INTERVAL_MS;
  const firstIntervalMs =
    bridge.state === "error"
      ? FIRST_ERROR_INTERVAL_MS
      : FIRST_CONNECTING_INTERVAL_MS;
  return Math.min(
    firstIntervalMs *
      INTERVAL_GROWTH_FACTOR ** Math.max(0, failedCheckCount - 1),
    HEALTHY_INTERVAL_MS
  );
}

/**
 * A new portal or direct message of an unlisted login shows that the user has logged
 * in from another client. A group's messages do not, as its login can be someone else's.
 */
async function hasNewLogin(
  reader: Reader,
  roomCondition: string,
  parameter: string
): Promise<boolean> {
  const rows = await reader.selectRows(
    `SELECT 1 FROM rooms JOIN bridges USING (botUserId) WHERE ${roomCondition} AND loginId IS NOT NULL
       AND (createdTs > listedTs OR (kind = 'direct' AND lastInboundTs > listedTs))
       AND loginId NOT IN (SELECT loginId FROM bridge_logins WHERE botUserId = rooms.botUserId)
     LIMIT 1`,
    [parameter]
  );
  return rows.length > 0;
}

export function hasNewLoginInRooms(
  reader: Reader,
  roomIds: readonly string[]
): Promise<boolean> {
  return hasNewLogin(reader, `roomId IN ${JSON_LIST}`, JSON.stringify(roomIds));
}

async function readDueTs(
  reader: Reader,
  bridge: Bridge
): Promise<number | null> {
  // Only the user's own action creates a room.
  if (!(await readManagementRoom(reader, bridge.botUserId))) return null;
  const record = await readBridgeRecord(reader, bridge.botUserId);
  if (!record?.checkedTs) return 0;
  if (
    bridge.isResponding &&
    (await hasNewLogin(reader, "botUserId = ?", bridge.botUserId))
  )
    return record.checkedTs + FIRST_ERROR_INTERVAL_MS;
  return bridge.isInUse
    ? record.checkedTs + getCheckIntervalMs(bridge, record.failedCheckCount)
    : null;
}

/** When each bridge is next asked for its status in the background. */
export async function readCheckSchedule(
  reader: Reader
): Promise<{ botUserId: string; dueTs: number }[]> {
  const schedule = [];
  for (const bridge of await readBridges(reader)) {
    const dueTs = await readDueTs(reader, bridge);
    if (dueTs !== null) schedule.push({ botUserId: bridge.botUserId, dueTs });
  }
  return schedule;
}
