import type { ClassifiedRoom } from "../rooms";
import {
  insertRows,
  JSON_LIST,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import { refreshThreads } from "./refresh-threads";

/** The sources that may cause an automatic merge, from the most to the least current. */
const PHONE_SOURCES = [
  "roomState",
  "profile",
  "contactList",
  "lookup",
  "earlierRoomState"
] as const;

export type PhoneNumberRow = {
  roomId: string;
  source: (typeof PHONE_SOURCES)[number];
  phone: string;
};

/** Stores `rows`, and selects the number of each of `roomIds` again. */
async function savePhoneNumbers(
  transaction: Transaction,
  roomIds: readonly string[],
  rows: readonly PhoneNumberRow[]
) {
  await upsertRows(transaction, "phone_numbers", ["roomId", "source"], rows);
  await insertRows(
    transaction,
    "phone_history",
    rows.map(({ roomId, phone }) => ({ roomId, phone }))
  );
  await transaction.execute(
    `UPDATE identities SET normalizedPhone = (
       SELECT phone FROM phone_numbers JOIN json_each(?) AS sources ON sources.value = source
       WHERE roomId = identities.roomId ORDER BY sources.key LIMIT 1)
     WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(PHONE_SOURCES), JSON.stringify(roomIds)]
  );
}

/** Stores numbers that were learned outside sync, and merges the threads that then match. */
export async function applyPhoneNumbers(
  transaction: Transaction,
  rows: readonly PhoneNumberRow[]
): Promise<void> {
  if (rows.length === 0) return;
  const roomIds = rows.map(row => row.roomId);
  await savePhoneNumbers(transaction, roomIds, rows);
  await refreshThreads(transaction, roomIds);
}

/** The numbers that the stored contact lists give for `roomIds`, and that are not applied yet. */
export function readListedPhoneNumbers(
  reader: Reader,
  roomIds: readonly string[]
): Promise<PhoneNumberRow[]> {
  return reader.selectRows<PhoneNumberRow>(
    `SELECT roomId, 'contactList' AS source, phone
     FROM identities CROSS JOIN rooms USING (roomId) CROSS JOIN bridge_contacts USING (botUserId, peerUserId)
     WHERE roomId IN ${JSON_LIST} AND contactKey IS NOT NULL AND phone IS NOT (
       SELECT phone FROM phone_numbers WHERE roomId = identities.roomId AND source = 'contactList')`,
    [JSON.stringify(roomIds)]
  );
}

/** Stores the peer of each direct room. Only the proven peer of a trusted portal keeps its stored numbers. */
export async function saveIdentities(
  transaction: Transaction,
  rooms: readonly ClassifiedRoom[]
): Promise<void> {
  const peers = rooms.flatMap(({ roomId, peer }) =>
    peer ? [{ roomId, ...peer }] : []
  );
  await transaction.execute(
    `DELETE FROM identities WHERE roomId IN ${JSON_LIST}`,
    [
      JSON.stringify(
        rooms
          .filter(room => !room.botUserId || !room.peer?.contactKey)
          .map(room => room.roomId)
      )
    ]
  );
  if (peers.length === 0) return;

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
  // The peer can change a number that the state no longer reports, so any other source overrides it.
  await transaction.execute(
    `UPDATE OR REPLACE phone_numbers SET source = 'earlierRoomState'
     WHERE source = 'roomState' AND roomId IN ${JSON_LIST}`,
    [JSON.stringify(peers.filter(peer => !peer.phone).map(peer => peer.roomId))]
  );
  const roomIds = peers.map(peer => peer.roomId);
  await savePhoneNumbers(transaction, roomIds, [
    ...peers.flatMap<PhoneNumberRow>(({ roomId, phone }) =>
      phone ? { roomId, source: "roomState", phone } : []
    ),
    ...(await readListedPhoneNumbers(transaction, roomIds))
  ]);
}
