import { putRoomEvent, type MatrixClient } from "../matrix";
import { selectValues, type Store } from "../storage";
import type { EventSender } from "./room-queue";

/** Sends only to a room that is known to be unencrypted. */
export function createPlaintextSender(
  store: Store,
  client: MatrixClient
): EventSender {
  return async event => {
    const [encrypted] = await store.read(reader =>
      selectValues<number>(
        reader,
        "SELECT encrypted FROM rooms WHERE roomId = ?",
        [event.roomId]
      )
    );
    if (encrypted !== 0)
      throw new Error(`roomId ${event.roomId} is encrypted or unknown`);
    return putRoomEvent(client, event);
  };
}
