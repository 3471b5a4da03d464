import { readString, type StateEvent } from "../matrix";
import { insertRows, type Transaction } from "../storage";

export function isMemberEvent(event: StateEvent): boolean {
  return event.type === "m.room.member";
}

export function createMemberRow(
  roomId: string,
  { state_key, sender, content }: StateEvent,
  syncedTs: number | null = null
) {
  return {
    roomId,
    userId: state_key,
    membership: readString(content, "membership") ?? "leave",
    sender,
    displayName: readString(content, "displayname"),
    avatarUrl: readString(content, "avatar_url"),
    syncedTs
  };
}

/** Stores the names of past senders. History never changes the current state. */
export function saveHistoricMembers(
  transaction: Transaction,
  roomId: string,
  stateEvents: readonly StateEvent[]
): Promise<void> {
  const rows = stateEvents.filter(isMemberEvent).map(event => ({
    ...createMemberRow(roomId, event),
    membership: "unknown"
  }));
  return insertRows(transaction, "members", rows);
}

/** Adds the members that sync has not reported. What sync has reported may be newer, so it stays. */
export function saveFetchedMembers(
  transaction: Transaction,
  roomId: string,
  memberEvents: readonly StateEvent[]
): Promise<void> {
  return insertRows(
    transaction,
    "members",
    memberEvents.map(event => createMemberRow(roomId, event)),
    `ON CONFLICT (roomId, userId) DO UPDATE
     SET membership = excluded.membership, displayName = excluded.displayName, avatarUrl = excluded.avatarUrl
     WHERE membership = 'unknown'`
  );
}
