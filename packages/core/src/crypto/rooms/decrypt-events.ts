import {
  basicEventSchema,
  isStateEvent,
  parseContent,
  type RoomEvent
} from "../../matrix";
import { splitIntoBatches } from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import type { MachineContext } from "../engine/crypto-engine";

/** The SDK runs on the JavaScript thread, which is released after this many events. */
const EVENTS_PER_BATCH = 20;

/** The homeserver authorizes a redaction, which it cannot do inside ciphertext. */
const FORBIDDEN_PAYLOAD_TYPES = ["m.room.redaction", "m.room.encrypted"];

const payloadSchema = basicEventSchema.refine(
  payload => !FORBIDDEN_PAYLOAD_TYPES.includes(payload.type)
);

/** False for a redacted event, whose content is empty. */
function hasCiphertext(event: RoomEvent): boolean {
  return (
    event.type === "m.room.encrypted" &&
    "ciphertext" in event.content &&
    !isStateEvent(event)
  );
}

/** Rejects with the SDK's `MegolmDecryptionError`, or with an `Error` if the event or its payload is malformed. */
export async function decryptEvent(
  { sdk, machine }: MachineContext,
  roomId: string,
  event: RoomEvent
): Promise<RoomEvent> {
  const result = await machine.decryptRoomEvent(
    // The SDK would also decrypt the edit bundled in `unsigned`, which arrives as an event of its own.
    JSON.stringify({ ...event, unsigned: undefined }),
    new sdk.RoomId(roomId),
    // Any stricter requirement rejects the events that a bridge bot encrypts for its ghosts.
    new sdk.DecryptionSettings(sdk.TrustRequirement.Untrusted)
  );
  const payload = payloadSchema.parse(parseContent(result.event));
  return { ...event, ...payload, senderKey: result.senderCurve25519Key };
}

/** See `Decryptor.decryptEvents`. */
export async function decryptEvents(
  roomId: string,
  events: RoomEvent[],
  {
    engine,
    clock,
    logger
  }: Pick<CryptoDependencies, "engine" | "clock" | "logger">
): Promise<RoomEvent[]> {
  const decryptedEvents = new Map<RoomEvent, RoomEvent>();

  async function decryptBatch(context: MachineContext, batch: RoomEvent[]) {
    const { MegolmDecryptionError, DecryptionErrorCode } = context.sdk;
    for (const event of batch) {
      try {
        decryptedEvents.set(event, await decryptEvent(context, roomId, event));
      } catch (error) {
        const isKeyMissing =
          error instanceof MegolmDecryptionError &&
          error.code === DecryptionErrorCode.MissingRoomKey;
        if (!isKeyMissing) logger.warn("crypto.decryptionFailed", error);
      }
    }
  }

  for (const batch of splitIntoBatches(
    events.filter(hasCiphertext),
    EVENTS_PER_BATCH
  )) {
    await engine.runOperation(context => decryptBatch(context, batch));
    await clock.waitFor(0);
  }
  return events.map(event => decryptedEvents.get(event) ?? event);
}
