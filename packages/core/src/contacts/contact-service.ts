import { leaveRoom } from "../matrix";
import { replaceAddressBook } from "./address-book";
import { setBlocked } from "./blocking";
import { readChatNetworks, searchChats } from "./chat-search";
import { readContact } from "./contact-details";
import { createContactListService } from "./contact-list-service";
import { createDecisionService } from "./decision-service";
import type { ContactDependencies } from "./dependencies";
import { fetchGroupMembers, readGroupMembers } from "./group-members";
import { lookUpPhoneNumber } from "./phone-chats";
import { startPreferenceUploadJob } from "./preference-upload-job";
import { readSuggestions } from "./suggestions";
import type { ContactService } from "./types";

export function createContactService(
  dependencies: ContactDependencies
): ContactService {
  const { store, client, syncNow } = dependencies;
  startPreferenceUploadJob(dependencies);

  return {
    ...createDecisionService(dependencies),
    ...createContactListService(dependencies),
    getSuggestions: () => store.read(readSuggestions),
    getContact: threadId => store.read(reader => readContact(reader, threadId)),
    searchChats: query => store.read(reader => searchChats(reader, query)),
    listChatNetworks: () => store.read(readChatNetworks),
    replaceAddressBook: contacts => replaceAddressBook(dependencies, contacts),
    lookUpPhoneNumber: (botUserId, phone) =>
      lookUpPhoneNumber(dependencies, botUserId, phone),
    setBlocked: (threadId, isBlocked) =>
      setBlocked(dependencies, threadId, isBlocked),
    getGroupMembers: roomId =>
      store.read(reader => readGroupMembers(reader, roomId)),
    fetchGroupMembers: roomId => fetchGroupMembers(dependencies, roomId),
    async leaveGroup(roomId) {
      await leaveRoom(client, roomId);
      await syncNow();
    }
  };
}
