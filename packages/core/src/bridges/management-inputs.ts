import { isStateEvent, readString, type RoomEvent } from "../matrix";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";

/** The end of the reply in which a bot quotes a cookie that it rejects. */
const QUOTED_INPUT_PATTERN = /: `.*` doesn't match regex .*$/s;

function readBody(event: RoomEvent): string {
  return readString(event.content, "body") ?? "";
}

function mayContainInput(event: RoomEvent, userId: string): boolean {
  return (
    event.type === "m.room.message" &&
    !isStateEvent(event) &&
    (event.sender === userId || QUOTED_INPUT_PATTERN.test(readBody(event)))
  );
}

function removeInput(event: RoomEvent, userId: string): RoomEvent {
  if (!mayContainInput(event, userId)) return event;
  if (event.sender === userId) return { ...event, content: {} };
  const body = readBody(event).replace(QUOTED_INPUT_PATTERN, "");
  return { ...event, content: { msgtype: "m.notice", body } };
}

/** Empties what the user wrote to a bot, on any device, because it can be a password. */
export async function removeManagementInputs<
  Item extends { roomId: string; event: RoomEvent }
>(
  reader: Reader,
  userId: string,
  items: readonly Item[]
): Promise<readonly Item[]> {
  const inputRoomIds = items
    .filter(({ event }) => mayContainInput(event, userId))
    .map(item => item.roomId);
  if (inputRoomIds.length === 0) return items;
  const managementRoomIds = await selectValues<string>(
    reader,
    `SELECT roomId FROM rooms WHERE roomId IN ${JSON_LIST} AND kind = 'management' AND membership != 'invite'`,
    [JSON.stringify([...new Set(inputRoomIds)])]
  );
  if (managementRoomIds.length === 0) return items;
  return items.map(item =>
    managementRoomIds.includes(item.roomId)
      ? { ...item, event: removeInput(item.event, userId) }
      : item
  );
}

/** Like `removeManagementInputs`, for events that were stored before their room was classified. */
export async function eraseStoredInputs(
  transaction: Transaction,
  managementRoomIds: readonly string[]
): Promise<void> {
  if (managementRoomIds.length === 0) return;
  await transaction.execute(
    `UPDATE events SET content = '{}', body = ''
     WHERE roomId IN ${JSON_LIST} AND type = 'm.room.message' AND content != '{}'
       AND sender = (SELECT userId FROM account)`,
    [JSON.stringify(managementRoomIds)]
  );
}
