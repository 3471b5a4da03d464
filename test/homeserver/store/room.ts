import { isDeepStrictEqual } from "node:util";
import { createEventId, createRoomId } from "../identifiers";
import type { ClientEvent, JsonObject } from "../types";
import type { Stream } from "./stream";

export interface Transaction {
  /** The `clientId` of the requester that sent the event. */
  clientId: string;
  txnId: string;
}

export interface NewEvent {
  type: string;
  sender: string;
  content: JsonObject;
  stateKey?: string;
  timestamp?: number;
  transaction?: Transaction;
}

export interface StoredEvent {
  event: ClientEvent;
  position: number;
  transaction?: Transaction;
}

export interface Receipt {
  userId: string;
  type: string;
  eventId: string;
  threadId?: string;
  timestamp: number;
  position: number;
}

/** A room's data. The rules for changing it are in `rooms/`. */
export class Room {
  readonly roomId = createRoomId();
  readonly timeline: StoredEvent[] = [];
  readonly typing = { userIds: new Set<string>(), position: 0 };
  private readonly stateHistory: StoredEvent[] = [];
  private readonly receipts = new Map<string, Receipt>();

  constructor(private readonly stream: Stream) {}

  /** Repeating the current state returns the existing event. */
  appendEvent({
    type,
    sender,
    content,
    stateKey,
    timestamp = Date.now(),
    transaction
  }: NewEvent): ClientEvent {
    const replaced =
      stateKey === undefined
        ? undefined
        : this.findState(type, stateKey)?.event;
    if (
      replaced?.sender === sender &&
      isDeepStrictEqual(replaced.content, content)
    )
      return replaced;

    const event: ClientEvent = {
      event_id: createEventId(),
      room_id: this.roomId,
      type,
      sender,
      content,
      state_key: stateKey,
      origin_server_ts: timestamp,
      unsigned: replaced && {
        replaces_state: replaced.event_id,
        prev_content: replaced.content,
        prev_sender: replaced.sender
      }
    };
    const stored = { event, transaction, position: this.stream.advance() };
    this.timeline.push(stored);
    if (stateKey !== undefined) this.stateHistory.push(stored);
    return event;
  }

  findEvent(eventId: string): StoredEvent | undefined {
    return this.timeline.findLast(({ event }) => event.event_id === eventId);
  }

  /** The events after position `after`, up to and including position `until`. */
  getEventsBetween(after: number, until = Infinity): StoredEvent[] {
    return this.timeline.filter(
      ({ position }) => position > after && position <= until
    );
  }

  findState(
    type: string,
    stateKey = "",
    atPosition = Infinity
  ): StoredEvent | undefined {
    return this.stateHistory.findLast(
      ({ event, position }) =>
        position <= atPosition &&
        event.type === type &&
        event.state_key === stateKey
    );
  }

  getStateContent(type: string, stateKey = ""): JsonObject {
    return this.findState(type, stateKey)?.event.content ?? {};
  }

  getState(atPosition = Infinity): StoredEvent[] {
    const state = new Map<string, StoredEvent>();
    for (const stored of this.stateHistory) {
      if (stored.position > atPosition) break;
      state.set(
        JSON.stringify([stored.event.type, stored.event.state_key]),
        stored
      );
    }
    return [...state.values()];
  }

  /** In the order in which the memberships last changed. */
  getMemberEvents(atPosition = Infinity): StoredEvent[] {
    return this.getState(atPosition)
      .filter(isMemberEvent)
      .sort((left, right) => left.position - right.position);
  }

  getMemberIds(membership: string, atPosition = Infinity): string[] {
    return this.getMemberEvents(atPosition)
      .filter(({ event }) => event.content.membership === membership)
      .flatMap(({ event }) => event.state_key ?? []);
  }

  findMemberEvent(
    userId: string,
    atPosition = Infinity
  ): StoredEvent | undefined {
    return this.findState("m.room.member", userId, atPosition);
  }

  getMembership(userId: string, atPosition = Infinity): unknown {
    return this.findMemberEvent(userId, atPosition)?.event.content.membership;
  }

  getReceipts(): Receipt[] {
    return [...this.receipts.values()];
  }

  /** Ignores a receipt for an event before the one that the user has already read. */
  setReceipt(receipt: Omit<Receipt, "timestamp" | "position">): void {
    const key = JSON.stringify([
      receipt.userId,
      receipt.type,
      receipt.threadId
    ]);
    const previous = this.receipts.get(key);
    if (
      previous &&
      this.getEventPosition(previous.eventId) >=
        this.getEventPosition(receipt.eventId)
    )
      return;
    this.receipts.set(key, {
      ...receipt,
      timestamp: Date.now(),
      position: this.stream.advance()
    });
  }

  getEventPosition(eventId: string): number {
    return this.findEvent(eventId)?.position ?? 0;
  }

  setTyping(userId: string, isTyping: boolean): void {
    if (this.typing.userIds.has(userId) === isTyping) return;
    if (isTyping) this.typing.userIds.add(userId);
    else this.typing.userIds.delete(userId);
    this.typing.position = this.stream.advance();
  }
}

export function isMemberEvent({ event }: StoredEvent): boolean {
  return event.type === "m.room.member";
}
