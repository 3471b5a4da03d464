import type { Reader } from "../storage";

interface Tombstone {
  roomId: string;
  replacementRoomId: string;
  sender: string;
}

/** The joined rooms that another room has replaced. */
export function readTombstones(reader: Reader): Promise<Tombstone[]> {
  return reader.selectRows<Tombstone>(
    `SELECT roomId, sender, json_extract(content, '$.replacement_room') AS replacementRoomId
     FROM rooms CROSS JOIN room_state USING (roomId)
     WHERE membership = 'join' AND type = 'm.room.tombstone' AND stateKey = ''
       AND replacementRoomId LIKE '!%'`
  );
}
