import type { Reader } from "../storage";

interface Tombstone {
  roomId: string;
  replacementRoomId: string;
  sender: string;
  ts: number;
  isReplacementJoined: number;
}

/** The joined rooms that another room has replaced. */
export function readTombstones(reader: Reader): Promise<Tombstone[]> {
  return reader.selectRows<Tombstone>(
    `SELECT *, replacementRoomId IN (SELECT roomId FROM rooms WHERE membership = 'join') AS isReplacementJoined
     FROM (
       SELECT roomId, sender, ts, json_extract(content, '$.replacement_room') AS replacementRoomId
       FROM rooms CROSS JOIN room_state USING (roomId)
       WHERE membership = 'join' AND type = 'm.room.tombstone' AND stateKey = '')
     WHERE replacementRoomId LIKE '!%'`
  );
}
