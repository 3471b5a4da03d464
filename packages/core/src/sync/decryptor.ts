import type { RoomEvent, SyncResponse } from "../matrix";

/** What sync and history need from end-to-end encryption. Never call it inside a store transaction. */
export interface Decryptor {
  /** Has committed the keys in `response` when it resolves. The next sync request deletes them from the homeserver. */
  receiveKeys(response: SyncResponse): Promise<void>;
  /** Returns `events` in order, each one decrypted if its key is known and otherwise unchanged. */
  decryptEvents(roomId: string, events: RoomEvent[]): Promise<RoomEvent[]>;
}
