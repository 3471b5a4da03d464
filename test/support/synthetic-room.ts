import type { JsonObject, RoomEvent } from "@sheaf/core/matrix";
import { createTimelineService } from "@sheaf/core/messages";
import { storeTimelineEvents } from "@sheaf/core/sync";
import { openNodeDatabase } from "../fakes/node-databases";
import { registerCleanup } from "./cleanup";
import { createSyntheticAccount } from "./synthetic-account";

export const CONTACT_ID = "@signal_1:example.org";

export type SyntheticEvent = Partial<RoomEvent> &
  Pick<RoomEvent, "event_id" | "content"> & { roomId?: string };

/** Two portals, `!a` and `!b`, that take events which a homeserver would reorder or refuse. */
export async function createSyntheticRooms() {
  const account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  const { store } = account;
  registerCleanup(() => store.close());
  await account.syncPortals([
    { roomId: "!a", network: "signal", remoteId: "1", name: "Mira" },
    { roomId: "!b", network: "signal", remoteId: "2", name: "Jo" }
  ]);

  /** Stores each event in a transaction of its own. Its timestamp is also its position. */
  async function storeEvents(events: readonly SyntheticEvent[]) {
    for (const { roomId = "!a", ...fields } of events) {
      const event = {
        type: "m.room.message",
        sender: CONTACT_ID,
        origin_server_ts: 10,
        ...fields
      };
      const ts = event.origin_server_ts;
      await store.write(transaction =>
        storeTimelineEvents(transaction, "@me:example.org", [
          { roomId, position: ts, ts, event }
        ])
      );
    }
  }

  return {
    store,
    storeEvents,
    timeline: createTimelineService(store),
    syncRoom: (section: JsonObject) => account.syncRooms({ "!a": section })
  };
}
