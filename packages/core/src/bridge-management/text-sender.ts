import type { OutgoingEvent } from "../matrix";
import { findContentRefusal, UNRESTRICTED_FEATURES } from "../messages";
import { upsertRows } from "../storage";
import type { BotRoom } from "./bot-messages";
import type { BridgeDependencies } from "./dependencies";
import { BotTextTooLongError } from "./errors";
import { retryAfterRateLimit } from "./rate-limit";
import {
  redactPendingSecrets,
  type PendingRedaction
} from "./secret-redaction";

const TXN_ID_BYTES = 16;

export interface SentText extends BotRoom {
  eventId: string;
}

export type TextSender = (
  room: BotRoom,
  text: string,
  options?: { isSecret: boolean }
) => Promise<SentText>;

/** Sends without the outbox, so that the text is never stored. A secret is redacted once the bot has read it. */
export function createTextSender(dependencies: BridgeDependencies): TextSender {
  const { store, sendEvent, createJob, createRandomHex, clock } = dependencies;
  const redactionJob = createJob("bridges.redactions", () =>
    redactPendingSecrets(dependencies)
  );

  // Precedes the request, so that neither a crash nor a lost response leaves the secret readable.
  function scheduleRedaction({ txnId, roomId }: OutgoingEvent) {
    const redaction: PendingRedaction = {
      txnId,
      roomId,
      sentTs: clock.getTime()
    };
    return store.write(transaction =>
      upsertRows(transaction, "pending_redactions", ["txnId"], [redaction])
    );
  }

  function sendUntilAccepted(event: OutgoingEvent, isSecret: boolean) {
    return retryAfterRateLimit(dependencies, async () => {
      if (isSecret) await scheduleRedaction(event);
      return sendEvent(event);
    });
  }

  return async (
    { botUserId, roomId },
    text,
    { isSecret } = { isSecret: false }
  ) => {
    const event = {
      roomId,
      txnId: createRandomHex(TXN_ID_BYTES),
      type: "m.room.message",
      content: { msgtype: "m.text", body: text }
    };
    if (findContentRefusal(UNRESTRICTED_FEATURES, event))
      throw new BotTextTooLongError(
        `A text of length ${text.length} does not fit into an event`
      );
    try {
      return {
        botUserId,
        roomId,
        eventId: await sendUntilAccepted(event, isSecret)
      };
    } finally {
      if (isSecret) redactionJob.requestRun();
    }
  };
}
