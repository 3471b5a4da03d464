import {
  isReactionAllowed,
  isSameReaction,
  REACTION_EVENT_TYPE,
  readReactionEvents,
  readRoomFeatures,
  REDACTION_EVENT_TYPE,
  type ReactionEvent
} from "../messages";
import { readOwnUserId, type Transaction } from "../storage";
import { deleteEntry, readDiscardableEntry } from "./outbox-entries";
import { SendRefusedError, type EventQueue } from "./types";

export async function toggleReaction(
  transaction: Transaction,
  outbox: EventQueue,
  { roomId, eventId, key }: { roomId: string; eventId: string; key: string }
): Promise<void> {
  const change = { action: "react", targetEventId: eventId } as const;

  async function removeReaction(reaction: ReactionEvent) {
    const unsentEntry =
      reaction.txnId &&
      (await readDiscardableEntry(transaction, reaction.txnId));
    if (unsentEntry) return deleteEntry(transaction, unsentEntry);
    await outbox.queueEventInTransaction(transaction, {
      roomId,
      type: REDACTION_EVENT_TYPE,
      content: { redacts: reaction.eventId ?? reaction.txnId },
      change
    });
  }

  async function addReaction(existingReactions: readonly ReactionEvent[]) {
    const features = await readRoomFeatures(transaction, roomId);
    if (!isReactionAllowed(features, key))
      throw new SendRefusedError("reactionNotAllowed", roomId);
    // At the network's limit, the new reaction replaces the oldest.
    const excessCount =
      existingReactions.length + 1 - (features.maxReactionCount ?? Infinity);
    for (const reaction of existingReactions.slice(0, Math.max(0, excessCount)))
      await removeReaction(reaction);
    await outbox.queueEventInTransaction(transaction, {
      roomId,
      type: REACTION_EVENT_TYPE,
      content: {
        "m.relates_to": { rel_type: "m.annotation", event_id: eventId, key }
      },
      change
    });
  }

  const userId = await readOwnUserId(transaction);
  const reactions = await readReactionEvents(transaction, [eventId]);
  const matches = reactions.filter(
    reaction => reaction.isOwn && isSameReaction(reaction.key, key)
  );
  if (matches.length === 0)
    return addReaction(reactions.filter(({ sender }) => sender === userId));
  if (matches.some(({ sender }) => sender !== userId))
    throw new SendRefusedError("sentFromNetworkApp", roomId);
  for (const reaction of matches) await removeReaction(reaction);
}
