import { isPermanentRefusal, redactEvent } from "../matrix";
import { waitForStoredValue, type Reader } from "../storage";
import type { BridgeDependencies } from "./dependencies";
import { ANSWER_TIMEOUT_MS } from "./wait-for-bot";

/** A secret without an echo by then never reached the homeserver. */
const ECHO_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

export type PendingRedaction = {
  txnId: string;
  roomId: string;
  sentTs: number;
};

/** The echo of the secret, followed by the first answer to it. */
function readExchange(reader: Reader, { roomId, txnId }: PendingRedaction) {
  return reader.selectRows<{ eventId: string; body: string }>(
    `SELECT events.eventId, events.body FROM events AS echo JOIN events USING (roomId)
     WHERE roomId = ? AND echo.txnId = ? AND events.position >= echo.position
       AND (events.id = echo.id OR (events.sender != echo.sender AND events.kind IS NOT NULL))
     ORDER BY events.position LIMIT 2`,
    [roomId, txnId]
  );
}

async function redactSecret(
  dependencies: BridgeDependencies,
  redaction: PendingRedaction
) {
  const { store, client, clock, logger } = dependencies;
  const { txnId, roomId, sentTs } = redaction;

  // A bridge that receives the event after its redaction would read an empty input.
  await waitForStoredValue(
    dependencies,
    async reader => (await readExchange(reader, redaction))[1],
    sentTs + ANSWER_TIMEOUT_MS - clock.getTime()
  );
  const [echo, answer] = await store.read(reader =>
    readExchange(reader, redaction)
  );
  if (!echo && clock.getTime() - sentTs < ECHO_TIMEOUT_MS) return;

  const quotesSecret = answer?.body.startsWith("Invalid value for");
  for (const event of [echo, quotesSecret ? answer : undefined]) {
    if (!event) continue;
    try {
      await redactEvent(client, {
        roomId,
        eventId: event.eventId,
        txnId: `${txnId}-${event === echo ? "input" : "answer"}`
      });
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      logger.warn("bridges.redactionRefused", error);
    }
  }
  await store.write(transaction =>
    transaction.execute("DELETE FROM pending_redactions WHERE txnId = ?", [
      txnId
    ])
  );
}

/** Removes the user's secrets from the homeserver. The bot lacks the power to do so in a room that the user created. */
export async function redactPendingSecrets(
  dependencies: BridgeDependencies
): Promise<void> {
  const redactions = await dependencies.store.read(reader =>
    reader.selectRows<PendingRedaction>(
      "SELECT * FROM pending_redactions ORDER BY sentTs"
    )
  );
  for (const redaction of redactions)
    await redactSecret(dependencies, redaction);
}
