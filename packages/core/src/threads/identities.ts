import type { ClassifiedRoom } from "../rooms";
import {
  insertRows,
  JSON_LIST,
  upsertRows,
  type Transaction
} from "../storage";

/** The sources that may cause an automatic merge, most trusted first. Room state is never out of date. */
const PHONE_SOURCES = ["roomState", "profile"] as const;

export type PhoneNumberRow = {
  roomId: string;
  source: (typeof PHONE_SOURCES)[number];
  phone: string;
};

/** The caller regroups the rooms afterwards. */
export async function savePhoneNumbers(
  transaction: Transaction,
  rows: readonly PhoneNumberRow[]
): Promise<void> {
  if (rows.length === 0) return;
  await upsertRows(transaction, "phone_numbers", ["roomId", "source"], rows);
  await transaction.execute(
    `UPDATE identities SET normalizedPhone = (
       SELECT phone FROM phone_numbers JOIN json_each(?) AS sources ON sources.value = source
       WHERE roomId = identities.roomId ORDER BY sources.key LIMIT 1)
     WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(PHONE_SOURCES), JSON.stringify(rows.map(row => row.roomId))]
  );
}

/** Stores the peer of each direct room, and forgets it for a room that is no longer direct. */
export async function saveIdentities(
  transaction: Transaction,
  rooms: readonly ClassifiedRoom[]
): Promise<void> {
  const peers = rooms.flatMap(({ roomId, peer }) =>
    peer ? [{ roomId, ...peer }] : []
  );
  await transaction.execute(
    `DELETE FROM identities WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(rooms.filter(room => !room.peer).map(room => room.roomId))]
  );
  await insertRows(
    transaction,
    "identities",
    peers.map(({ roomId, userId, contactKey }) => ({
      roomId,
      peerUserId: userId,
      contactKey
    })),
    `ON CONFLICT (roomId) DO UPDATE SET
       peerUserId = excluded.peerUserId,
       contactKey = excluded.contactKey,
       profileFetchedTs = iif(peerUserId = excluded.peerUserId, profileFetchedTs, 0)`
  );
  await savePhoneNumbers(
    transaction,
    peers.flatMap(({ roomId, phone }) =>
      phone ? [{ roomId, source: "roomState", phone }] : []
    )
  );
}
