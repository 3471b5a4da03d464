import {
  parseContent,
  readStringList,
  type BasicEvent,
  type JsonObject
} from "../matrix";
import {
  selectValues,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";

/** The `roomId` of account data that belongs to no room. */
export const GLOBAL_SCOPE = "";

export function saveAccountData(
  transaction: Transaction,
  events: readonly (BasicEvent & { roomId: string })[]
): Promise<void> {
  const rows = events.map(({ roomId, type, content }) => ({
    roomId,
    type,
    content: JSON.stringify(content)
  }));
  return upsertRows(transaction, "account_data", ["roomId", "type"], rows);
}

export async function readAccountData(
  reader: Reader,
  roomId: string,
  type: string
): Promise<JsonObject | undefined> {
  const [content] = await selectValues<string>(
    reader,
    "SELECT content FROM account_data WHERE roomId = ? AND type = ?",
    [roomId, type]
  );
  return content ? parseContent(content) : undefined;
}

/** By room ID, the users under whom `m.direct` lists the room. */
export async function readDirectPeerIds(
  reader: Reader
): Promise<Map<string, string[]>> {
  const roomIdsByUser =
    (await readAccountData(reader, GLOBAL_SCOPE, "m.direct")) ?? {};
  const peerIds = new Map<string, string[]>();
  for (const userId of Object.keys(roomIdsByUser)) {
    for (const roomId of readStringList(roomIdsByUser, userId))
      peerIds.set(roomId, [...(peerIds.get(roomId) ?? []), userId]);
  }
  return peerIds;
}
