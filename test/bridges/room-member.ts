import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import {
  clientPath,
  type ApiClient,
  type ClientEvent,
  type JsonObject,
  type MessagesResponse
} from "../homeserver";
import type { MatrixUser } from "./matrix-user";

const PAGE_SIZE = 1000;
const TYPING_TIMEOUT_MS = 30_000;

type Actor = Pick<MatrixUser, "userId" | "api">;

export interface SendOptions {
  /** The event's `origin_server_ts`. Defaults to now. */
  timestamp?: number;
}

async function waitForNextMillisecond(): Promise<void> {
  const startTs = Date.now();
  while (Date.now() === startTs) await sleep(1);
}

/** One user acting in one room. Each method that sends an event returns the event's ID. */
export class RoomMember {
  readonly userId: string;
  private readonly api: ApiClient;

  /** `messageDefaults` is added to the content of each `m.room.message`. */
  constructor(
    user: Actor,
    readonly roomId: string,
    private readonly messageDefaults: JsonObject = {}
  ) {
    this.userId = user.userId;
    this.api = user.api;
  }

  sendText(body: string, options?: SendOptions): Promise<string> {
    return this.sendEvent(
      "m.room.message",
      { msgtype: "m.text", body },
      options
    );
  }

  sendNotice(body: string, options?: SendOptions): Promise<string> {
    return this.sendEvent(
      "m.room.message",
      { msgtype: "m.notice", body },
      options
    );
  }

  sendEvent(
    type: string,
    content: JsonObject,
    options?: SendOptions
  ): Promise<string> {
    return this.putEvent(
      clientPath`/rooms/${this.roomId}/send/${type}/${randomUUID()}`,
      type === "m.room.message"
        ? { ...this.messageDefaults, ...content }
        : content,
      options
    );
  }

  sendState(type: string, content: JsonObject, stateKey = ""): Promise<string> {
    return this.putEvent(
      clientPath`/rooms/${this.roomId}/state/${type}/${stateKey}`,
      content
    );
  }

  redact(eventId: string, reason?: string): Promise<string> {
    return this.putEvent(
      clientPath`/rooms/${this.roomId}/redact/${eventId}/${randomUUID()}`,
      { reason }
    );
  }

  async sendReceipt(eventId: string): Promise<void> {
    await this.api.post(
      clientPath`/rooms/${this.roomId}/receipt/m.read/${eventId}`
    );
  }

  async setTyping(isTyping: boolean): Promise<void> {
    await this.api.put(
      clientPath`/rooms/${this.roomId}/typing/${this.userId}`,
      { typing: isTyping, timeout: TYPING_TIMEOUT_MS }
    );
  }

  async addTag(tag: string): Promise<void> {
    await this.api.put(
      clientPath`/user/${this.userId}/rooms/${this.roomId}/tags/${tag}`,
      {}
    );
  }

  /** With a `room` rule, as a bridge mutes a chat. */
  async muteRoom(): Promise<void> {
    await this.api.put(clientPath`/pushrules/global/room/${this.roomId}`, {
      actions: []
    });
  }

  getAccountData(type: string): Promise<JsonObject> {
    return this.api.get(
      clientPath`/user/${this.userId}/rooms/${this.roomId}/account_data/${type}`
    );
  }

  invite(userId: string, extraContent?: JsonObject): Promise<string> {
    return this.sendState(
      "m.room.member",
      { ...extraContent, membership: "invite" },
      userId
    );
  }

  async join(): Promise<void> {
    await this.api.post(clientPath`/rooms/${this.roomId}/join`);
  }

  async leave(): Promise<void> {
    await this.api.post(clientPath`/rooms/${this.roomId}/leave`);
  }

  async kick(userId: string): Promise<void> {
    await this.api.post(clientPath`/rooms/${this.roomId}/kick`, {
      user_id: userId
    });
  }

  /** Invites `user`, who then joins. */
  async addMember(user: Actor): Promise<RoomMember> {
    const member = new RoomMember(user, this.roomId);
    await this.invite(user.userId);
    await member.join();
    return member;
  }

  getState(type: string, stateKey = ""): Promise<JsonObject> {
    return this.api.get(
      clientPath`/rooms/${this.roomId}/state/${type}/${stateKey}`
    );
  }

  /** The whole timeline, oldest first. */
  async getEvents(): Promise<ClientEvent[]> {
    const events: ClientEvent[] = [];
    let from: string | undefined;
    do {
      const page = await this.api.get<MessagesResponse>(
        clientPath`/rooms/${this.roomId}/messages`,
        { dir: "b", limit: PAGE_SIZE, from }
      );
      events.push(...page.chunk);
      from = page.end;
    } while (from);
    return events.reverse();
  }

  private async putEvent(
    path: string,
    content: JsonObject,
    { timestamp }: SendOptions = {}
  ): Promise<string> {
    const response = await this.api.put<{ event_id: string }>(path, content, {
      ts: timestamp
    });
    // Events with equal timestamps have no order across rooms.
    if (timestamp === undefined) await waitForNextMillisecond();
    return response.event_id;
  }
}
