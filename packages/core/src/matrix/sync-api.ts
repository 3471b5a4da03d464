import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import {
  basicEventSchema,
  createLenientArraySchema,
  isJsonObject,
  jsonObjectSchema,
  roomEventSchema,
  stateEventSchema
} from "./events";

const LONG_POLL_MS = 30_000;
const LONG_POLL_GRACE_MS = 15_000;
const CATCH_UP_TIMEOUT_MS = 2 * 60_000;
const INITIAL_SYNC_TIMEOUT_MS = 10 * 60_000;
const INITIAL_TIMELINE_LIMIT = 10;
const INCREMENTAL_TIMELINE_LIMIT = 20;

function createEventListSchema<Event>(eventSchema: z.ZodType<Event>) {
  return z
    .object({ events: createLenientArraySchema(eventSchema) })
    .transform(section => section.events)
    .default([])
    .catch([]);
}

const countSchema = z.int().nonnegative().optional().catch(undefined);

const syncedRoomSchema = z.object({
  state: createEventListSchema(stateEventSchema),
  invite_state: createEventListSchema(stateEventSchema),
  ephemeral: createEventListSchema(basicEventSchema),
  account_data: createEventListSchema(basicEventSchema),
  timeline: z
    .object({
      events: createLenientArraySchema(roomEventSchema),
      limited: z.boolean().optional().catch(undefined),
      prev_batch: z.string().optional().catch(undefined)
    })
    .catch({ events: [] }),
  summary: z
    .object({
      "m.joined_member_count": countSchema,
      "m.invited_member_count": countSchema
    })
    .optional()
    .catch(undefined),
  unread_notifications: z
    .object({ notification_count: countSchema })
    .optional()
    .catch(undefined)
});

/** A large sync validates tens of thousands of events. */
const compiledRoomSchema = z.compile(syncedRoomSchema);

const roomMapSchema = jsonObjectSchema.default({});
const userIdListSchema = createLenientArraySchema(z.string()).default([]);

/** Rooms stay unvalidated until `parseSyncedRoom`, so that a large response is validated in batches. */
export const syncResponseSchema = z.object({
  next_batch: z.string(),
  account_data: createEventListSchema(basicEventSchema),
  to_device: createEventListSchema(
    basicEventSchema.extend({ sender: z.string() })
  ),
  device_lists: z
    .object({ changed: userIdListSchema, left: userIdListSchema })
    .prefault({}),
  device_one_time_keys_count: z.record(z.string(), z.int()).default({}),
  // Absent if the homeserver does not support fallback keys.
  device_unused_fallback_key_types: z
    .array(z.string())
    .optional()
    .catch(undefined),
  rooms: z
    .object({
      join: roomMapSchema,
      invite: roomMapSchema,
      leave: roomMapSchema
    })
    .prefault({})
});

export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type Membership = keyof SyncResponse["rooms"];

/** Whether `response` has to-device messages or changed device lists. */
export function hasKeyChanges({
  to_device,
  device_lists
}: SyncResponse): boolean {
  return [to_device, device_lists.changed, device_lists.left].some(
    list => list.length > 0
  );
}

export interface SyncedRoom extends z.infer<typeof syncedRoomSchema> {
  roomId: string;
  membership: Membership;
}

export function parseSyncedRoom(
  roomId: string,
  membership: Membership,
  data: unknown
): SyncedRoom {
  return {
    roomId,
    membership,
    ...compiledRoomSchema.parse(isJsonObject(data) ? data : {})
  };
}

interface SyncRequest {
  /** Null for the initial sync. */
  since: string | null;
  isLongPoll: boolean;
  signal: AbortSignal;
}

function getTimeoutMs({ since, isLongPoll }: SyncRequest): number {
  if (isLongPoll) return LONG_POLL_MS + LONG_POLL_GRACE_MS;
  return since ? CATCH_UP_TIMEOUT_MS : INITIAL_SYNC_TIMEOUT_MS;
}

export function fetchSync(
  client: MatrixClient,
  request: SyncRequest
): Promise<SyncResponse> {
  const filter = {
    presence: { not_types: ["*"] },
    room: {
      // Without redundant members, Synapse omits those that it sent in a response that never arrived.
      state: { lazy_load_members: true, include_redundant_members: true },
      timeline: {
        limit: request.since
          ? INCREMENTAL_TIMELINE_LIMIT
          : INITIAL_TIMELINE_LIMIT
      }
    }
  };
  return client.sendRequest({
    method: "GET",
    path: buildClientPath`/sync`,
    query: {
      since: request.since ?? undefined,
      timeout: request.isLongPoll ? LONG_POLL_MS : 0,
      filter: JSON.stringify(filter),
      set_presence: "offline"
    },
    schema: syncResponseSchema,
    timeoutMs: getTimeoutMs(request),
    signal: request.signal
  });
}
