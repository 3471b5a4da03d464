import { splitIntoBatches } from "../runtime";
import { insertRows, JSON_LIST, type Transaction } from "../storage";
import { listMatchKeys, type IdentityFacts } from "./match-keys";
import { NICKNAME_SQL } from "./preference-record";
import { listSearchTokens } from "./search-tokens";

/** Each statement's rows are built while SQLite stores those of the previous one. */
const ROOMS_PER_STATEMENT = 50;

interface RoomFacts extends IdentityFacts {
  isDirect: number;
  /** Found by search, but no evidence of who the peer is. */
  aliases: string[];
}

interface FactsRow {
  roomId: string;
  facts: string;
}

/** The JSON of a `RoomFacts`. */
const ROOM_FACTS_SQL = `json_object(
  'isDirect', kind = 'direct',
  'names', json_array(displayName, coalesce(addressBookName, '')),
  'aliases', json_array(coalesce(${NICKNAME_SQL}, ''), iif(botUserId IS NULL, coalesce(peerUserId, ''), '')),
  'phone', normalizedPhone,
  'formerPhones', json((SELECT json_group_array(phone) FROM phone_history
    WHERE roomId = rooms.roomId AND phone != normalizedPhone)),
  'addressBookIds', json((SELECT json_group_array(contactId) FROM address_book
    WHERE phone = normalizedPhone)))`;

/** A number that is saved under two names, such as a shared landline, names no one. */
function linkAddressBook(transaction: Transaction, roomIds: readonly string[]) {
  return transaction.execute(
    `UPDATE identities SET (addressBookName, photoUri) = (
       SELECT min(name), max(photoUri) FROM address_book WHERE phone = normalizedPhone
       GROUP BY phone HAVING count(DISTINCT name) = 1)
     WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(roomIds)]
  );
}

function createIndexRow({ roomId, facts }: FactsRow) {
  const room = JSON.parse(facts) as RoomFacts;
  const keys = room.isDirect ? listMatchKeys(room) : [];
  return {
    roomId,
    facts,
    matchKeys: keys.map(key => [key.matchKey, key.keyKind]),
    tokens: listSearchTokens([...room.names, ...room.aliases], room.phone)
  };
}

/** Replaces the match keys and search tokens of those rooms whose names or numbers changed. */
export async function indexRooms(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  await linkAddressBook(transaction, roomIds);
  const rows = await transaction.selectRows<FactsRow>(
    `SELECT roomId, ${ROOM_FACTS_SQL} AS facts
     FROM rooms LEFT JOIN identities USING (roomId) LEFT JOIN room_preferences USING (roomId)
     WHERE roomId IN ${JSON_LIST}
     EXCEPT SELECT roomId, facts FROM indexed_rooms WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(roomIds), JSON.stringify(roomIds)]
  );
  if (rows.length === 0) return;

  await transaction.execute(
    `DELETE FROM indexed_rooms WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(rows.map(row => row.roomId))]
  );
  for (const batch of splitIntoBatches(rows, ROOMS_PER_STATEMENT))
    await insertRows(transaction, "indexed_rooms", batch.map(createIndexRow));
  transaction.markChanged("contacts");
}
