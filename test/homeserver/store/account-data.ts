import type { JsonObject } from "../types";
import type { Stream } from "./stream";

interface AccountDataKey {
  type: string;
  /** Absent for global account data. */
  roomId?: string;
}

interface AccountDataEntry extends AccountDataKey {
  content: JsonObject;
  position: number;
}

function serializeKey({ type, roomId }: AccountDataKey): string {
  return JSON.stringify([roomId, type]);
}

export class AccountData {
  private readonly entries = new Map<string, AccountDataEntry>();

  constructor(private readonly stream: Stream) {}

  get(key: AccountDataKey): JsonObject | undefined {
    return this.entries.get(serializeKey(key))?.content;
  }

  set(key: AccountDataKey, content: JsonObject): void {
    this.entries.set(serializeKey(key), {
      ...key,
      content,
      position: this.stream.advance()
    });
  }

  getEventsSince(position: number, roomId?: string) {
    return [...this.entries.values()]
      .filter(entry => entry.roomId === roomId && entry.position > position)
      .map(({ type, content }) => ({ type, content }));
  }
}
