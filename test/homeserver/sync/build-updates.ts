import type { Room } from "../store/room";
import type { SyncContext } from "./context";
import { buildDeviceLists } from "./device-lists";
import {
  buildInvitedRoom,
  buildJoinedRoom,
  buildLeftRoom
} from "./room-sections";
import type { SyncResponse } from "./types";

type SyncUpdates = Pick<
  SyncResponse,
  "account_data" | "to_device" | "device_lists" | "rooms"
>;

function omitIfEmpty<Section extends object>(
  section: Section
): Section | undefined {
  return Object.values(section).some(value => value !== undefined)
    ? section
    : undefined;
}

function wrapEvents<Event>(events: Event[]): { events: Event[] } | undefined {
  return events.length > 0 ? { events } : undefined;
}

function mapRooms<Section>(
  context: SyncContext,
  buildSection: (context: SyncContext, room: Room) => Section | undefined
) {
  const sections: Record<string, Section> = {};
  for (const room of context.store.rooms.values()) {
    const section = buildSection(context, room);
    if (section) sections[room.roomId] = section;
  }
  return omitIfEmpty(sections);
}

/** Returns undefined if nothing has changed for the requester. */
export function buildUpdates(context: SyncContext): SyncUpdates | undefined {
  const { user, device } = context.requester;
  return omitIfEmpty({
    account_data: wrapEvents(user.accountData.getEventsSince(context.since)),
    to_device: wrapEvents(device?.inbox.map(({ event }) => event) ?? []),
    device_lists: omitIfEmpty(buildDeviceLists(context)),
    rooms: omitIfEmpty({
      join: mapRooms(context, buildJoinedRoom),
      invite: mapRooms(context, buildInvitedRoom),
      leave: mapRooms(context, buildLeftRoom)
    })
  });
}
