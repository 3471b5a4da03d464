import { selectValues, type Reader, type Transaction } from "../storage";

export type JoinStatus = "pending" | "joined" | "refused";

export interface QueueEntry {
  roomId: string;
  source: "bridge" | "user";
  status: JoinStatus;
  viaServerName: string | null;
  failureCount: number;
}

/** For `join_queue` with `rooms`: the user's latest choice goes first, and spaces and failing rooms last. */
export const QUEUE_ORDER_SQL =
  "ORDER BY failureCount, requestedTs DESC, kind IS 'hidden', join_queue.id";

/** A pending room can be joined meanwhile by another device or by double puppeting. */
const IS_WAITING_SQL = `status = 'pending' AND membership IS NOT 'join'
  AND (source != 'bridge' OR membership = 'invite')`;

export async function readNextEntry(
  reader: Reader
): Promise<QueueEntry | undefined> {
  const [entry] = await reader.selectRows<QueueEntry>(
    `SELECT join_queue.* FROM join_queue LEFT JOIN rooms USING (roomId)
     WHERE ${IS_WAITING_SQL} ${QUEUE_ORDER_SQL} LIMIT 1`
  );
  return entry;
}

export async function updateEntry(
  transaction: Transaction,
  { roomId, status, failureCount }: QueueEntry
): Promise<void> {
  await transaction.execute(
    "UPDATE join_queue SET status = ?, failureCount = ? WHERE roomId = ?",
    [status, failureCount, roomId]
  );
  transaction.markChanged("invites");
}

export async function countJoinedChats(reader: Reader): Promise<number> {
  const [count = 0] = await selectValues<number>(
    reader,
    `SELECT count(*) FROM join_queue JOIN rooms USING (roomId)
     WHERE source = 'bridge' AND kind != 'hidden' AND (status = 'joined' OR membership = 'join')`
  );
  return count;
}

/** The entries that an empty queue no longer needs. */
export function readFinishedRoomIds(reader: Reader): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT roomId FROM join_queue LEFT JOIN rooms USING (roomId)
     WHERE membership IS NOT 'invite' AND (source = 'bridge' OR status = 'joined' OR membership = 'join')`
  );
}
