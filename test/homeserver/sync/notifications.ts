import { readPushRules, shouldNotify } from "../store/push-rules";
import type { Room } from "../store/room";
import type { User } from "../store/users";

/** Counts push rule matches since the user's receipt, which is not the number of unread messages. */
export function countNotifications(
  room: Room,
  { userId, accountData }: User
): number {
  const rules = readPushRules(accountData);
  const readPositions = room
    .getReceipts()
    .filter(receipt => receipt.userId === userId)
    .map(receipt => room.getEventPosition(receipt.eventId));
  return room
    .getEventsBetween(Math.max(0, ...readPositions))
    .filter(
      ({ event }) =>
        event.sender !== userId && !event.unsigned?.redacted_because
    )
    .filter(
      ({ event, position }) =>
        shouldNotify(rules, event) &&
        room.getMembership(userId, position) === "join"
    ).length;
}
