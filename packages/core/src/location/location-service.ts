import type { EventQueue, NewEvent } from "../outbox";
import type { Clock } from "../runtime";
import { createLocationContent, type Position } from "./location-content";

export interface LocationService {
  /** Resolves once queued; rejects with `SendRefusedError`. */
  sendLocation(
    destination: Pick<NewEvent, "roomId" | "replyToEventId">,
    position: Position
  ): Promise<void>;
}

export function createLocationService({
  outbox,
  clock
}: {
  outbox: EventQueue;
  clock: Clock;
}): LocationService {
  return {
    async sendLocation({ roomId, replyToEventId }, position) {
      await outbox.queueEvent({
        roomId,
        replyToEventId,
        type: "m.room.message",
        content: createLocationContent(position, clock.getTime())
      });
    }
  };
}
