import { z } from "zod";
import { createLenientArraySchema, type JsonObject } from "../matrix";

export const PREFERENCES_EVENT_TYPE = "app.sheaf.contact";

/** The nickname in `room_preferences`, unless the room's peer in `identities` has been replaced. */
export const NICKNAME_SQL =
  "iif(peerUserId != (room_preferences.content ->> 'nicknamedUserId'), NULL, nickname)";

const preferencesSchema = z.object({
  mergeGroupId: z.string().min(1).nullable().catch(null),
  /** The other person of a native Matrix room when `mergeGroupId` was set. Null for a portal. */
  mergedUserId: z.string().min(1).nullable().catch(null),
  separatedRoomIds: createLenientArraySchema(z.string()).default([]),
  /** When the user pinned this room's network for replies. */
  pinnedTs: z.int().nullable().catch(null),
  nickname: z.string().min(1).nullable().catch(null),
  /** Like `mergedUserId`, for `nickname`. */
  nicknamedUserId: z.string().min(1).nullable().catch(null)
});

const recordSchema = preferencesSchema.extend({
  /** By field name, so that concurrent changes to different fields both survive. */
  changedTs: z.record(z.string(), z.int()).catch({})
});

const FIELDS = preferencesSchema.keyof().options;

export type RoomPreferences = z.infer<typeof preferencesSchema>;
export type PreferenceRecord = z.infer<typeof recordSchema>;
type Field = keyof RoomPreferences;

/** A missing or invalid field gets its default. */
export function parsePreferenceRecord(content: JsonObject): PreferenceRecord {
  return recordSchema.parse(content);
}

export function pickFields(
  values: Partial<RoomPreferences>,
  fields: readonly Field[]
): Partial<RoomPreferences> {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

export function listChangedFields(
  record: RoomPreferences,
  values: Partial<RoomPreferences>
): Field[] {
  return FIELDS.filter(
    field =>
      field in values &&
      JSON.stringify(values[field]) !== JSON.stringify(record[field])
  );
}

function getChangedTs(record: PreferenceRecord, field: Field): number {
  return record.changedTs[field] ?? 0;
}

/** A changed field's timestamp always increases, even if another device's clock is ahead of `nowTs`. */
export function updateRecord(
  record: PreferenceRecord,
  values: Partial<RoomPreferences>,
  nowTs: number
): PreferenceRecord {
  const changedTs = { ...record.changedTs };
  for (const field of listChangedFields(record, values))
    changedTs[field] = Math.max(nowTs, getChangedTs(record, field) + 1);
  return { ...record, ...values, changedTs };
}

/** Takes the later value of each field. `isRemoteStale` means that `record` must be uploaded. */
export function reconcileRecords(
  local: PreferenceRecord,
  remote: PreferenceRecord
): { record: PreferenceRecord; isRemoteStale: boolean } {
  const newerFields = FIELDS.filter(
    field => getChangedTs(local, field) > getChangedTs(remote, field)
  );
  const changedTs = { ...remote.changedTs };
  for (const field of newerFields)
    changedTs[field] = getChangedTs(local, field);
  return {
    record: { ...remote, ...pickFields(local, newerFields), changedTs },
    isRemoteStale: newerFields.length > 0
  };
}
