import type { Network } from "../bridges";
import type { StateEvent } from "../matrix";

/** Only `direct` and `group` rooms are conversations. */
export type RoomKind = "direct" | "group" | "management" | "hidden";

export interface Member {
  userId: string;
  membership: string;
  displayName: string | null;
  avatarUrl: string | null;
}

/** The stored state from which a room is classified. */
export interface RoomSnapshot {
  roomId: string;
  stateEvents: StateEvent[];
  /** The known members that have not left. Lazy loading can omit some. */
  members: Member[];
  /** Joined and invited members, as counted by the homeserver. */
  memberCount: number | null;
}

export interface AccountContext {
  userId: string;
  trustedBotIds: ReadonlySet<string>;
  /** The logins that bridges have reported to be the user's. */
  logins: readonly { botUserId: string; loginId: string }[];
  /** By room ID, the users under whom `m.direct` lists the room. */
  directPeerIds: ReadonlyMap<string, readonly string[]>;
}

/** The other person of a direct room. */
export interface Peer {
  userId: string | null;
  /** Equal for the same remote contact on the same bridge. Null if that cannot be proven. */
  contactKey: string | null;
  /** E.164, from state that only the bridge controls. */
  phone: string | null;
}

export interface ClassifiedRoom {
  roomId: string;
  kind: RoomKind;
  network: Network;
  botUserId: string | null;
  loginId: string | null;
  remoteId: string | null;
  displayName: string;
  avatarUrl: string | null;
  createdTs: number;
  /** Set exactly when `kind` is `direct`. */
  peer: Peer | null;
  ownGhostIds: string[];
}
