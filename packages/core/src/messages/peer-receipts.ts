import { JSON_LIST, type Reader } from "../storage";
import { buildIsOtherPersonSql } from "./participants";

/**
 * By room, the position up to which at least one other person has read. A bridge
 * bot's receipt reports delivery, not reading.
 */
export async function readPeerReadPositions(
  reader: Reader,
  roomIds: readonly string[]
): Promise<Map<string, number>> {
  if (roomIds.length === 0) return new Map();
  const rows = await reader.selectRows<{ roomId: string; position: number }>(
    `SELECT roomId, max(position) AS position
     FROM rooms CROSS JOIN peer_receipts USING (roomId) CROSS JOIN events USING (roomId, eventId)
     WHERE roomId IN ${JSON_LIST} AND ${buildIsOtherPersonSql("userId")} GROUP BY roomId`,
    [JSON.stringify([...new Set(roomIds)])]
  );
  return new Map(rows.map(row => [row.roomId, row.position]));
}
