import type { ClientEvent } from "../homeserver";
import { waitUntil } from "../support/wait-until";
import type { RoomMember } from "./room-member";

export interface Chat {
  roomId: string;
  /** The user under test, acting from outside the app. */
  user: RoomMember;
  /** The bridge bot, or the contact who started a chat on Matrix. */
  creator: RoomMember;
  /** The whole timeline, oldest first. */
  getEvents(): Promise<ClientEvent[]>;
  /** The `m.room.message` events that the user sent, oldest first. */
  getUserMessages(): Promise<ClientEvent[]>;
  getUserTexts(): Promise<string[]>;
  /** Resolves with the first matching event, which may already be in the room. */
  waitForEvent(
    predicate: (event: ClientEvent) => boolean
  ): Promise<ClientEvent>;
  waitForUserText(text: string): Promise<ClientEvent>;
}

export interface DirectChat extends Chat {
  contact: RoomMember;
}

export interface GroupChat extends Chat {
  getMember(name: string): RoomMember;
}

export interface InviteOptions {
  /** Whether the user joins at once, as if on another device. Defaults to true. */
  acceptInvite?: boolean;
}

/** `reader` must be joined; `user` may still be invited. */
export function createChat({
  reader,
  user
}: {
  reader: RoomMember;
  user: RoomMember;
}): Chat {
  const isUserMessage = (event: ClientEvent) =>
    event.type === "m.room.message" && event.sender === user.userId;
  const getUserMessages = async () =>
    (await reader.getEvents()).filter(isUserMessage);

  function waitForEvent(
    predicate: (event: ClientEvent) => boolean,
    description = "a matching event"
  ) {
    return waitUntil(async () => {
      const event = (await reader.getEvents()).find(predicate);
      if (!event) throw new Error(`Room ${reader.roomId} lacks ${description}`);
      return event;
    });
  }

  return {
    roomId: reader.roomId,
    creator: reader,
    user,
    getEvents: () => reader.getEvents(),
    getUserMessages,
    getUserTexts: async () =>
      (await getUserMessages()).map(event => String(event.content.body)),
    waitForEvent,
    waitForUserText: text =>
      waitForEvent(
        event => isUserMessage(event) && event.content.body === text,
        `the user's message "${text}"`
      )
  };
}

export function createMemberLookup(
  membersByName: Map<string, RoomMember>
): GroupChat["getMember"] {
  return name => {
    const member = membersByName.get(name);
    if (!member)
      throw new Error(
        `No member is named "${name}"; the names are ${[...membersByName.keys()].join(", ")}`
      );
    return member;
  };
}
