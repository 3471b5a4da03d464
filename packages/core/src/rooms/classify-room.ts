import { parsePortal, PORTAL_EVENT_TYPES } from "../bridges";
import { classifyNativeRoom } from "./classify-native-room";
import { classifyPortal } from "./classify-portal";
import type { AccountContext, ClassifiedRoom, RoomSnapshot } from "./types";

/** Decides from its state what a room is, who it is with, and what it is called. */
export function classifyRoom(
  room: RoomSnapshot,
  account: AccountContext
): ClassifiedRoom {
  // Newest first, because an upgraded bridge leaves its former state key behind.
  const portalEvents = room.stateEvents
    .filter(event => PORTAL_EVENT_TYPES.includes(event.type))
    .sort((first, second) => second.origin_server_ts - first.origin_server_ts);

  for (const event of portalEvents) {
    const portal = parsePortal(event, account.trustedBotIds);
    if (portal) return classifyPortal(room, portal, account);
  }
  return classifyNativeRoom(room, account);
}
