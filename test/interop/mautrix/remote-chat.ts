import { randomUUID } from "node:crypto";
import type { ApiClient } from "../../homeserver/api-client";
import type { JsonObject } from "../../homeserver/types";

export interface RemoteUser {
  remoteId: string;
  displayName: string;
  /** Absent when the user hides it. */
  phoneNumber?: string;
  ghostUserId: string;
}

export interface ChatDescription {
  /** The `channel.id` of the portal's `m.bridge` state. */
  id: string;
  isDirect: boolean;
  name?: string;
  topic?: string;
  /** Excludes the account's own user. */
  members: RemoteUser[];
}

/** A Matrix event that reached the remote network. */
export interface DeliveredEvent {
  type:
    | "message"
    | "edit"
    | "reaction"
    | "reactionRemoval"
    | "deletion"
    | "poll"
    | "vote";
  /** The remote message ID, which equals the Matrix event ID. */
  id: string;
  chatId: string;
  /** The remote ID of the message that the event replies to or acts on. */
  targetId?: string;
  /** The Matrix content, after decryption. */
  content: JsonObject;
}

interface RemoteEventOptions {
  /** Defaults to the first member. `account.self` sends from the network's own app. */
  sender?: RemoteUser;
  timestampMs?: number;
}

/** Plain text, or the content of an `m.room.message`. */
type MessageContent = string | JsonObject;

function toMatrixContent(content: MessageContent): JsonObject {
  return typeof content === "string"
    ? { msgtype: "m.text", body: content }
    : content;
}

/** A chat on the remote network. Each action resolves once the bridge has handled it. */
export class RemoteChat {
  readonly roomId: string;
  readonly description: ChatDescription;
  private readonly controlApi: ApiClient;

  private constructor(
    controlApi: ApiClient,
    description: ChatDescription,
    roomId: string
  ) {
    this.controlApi = controlApi;
    this.description = description;
    this.roomId = roomId;
  }

  static async createPortal(
    controlApi: ApiClient,
    chat: ChatDescription
  ): Promise<RemoteChat> {
    const roomId = await controlApi.post<string>("/remote-events", {
      type: "chat",
      chat
    });
    return new RemoteChat(controlApi, chat, roomId);
  }

  /** Returns the remote message ID. */
  async sendMessage(
    content: MessageContent,
    { replyToId, ...options }: RemoteEventOptions & { replyToId?: string } = {}
  ): Promise<string> {
    const id = randomUUID();
    await this.postEvent(
      {
        type: "message",
        id,
        targetId: replyToId,
        content: toMatrixContent(content)
      },
      options
    );
    return id;
  }

  editMessage(
    targetId: string,
    content: MessageContent,
    options?: RemoteEventOptions
  ): Promise<void> {
    return this.postEvent(
      { type: "edit", targetId, content: toMatrixContent(content) },
      options
    );
  }

  sendReaction(
    targetId: string,
    emoji: string,
    options?: RemoteEventOptions
  ): Promise<void> {
    return this.postEvent({ type: "reaction", targetId, emoji }, options);
  }

  deleteMessage(targetId: string, options?: RemoteEventOptions): Promise<void> {
    return this.postEvent({ type: "deletion", targetId }, options);
  }

  private async postEvent(
    event: JsonObject,
    {
      sender = this.description.members[0],
      timestampMs
    }: RemoteEventOptions = {}
  ): Promise<void> {
    await this.controlApi.post("/remote-events", {
      ...event,
      chat: this.description,
      senderId: sender?.remoteId,
      timestampMs
    });
  }
}
