import { z } from "zod";
import { MatrixError } from "../errors";
import type { StoredEvent } from "../store/room";

export const eventFilterSchema = z.object({
  limit: z.number().default(10),
  types: z.array(z.string()).optional(),
  not_types: z.array(z.string()).default([]),
  lazy_load_members: z.boolean().default(false),
  include_redundant_members: z.boolean().default(false)
});

export const syncFilterSchema = z.object({
  room: z
    .object({
      include_leave: z.boolean().default(false),
      state: eventFilterSchema.prefault({}),
      timeline: eventFilterSchema.prefault({}),
      ephemeral: eventFilterSchema.prefault({})
    })
    .prefault({})
});

export type EventFilter = z.infer<typeof eventFilterSchema>;
export type SyncFilter = z.infer<typeof syncFilterSchema>;

export function parseFilterJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new MatrixError(400, "M_NOT_JSON", `Invalid filter JSON: ${json}`);
  }
}

export function allowsType(filter: EventFilter, type: string): boolean {
  const matchesType = (pattern: string) =>
    pattern.endsWith("*")
      ? type.startsWith(pattern.slice(0, -1))
      : type === pattern;
  return (
    (filter.types?.some(matchesType) ?? true) &&
    !filter.not_types.some(matchesType)
  );
}

export function filterEvents(
  events: StoredEvent[],
  filter: EventFilter
): StoredEvent[] {
  return events.filter(({ event }) => allowsType(filter, event.type));
}
