import type { Room } from "../store/room";
import type { SyncContext } from "./context";
import {
  buildInvitedRoom,
  buildJoinedRoom,
  buildLeftRoom
} from "./room-sections";
import type { SyncResponse } from "./types";

type SyncUpdates = Pick<SyncResponse, "account_data" | "rooms">;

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
  return omitIfEmpty({
    account_data: wrapEvents(
      context.requester.user.accountData.getEventsSince(context.since)
    ),
    rooms: omitIfEmpty({
      join: mapRooms(context, buildJoinedRoom),
      invite: mapRooms(context, buildInvitedRoom),
      leave: mapRooms(context, buildLeftRoom)
    })
  });
}
