// Reads single values from the `data` of a synced room, without the cost of `parseSyncedRoom`.
import { z } from "zod";
import {
  isJsonObject,
  jsonObjectSchema,
  readObject,
  stateEventSchema,
  type JsonObject,
  type StateEvent
} from "./events";

/** Leaves the depth of `content` unchecked, since a peeked event is never stored. */
const peekedStateEventSchema = z.compile(
  stateEventSchema.extend({ content: jsonObjectSchema })
);

function peekEvents(
  data: unknown,
  section: "state" | "timeline" | "account_data"
): unknown[] {
  const events = isJsonObject(data)
    ? readObject(data, section)?.events
    : undefined;
  return Array.isArray(events) ? events : [];
}

/** The timestamp of the last timeline event, or 0. Skips state, which a bridge can update in all of its rooms at once. */
export function peekLastEventTs(data: unknown): number {
  const events = peekEvents(data, "timeline");
  for (let index = events.length - 1; index >= 0; index--) {
    const event = events[index];
    if (!isJsonObject(event) || event.state_key !== undefined) continue;
    return typeof event.origin_server_ts === "number"
      ? event.origin_server_ts
      : 0;
  }
  return 0;
}

function findEventOfType(events: unknown[], type: string): unknown {
  return events.find(event => isJsonObject(event) && event.type === type);
}

/** The first state event of `type`. */
export function peekStateEvent(
  data: unknown,
  type: string
): StateEvent | undefined {
  const event =
    findEventOfType(peekEvents(data, "state"), type) ??
    findEventOfType(peekEvents(data, "timeline"), type);
  return event ? peekedStateEventSchema.safeParse(event).data : undefined;
}

/** The content of the account data event of `type`. */
export function peekAccountData(
  data: unknown,
  type: string
): JsonObject | undefined {
  const event = findEventOfType(peekEvents(data, "account_data"), type);
  return isJsonObject(event) ? readObject(event, "content") : undefined;
}
