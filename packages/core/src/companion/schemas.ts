// The formats that cross into Swift, whose types are in ios/SheafShared/Snapshot.swift and ios/SheafWatch/Reply.swift.
import { z } from "zod";
import { KNOWN_NETWORKS } from "../bridges";

/** Increment it with any incompatible change, because a watch updates later than its phone. */
export const FORMAT_VERSION = 1;

const networkLabelSchema = z.object({
  id: z.enum([...KNOWN_NETWORKS, "other"]),
  name: z.string()
});

const threadRowSchema = z.object({
  id: z.string(),
  /** The deep link that opens the thread. */
  url: z.string(),
  title: z.string(),
  isGroup: z.boolean(),
  /** Null if the avatar shows an icon. */
  initial: z.string().nullable(),
  /** "#RRGGBB". */
  avatarColor: z.string(),
  /** A file on the phone. Set only for an unread thread whose avatar is cached. */
  avatarUri: z.string().nullable(),
  /** That of the latest message. */
  network: networkLabelSchema,
  snippet: z.string(),
  /** Zero for a thread that is only marked unread. */
  unreadCount: z.int()
});

const recentMessageSchema = z.object({
  id: z.string(),
  text: z.string(),
  isOwn: z.boolean(),
  /** Set on another person's message in a group. */
  senderName: z.string().nullable(),
  network: networkLabelSchema,
  ts: z.number(),
  sendState: z.enum(["queued", "sending", "sent", "failed", "undelivered"])
});

const recentThreadSchema = z.object({
  row: threadRowSchema,
  roomIds: z.array(z.string()),
  destination: z.object({
    roomId: z.string(),
    network: networkLabelSchema,
    isBlocked: z.boolean()
  }),
  /** Oldest first. Empty while message text is hidden. */
  messages: z.array(recentMessageSchema)
});

export const snapshotSchema = z.object({
  version: z.int(),
  /** Only `ready` has threads. `locked` has their count. */
  status: z.enum(["ready", "loading", "locked", "signedOut", "error"]),
  showsText: z.boolean(),
  /** While the homeserver cannot be reached, the time of the last update from it. */
  staleSinceTs: z.number().nullable(),
  unreadThreadCount: z.int(),
  /** For the widgets, the most recently active first. */
  unreadThreads: z.array(threadRowSchema),
  /** For the watch, the most recently active first. */
  recentThreads: z.array(recentThreadSchema),
  quickReplies: z.array(z.string())
});

export const replyRequestSchema = z.object({
  version: z.int().refine(version => version === FORMAT_VERSION),
  /** The same in every delivery of one reply. */
  requestId: z.string().min(1),
  /** The destination that the watch showed. */
  roomId: z.string(),
  text: z.string().trim().min(1)
});

export const replyResultSchema = z.object({
  /** The text of a `blocked` or `drafted` reply is in the thread's draft. */
  status: z.enum(["sent", "queued", "blocked", "drafted", "failed"])
});

export type NetworkLabel = z.infer<typeof networkLabelSchema>;
export type ThreadRow = z.infer<typeof threadRowSchema>;
export type RecentMessage = z.infer<typeof recentMessageSchema>;
export type RecentThread = z.infer<typeof recentThreadSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
export type ReplyResult = z.infer<typeof replyResultSchema>;
