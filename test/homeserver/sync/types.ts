import type { BasicEvent, ClientEvent, ToDeviceEvent } from "../types";

export type StrippedEvent = Pick<
  ClientEvent,
  "type" | "state_key" | "sender" | "content"
>;

export interface LeftRoom {
  timeline: { events: ClientEvent[]; limited: boolean; prev_batch: string };
  state: { events: ClientEvent[] };
}

export interface JoinedRoom extends LeftRoom {
  ephemeral: { events: BasicEvent[] };
  account_data: { events: BasicEvent[] };
  summary: {
    "m.heroes"?: string[];
    "m.joined_member_count"?: number;
    "m.invited_member_count"?: number;
  };
  unread_notifications: { notification_count: number; highlight_count: number };
}

export interface InvitedRoom {
  invite_state: { events: StrippedEvent[] };
}

export interface DeviceLists {
  changed?: string[];
  left?: string[];
}

/** As in Synapse, an empty section is absent. */
export interface SyncResponse {
  next_batch: string;
  account_data?: { events: BasicEvent[] };
  to_device?: { events: ToDeviceEvent[] };
  device_lists?: DeviceLists;
  device_one_time_keys_count: Record<string, number>;
  device_unused_fallback_key_types: string[];
  rooms?: {
    join?: Record<string, JoinedRoom>;
    invite?: Record<string, InvitedRoom>;
    leave?: Record<string, LeftRoom>;
  };
}
