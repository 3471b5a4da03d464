import { parseContent, readObject, readStringList } from "../matrix";
import type { Reader } from "../storage";

const DEFAULT_REDACT_LEVEL = 50;
/** From this room version on, a creator outranks every power level. */
const PRIVILEGED_CREATOR_ROOM_VERSION = 12;

async function readStateEvent(reader: Reader, roomId: string, type: string) {
  const [row] = await reader.selectRows<{ sender: string; content: string }>(
    "SELECT sender, content FROM room_state WHERE roomId = ? AND type = ? AND stateKey = ''",
    [roomId, type]
  );
  return { sender: row?.sender, content: parseContent(row?.content ?? "{}") };
}

/** Whether `userId` may redact other people's events in `roomId`. */
export async function canRedactOthers(
  reader: Reader,
  roomId: string,
  userId: string
): Promise<boolean> {
  const creation = await readStateEvent(reader, roomId, "m.room.create");
  const creatorIds = [
    creation.sender,
    ...readStringList(creation.content, "additional_creators")
  ];
  if (
    Number(creation.content.room_version) >= PRIVILEGED_CREATOR_ROOM_VERSION &&
    creatorIds.includes(userId)
  )
    return true;

  const { content: levels } = await readStateEvent(
    reader,
    roomId,
    "m.room.power_levels"
  );
  const level = readObject(levels, "users")?.[userId] ?? levels.users_default;
  return Number(level ?? 0) >= Number(levels.redact ?? DEFAULT_REDACT_LEVEL);
}
