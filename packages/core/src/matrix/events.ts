import { z } from "zod";

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Accepts any object without copying it. */
export const jsonObjectSchema = z.custom<JsonObject>(isJsonObject);

/** SQLite's JSON functions fail above 1,000 levels, and `JSON.stringify` recurses. */
const MAX_CONTENT_DEPTH = 64;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return true;
  if (maxDepth === 0) return false;
  for (const key in value) {
    if (!isWithinDepth((value as JsonObject)[key], maxDepth - 1)) return false;
  }
  return true;
}

/** Dropping the whole event would let its sender hide that they have joined or left. */
function removeDeepFields(content: JsonObject): JsonObject {
  if (isWithinDepth(content, MAX_CONTENT_DEPTH)) return content;
  return Object.fromEntries(
    Object.entries(content).filter(([, value]) =>
      isWithinDepth(value, MAX_CONTENT_DEPTH - 1)
    )
  );
}

const contentSchema = jsonObjectSchema.transform(removeDeepFields);

/** An array whose invalid items are dropped, so that one bad event cannot stop sync. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform(items => items.filter(item => item !== null));
}

/** Account data and ephemeral events. */
export const basicEventSchema = z.object({
  type: z.string(),
  content: contentSchema
});

/** The stripped state of an invite has no timestamp. */
const timestampSchema = z.int().nonnegative().catch(0);

export const stateEventSchema = basicEventSchema.extend({
  sender: z.string(),
  state_key: z.string(),
  origin_server_ts: timestampSchema
});

export const roomEventSchema = basicEventSchema.extend({
  event_id: z.string(),
  sender: z.string(),
  origin_server_ts: timestampSchema,
  state_key: z.string().optional(),
  redacts: z.string().optional().catch(undefined),
  unsigned: jsonObjectSchema.optional().catch(undefined)
});

export type BasicEvent = z.infer<typeof basicEventSchema>;
export type StateEvent = z.infer<typeof stateEventSchema>;
export type RoomEvent = z.infer<typeof roomEventSchema> & {
  /** Set only by decryption: the Curve25519 key of the device that encrypted the event. */
  senderKey?: string;
};

export function isStateEvent(
  event: RoomEvent
): event is RoomEvent & StateEvent {
  return event.state_key !== undefined;
}

/** A non-empty string from event content, which any sender can fill with any type. */
export function readString(
  content: JsonObject | undefined,
  key: string
): string | null {
  const value = content?.[key];
  return typeof value === "string" && value !== "" ? value : null;
}

export function readObject(
  content: JsonObject | undefined,
  key: string
): JsonObject | undefined {
  const value = content?.[key];
  return isJsonObject(value) ? value : undefined;
}

export function readStringList(
  content: JsonObject | undefined,
  key: string
): string[] {
  const value = content?.[key];
  return Array.isArray(value)
    ? value.filter(item => typeof item === "string")
    : [];
}

/** Parses a `content` column. */
export function parseContent(json: string): JsonObject {
  return JSON.parse(json) as JsonObject;
}
