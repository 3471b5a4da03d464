import type { JsonObject } from "../matrix";
import type { Attachment, PickedFile } from "../media";
import type { Message, SendRefusal, TimelineCursor } from "../messages";
import type { Subscribable } from "../runtime";

export type AttachmentMessage = Message & { details: Attachment };

export interface OutgoingAttachment {
  /** The destination that the user was shown. */
  roomId: string;
  replyToEventId?: string | null;
  file: PickedFile;
  caption: string;
  /** Sends a photo or video at its full quality, as a file. */
  isDocument: boolean;
  /** Fields that extend or replace those of the event's content. */
  extraContent?: JsonObject;
}

export type SharedMediaCategory = "media" | "files";

export interface SharedMediaPage {
  /** Newest first. */
  messages: AttachmentMessage[];
  nextCursor: TimelineCursor | null;
}

export interface AdjacentMedia {
  /** The next older photo or video. */
  previous: AttachmentMessage | null;
  next: AttachmentMessage | null;
}

export interface AttachmentService {
  /** Why the room or the homeserver would not take `attachment`, as far as is known before it is encoded. */
  findRefusal(attachment: OutgoingAttachment): Promise<SendRefusal | null>;
  /**
   * Copies the file into the outbox without its location metadata, and queues
   * it. Resolves once stored; rejects with `SendRefusedError`.
   */
  sendAttachment(attachment: OutgoingAttachment): Promise<void>;
  /** Emits the room of each attachment that was queued. */
  queuedRoomIds: Subscribable<string>;
  /** Null once the message has been deleted. */
  getMessage(
    roomId: string,
    messageKey: string
  ): Promise<AttachmentMessage | null>;
  /** Searches all rooms of the message's thread. A message in the outbox has no adjacent media. */
  getAdjacentMedia(roomId: string, messageKey: string): Promise<AdjacentMedia>;
  /** The stored attachments of all of a thread's rooms. */
  getSharedMedia(
    threadId: string,
    category: SharedMediaCategory,
    cursor: TimelineCursor | null
  ): Promise<SharedMediaPage>;
}
