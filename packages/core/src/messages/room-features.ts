import { z } from "zod";
import { parseContent, type JsonObject } from "../matrix";
import { selectValues, type Reader } from "../storage";

const MS_PER_SECOND = 1000;

/** A support level: 2 full, 1 partial, 0 unsupported, -1 dropped, -2 rejected. */
const levelSchema = z.number().catch(0);
const isSupportedSchema = levelSchema.transform(level => level > 0);
/** At level 0 a bridge still passes a file or caption on, possibly converted. */
const isAcceptedSchema = levelSchema.transform(level => level >= 0);
const limitSchema = z.number().positive().nullable().catch(null);
const durationSchema = limitSchema.transform(
  seconds => seconds && seconds * MS_PER_SECOND
);

const fileFeaturesSchema = z
  .object({
    mime_types: z.record(z.string(), isAcceptedSchema).catch({}),
    caption: isAcceptedSchema,
    max_caption_length: limitSchema,
    max_size: limitSchema
  })
  .transform(features => ({
    acceptanceByMimeType: features.mime_types,
    canHaveCaption: features.caption,
    maxCaptionLength: features.max_caption_length,
    maxSizeBytes: features.max_size
  }));

const roomFeaturesSchema = z
  .object({
    max_text_length: limitSchema,
    reply: isSupportedSchema,
    edit: isSupportedSchema,
    edit_max_age: durationSchema,
    edit_max_count: limitSchema,
    delete: isSupportedSchema,
    delete_max_age: durationSchema,
    reaction: isSupportedSchema,
    reaction_count: limitSchema,
    allowed_reactions: z.array(z.string()).min(1).nullable().catch(null),
    location_message: isSupportedSchema,
    poll: isSupportedSchema,
    poll_max_options: limitSchema,
    file: z.record(z.string(), fileFeaturesSchema).nullable().catch({})
  })
  .transform(features => ({
    maxTextLength: features.max_text_length,
    canReply: features.reply,
    canEdit: features.edit,
    editMaxAgeMs: features.edit_max_age,
    maxEditCount: features.edit_max_count,
    canDelete: features.delete,
    deleteMaxAgeMs: features.delete_max_age,
    canReact: features.reaction,
    /** Per user and message. */
    maxReactionCount: features.reaction_count,
    allowedReactions: features.allowed_reactions,
    canSendLocation: features.location_message,
    canSendPoll: features.poll,
    maxPollOptionCount: features.poll_max_options,
    /** By `msgtype`, with separate entries for voice messages and stickers. */
    files: features.file
  }));

/** What a room's network can carry. A null limit or list means no restriction. */
export type RoomFeatures = z.infer<typeof roomFeaturesSchema>;
export type FileFeatures = z.infer<typeof fileFeaturesSchema>;

export const UNRESTRICTED_FEATURES: RoomFeatures = {
  maxTextLength: null,
  canReply: true,
  canEdit: true,
  editMaxAgeMs: null,
  maxEditCount: null,
  canDelete: true,
  deleteMaxAgeMs: null,
  canReact: true,
  maxReactionCount: null,
  allowedReactions: null,
  canSendLocation: true,
  canSendPoll: true,
  maxPollOptionCount: null,
  files: null
};

export function parseRoomFeatures(content: JsonObject): RoomFeatures {
  return roomFeaturesSchema.parse(content);
}

/** The features that the room's own bridge bot has declared. Any other room is unrestricted. */
export async function readRoomFeatures(
  reader: Reader,
  roomId: string
): Promise<RoomFeatures> {
  const [content] = await selectValues<string>(
    reader,
    `SELECT content FROM room_state JOIN rooms USING (roomId)
     WHERE roomId = ? AND type = 'com.beeper.room_features' AND sender = botUserId AND content != '{}'
     ORDER BY ts DESC LIMIT 1`,
    [roomId]
  );
  return content
    ? parseRoomFeatures(parseContent(content))
    : UNRESTRICTED_FEATURES;
}
