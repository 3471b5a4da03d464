import { parseContent, putRoomEvent, type OutgoingEvent } from "../../matrix";
import type { EventSender } from "../../outbox";
import { createTaskQueue, type TaskQueue } from "../../runtime";
import type { Reader } from "../../storage";
import type { CryptoDependencies } from "../dependencies";
import { encryptEvent } from "./encrypt-event";
import type { MemberCache } from "./member-cache";
import { getSharingPolicy } from "./sharing-policy";

interface RoomEncryptionRow {
  encrypted: number;
  encryption: string;
  visibility: string;
}

const STATE_CONTENT_SQL =
  "coalesce((SELECT content FROM room_state WHERE roomId = rooms.roomId AND type = ? AND stateKey = ''), '{}')";

async function readRoomEncryption(
  reader: Reader,
  roomId: string
): Promise<RoomEncryptionRow> {
  const [room] = await reader.selectRows<RoomEncryptionRow>(
    `SELECT encrypted, ${STATE_CONTENT_SQL} AS encryption, ${STATE_CONTENT_SQL} AS visibility
     FROM rooms WHERE roomId = ? AND membership != 'invite'`,
    ["m.room.encryption", "m.room.history_visibility", roomId]
  );
  if (!room)
    throw new Error(`The encryption state of roomId ${roomId} is unknown`);
  return room;
}

/** Encrypts for every room that has ever been encrypted, and rejects for a room whose state has not been synced. */
export function createEventSender(
  dependencies: CryptoDependencies,
  memberCache: MemberCache
): EventSender {
  const { store, client, ensureRecentSync } = dependencies;
  const queuesByRoomId = new Map<string, TaskQueue>();

  function encryptContent(event: OutgoingEvent, room: RoomEncryptionRow) {
    const enqueueTask = queuesByRoomId.get(event.roomId) ?? createTaskQueue();
    queuesByRoomId.set(event.roomId, enqueueTask);
    return enqueueTask(async () => {
      const policy = getSharingPolicy({
        members: await memberCache.getMembers(event.roomId),
        encryption: parseContent(room.encryption),
        visibility: parseContent(room.visibility)
      });
      return encryptEvent(event, policy, dependencies);
    });
  }

  return async event => {
    // While the app was idle or suspended, the room may have become encrypted or lost a member.
    await ensureRecentSync();
    const room = await store.read(reader =>
      readRoomEncryption(reader, event.roomId)
    );
    if (!room.encrypted) return putRoomEvent(client, event);
    const content = await encryptContent(event, room);
    return putRoomEvent(client, {
      ...event,
      type: "m.room.encrypted",
      content
    });
  };
}
