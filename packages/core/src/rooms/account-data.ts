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

export async function readDirectRoomIds(reader: Reader): Promise<Set<string>> {
  const roomIdsByUser =
    (await readAccountData(reader, GLOBAL_SCOPE, "m.direct")) ?? {};
  return new Set(
    Object.keys(roomIdsByUser).flatMap(userId =>
      readStringList(roomIdsByUser, userId)
    )
  );
}
