import { readThreadSummaries, savePinnedNetwork } from "../threads";
import type { ContactDependencies } from "./dependencies";
import {
  createMatrixGroup,
  fetchInvitee,
  startMatrixChat
} from "./matrix-chats";
import { readPhoneBridges, startPhoneChat } from "./phone-chats";
import { searchRecipients } from "./recipient-search";
import type { NewChatService } from "./types";

export function createNewChatService(
  dependencies: ContactDependencies
): NewChatService {
  const { store, clock } = dependencies;

  function routeRepliesToRoom(roomId: string): Promise<string> {
    return store.write(async transaction => {
      const [thread] = await readThreadSummaries(transaction, [roomId]);
      const room = thread?.rooms.find(candidate => candidate.roomId === roomId);
      if (room && thread?.replyRoute.network !== room.network)
        await savePinnedNetwork(
          transaction,
          roomId,
          room.network,
          clock.getTime()
        );
      return roomId;
    });
  }

  return {
    routeRepliesToRoom,
    listPhoneBridges: () => store.read(readPhoneBridges),
    searchRecipients: query =>
      store.read(reader => searchRecipients(reader, query)),
    startPhoneChat: (botUserId, phone) =>
      startPhoneChat(dependencies, botUserId, phone).then(routeRepliesToRoom),
    startMatrixChat: userId =>
      startMatrixChat(dependencies, userId).then(routeRepliesToRoom),
    fetchInvitee: userId => fetchInvitee(dependencies, userId),
    createMatrixGroup: (name, userIds) =>
      createMatrixGroup(dependencies, name, userIds)
  };
}
