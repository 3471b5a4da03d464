import {
  eraseStoredInputs,
  PORTAL_EVENT_TYPES,
  readTrustedBotIds
} from "../bridges";
import { listSymmetricDifference, splitIntoBatches } from "../runtime";
import {
  insertRows,
  JSON_LIST,
  readOwnUserId,
  selectValues,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import { readDirectPeerIds } from "./account-data";
import { classifyRoom } from "./classify-room";
import { readRoomSnapshots } from "./room-snapshot";
import type { AccountContext, ClassifiedRoom, RoomSnapshot } from "./types";

/** Parsing phone numbers is slow, and each statement ends a JavaScript task. */
export const CLASSIFIED_ROOMS_PER_STATEMENT = 70;

export interface Reclassification {
  rooms: ClassifiedRoom[];
  /** The rooms in which a member became, or ceased to be, one of the user's own ghosts. */
  ownGhostRoomIds: string[];
}

async function readOwnGhostIds(reader: Reader): Promise<Set<string>> {
  return new Set(
    await selectValues<string>(reader, "SELECT DISTINCT userId FROM own_ghosts")
  );
}

/** Returns the ghosts that were added to or removed from the account as a whole. */
async function replaceOwnGhosts(
  transaction: Transaction,
  rooms: readonly ClassifiedRoom[]
): Promise<string[]> {
  const previousGhostIds = await readOwnGhostIds(transaction);
  await transaction.execute(
    `DELETE FROM own_ghosts WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(rooms.map(room => room.roomId))]
  );
  await insertRows(
    transaction,
    "own_ghosts",
    rooms.flatMap(({ roomId, ownGhostIds }) =>
      ownGhostIds.map(userId => ({ roomId, userId }))
    )
  );
  return listSymmetricDifference(
    previousGhostIds,
    await readOwnGhostIds(transaction)
  );
}

function claimsToBePortal({ stateEvents }: RoomSnapshot): boolean {
  return stateEvents.some(event => PORTAL_EVENT_TYPES.includes(event.type));
}

export async function readAccountContext(
  reader: Reader
): Promise<AccountContext> {
  return {
    userId: await readOwnUserId(reader),
    trustedBotIds: await readTrustedBotIds(reader),
    logins: await reader.selectRows(
      "SELECT botUserId, loginId FROM bridge_logins"
    ),
    directPeerIds: await readDirectPeerIds(reader)
  };
}

/** Classifies up to `CLASSIFIED_ROOMS_PER_STATEMENT` rooms, and stores the result. */
export async function classifyBatch(
  transaction: Transaction,
  account: AccountContext,
  snapshots: readonly RoomSnapshot[]
): Promise<ClassifiedRoom[]> {
  const rooms = snapshots.map(snapshot => classifyRoom(snapshot, account));
  await upsertRows(
    transaction,
    "rooms",
    ["roomId"],
    rooms.map(({ peer, ownGhostIds, ...columns }) => columns)
  );
  if (rooms.some(room => room.botUserId) || snapshots.some(claimsToBePortal))
    transaction.markChanged("bridges");
  return rooms;
}

/** Applies what the classification of `rooms` means for stored messages and for other rooms. */
export async function completeClassification(
  transaction: Transaction,
  rooms: ClassifiedRoom[]
): Promise<Reclassification> {
  await eraseStoredInputs(
    transaction,
    rooms.filter(room => room.kind === "management").map(room => room.roomId)
  );
  const changedGhostIds = await replaceOwnGhosts(transaction, rooms);
  if (changedGhostIds.length === 0) return { rooms, ownGhostRoomIds: [] };

  const ownGhostRoomIds = await selectValues<string>(
    transaction,
    `SELECT DISTINCT roomId FROM members WHERE userId IN ${JSON_LIST}`,
    [JSON.stringify(changedGhostIds)]
  );
  return { rooms, ownGhostRoomIds };
}

/** Classifies rooms from their stored state. */
export async function reclassifyRooms(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<Reclassification> {
  const account = await readAccountContext(transaction);
  const snapshots = await readRoomSnapshots(transaction, roomIds);
  const rooms: ClassifiedRoom[] = [];
  for (const batch of splitIntoBatches(
    snapshots,
    CLASSIFIED_ROOMS_PER_STATEMENT
  ))
    rooms.push(...(await classifyBatch(transaction, account, batch)));
  return completeClassification(transaction, rooms);
}
