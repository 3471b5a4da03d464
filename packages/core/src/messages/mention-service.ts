import { fetchRoomMembers, type MatrixClient } from "../matrix";
import { saveFetchedMembers } from "../rooms";
import type { Store } from "../storage";
import { readMentionCandidates, type MentionCandidate } from "./mentions";

export interface MentionService {
  getCandidates(roomId: string): Promise<MentionCandidate[]>;
  /** Stores the room's complete member list. Sync reports only recent senders. */
  fetchMembers(roomId: string): Promise<void>;
}

export function createMentionService({
  store,
  client
}: {
  store: Store;
  client: MatrixClient;
}): MentionService {
  return {
    getCandidates: roomId =>
      store.read(reader => readMentionCandidates(reader, roomId)),

    async fetchMembers(roomId) {
      const memberEvents = await fetchRoomMembers(client, roomId);
      await store.write(async transaction => {
        await saveFetchedMembers(transaction, roomId, memberEvents);
        transaction.markChanged("thread", [roomId]);
      });
    }
  };
}
