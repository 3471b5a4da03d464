import { groupByKey } from "../runtime";
import type { Reader } from "../storage";
import { assembleThread, readThreadRooms, type ThreadRoom } from "../threads";
import { readBlockState } from "./blocking";
import type { Contact, Identity } from "./types";

/** Several logins can each have a room with the same account. `rooms` is most recently active first. */
function listIdentities(rooms: readonly ThreadRoom[]): Identity[] {
  const roomsByAccount = groupByKey(
    rooms,
    room => `${room.network} ${room.handle ?? room.roomId}`
  );
  return [...roomsByAccount.keys()].sort().flatMap(account => {
    const accountRooms = roomsByAccount.get(account) ?? [];
    const activeRoom =
      accountRooms.find(room => room.bridgeState === "connected") ??
      accountRooms[0];
    return activeRoom
      ? { ...activeRoom, roomIds: accountRooms.map(room => room.roomId) }
      : [];
  });
}

export async function readContact(
  reader: Reader,
  threadId: string
): Promise<Contact | null> {
  const rows = await readThreadRooms(reader, [threadId]);
  const thread = assembleThread(rows);
  if (!thread) return null;
  return {
    thread,
    nickname: rows.find(row => row.nickname)?.nickname ?? null,
    identities: listIdentities(thread.rooms),
    blockState: await readBlockState(reader, threadId)
  };
}
