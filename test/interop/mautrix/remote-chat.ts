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
  /** The remote message ID, which equals the Matrix event ID. */
  id: string;
  chatId: string;
  /** The Matrix content, after decryption. */
  content: JsonObject;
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

  /** With `account.self` as `sender`, the message comes from the network's own app. */
  async sendMessage(
    body: string,
    { sender = this.description.members[0] } = {}
  ): Promise<void> {
    await this.controlApi.post("/remote-events", {
      type: "message",
      id: randomUUID(),
      chat: this.description,
      senderId: sender?.remoteId,
      content: { msgtype: "m.text", body }
    });
  }
}
