import type { Network } from "../bridges";
import type {
  PreferenceChange,
  ThreadKind,
  ThreadRoom,
  ThreadSummary
} from "../threads";

export type MatchReason =
  | "addressBook"
  | "numberVariant"
  | "numberInName"
  | "formerNumber"
  | "sameName"
  | "similarName";

/** A pending suggestion. A merged or rejected pair is recorded in its rooms' preferences. */
export interface MergeSuggestion {
  id: string;
  threadA: ThreadSummary;
  threadB: ThreadSummary;
  reason: MatchReason;
}

export interface SuggestionList {
  /** Up to 30, the strongest reason first. */
  suggestions: MergeSuggestion[];
  totalCount: number;
}

/** A person's account on one network. `roomId` is the one of `roomIds` that is in use. */
export interface Identity extends ThreadRoom {
  roomIds: string[];
}

export interface Contact {
  thread: ThreadSummary;
  nickname: string | null;
  identities: Identity[];
  /** `unavailable` for a group, a note to self or an unknown peer. */
  blockState: "blocked" | "unblocked" | "unavailable";
}

export interface GroupMember {
  userId: string;
  name: string;
  avatarUrl: string | null;
  role: "self" | "member" | "invited";
}

/** Pass it to `undoDecision`. */
export type UndoToken = readonly PreferenceChange[];

export interface AddressBookContact {
  contactId: string;
  name: string;
  /** As the user saved them, national or international. */
  phoneNumbers: string[];
  /** An image on the device. */
  photoUri: string | null;
}

export interface BridgeReference {
  botUserId: string;
  network: Network;
}

export interface ContactListStatus extends BridgeReference {
  /** The provisioning URL. Null if neither the well-known file nor the user names one. */
  url: string | null;
  isCustomUrl: boolean;
  hasFailed: boolean;
  contactCount: number;
}

export interface ChatQuery {
  text: string;
  network: Network | null;
  kind?: ThreadKind;
}

/** These apply at once, also offline, and are written to account data when online. */
export interface DecisionService {
  /** Rejects unless both threads are direct chats. */
  mergeThreads(
    firstThreadId: string,
    secondThreadId: string
  ): Promise<UndoToken>;
  keepThreadsSeparate(
    firstThreadId: string,
    secondThreadId: string
  ): Promise<UndoToken>;
  /** Moves `roomIds`, which share a thread, to a thread of their own. */
  unmergeRooms(roomIds: readonly string[]): Promise<UndoToken>;
  undoDecision(token: UndoToken): Promise<void>;
  /** Blank text removes the nickname. */
  setNickname(threadId: string, text: string): Promise<void>;
}

export interface ContactListService {
  getContactLists(): Promise<ContactListStatus[]>;
  /** Null removes the user's URL. Rejects with `WrongBridgeError` or a request error, and then saves nothing. */
  setContactListUrl(botUserId: string, url: string | null): Promise<void>;
}

export interface ContactService extends DecisionService, ContactListService {
  getSuggestions(): Promise<SuggestionList>;
  /** Null when the thread no longer exists. */
  getContact(threadId: string): Promise<Contact | null>;
  /** Up to 50 threads, most recently active first. */
  searchChats(query: ChatQuery): Promise<ThreadSummary[]>;
  listChatNetworks(): Promise<Network[]>;
  /** Nothing of `contacts` leaves the device. An empty list removes the stored copy. */
  replaceAddressBook(contacts: readonly AddressBookContact[]): Promise<void>;
  /** Sends `phone` to the bridge's network. Resolves with the stored room that has this number, or null. */
  lookUpPhoneNumber(botUserId: string, phone: string): Promise<string | null>;
  setBlocked(threadId: string, isBlocked: boolean): Promise<void>;
  /** The stored members, which lazy loading can leave incomplete. */
  getGroupMembers(roomId: string): Promise<GroupMember[]>;
  fetchGroupMembers(roomId: string): Promise<GroupMember[]>;
  leaveGroup(roomId: string): Promise<void>;
}

export interface PhoneContact {
  phone: string;
  name: string;
  photoUri: string | null;
}

export interface RecipientResults {
  /** The query as an E.164 number or a Matrix ID, if it is one. */
  phone: string | null;
  userId: string | null;
  /** The address book and contact list entries that have no chat on the query's network. */
  contacts: PhoneContact[];
}

/** A method that opens a chat resolves with its room ID, and rejects with `NewChatError`, `BridgeCommandError` or a request error. */
export interface NewChatService {
  /** The connected bridges whose networks address people by phone number. */
  listPhoneBridges(): Promise<BridgeReference[]>;
  searchRecipients(query: ChatQuery): Promise<RecipientResults>;
  /** Pins the network of `roomId` if its thread replies on another. Starting a chat does the same. */
  routeRepliesToRoom(roomId: string): Promise<string>;
  startPhoneChat(botUserId: string, phone: string): Promise<string>;
  startMatrixChat(userId: string): Promise<string>;
  /** Checks that `userId` can be invited. */
  fetchInvitee(userId: string): Promise<GroupMember>;
  createMatrixGroup(name: string, userIds: readonly string[]): Promise<string>;
}
