import type { Network } from "../bridges";

export interface Invite {
  roomId: string;
  /** Null for an unnamed room, which a bridge's direct chat can be until it is joined. */
  roomName: string | null;
  inviterId: string;
  /** Chosen by the inviter, so it proves nothing. */
  inviterName: string | null;
  isDirect: boolean;
}

/** A portal that is waiting in the join queue. */
export interface QueuedChat extends Invite {
  network: Network;
}

export interface InviteOverview {
  /** The invites that wait for the user's decision. */
  requests: Invite[];
  /** In the order of joining. */
  queuedChats: QueuedChat[];
  /** The chats that have been joined since the queue was last empty. */
  joinedChatCount: number;
}

export class JoinRefusedError extends Error {
  override name = "JoinRefusedError";
}

export interface InviteService {
  getOverview(): Promise<InviteOverview>;
  /**
   * Puts the room first in the join queue, and resolves once it is joined and stored.
   * Rejects with `JoinRefusedError`, or after a timeout that leaves the room in the queue.
   */
  joinRoom(roomId: string): Promise<void>;
  declineInvite(roomId: string): Promise<void>;
  /** The room that the tombstone of `roomId` names, or null. */
  getReplacementRoomId(roomId: string): Promise<string | null>;
}
