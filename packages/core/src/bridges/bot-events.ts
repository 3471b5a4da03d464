import { isStateEvent, type RoomEvent } from "../matrix";
import { readOwnUserId, type Transaction } from "../storage";
import { applyDeliveryReports } from "./delivery";
import { applyStateNotices } from "./login-state";
import { readTrustedBotIds } from "./trust";

/**
 * Stores what trusted bots report among `timelineEvents`, and returns the rooms to
 * classify again. The same content from anyone else is ignored.
 */
export async function applyBotEvents(
  transaction: Transaction,
  timelineEvents: readonly { roomId: string; event: RoomEvent }[]
): Promise<string[]> {
  if (timelineEvents.length === 0) return [];
  const trustedBotIds = await readTrustedBotIds(transaction);
  const botEvents = timelineEvents.filter(
    ({ event }) => trustedBotIds.has(event.sender) && !isStateEvent(event)
  );
  if (botEvents.length === 0) return [];
  await applyDeliveryReports(transaction, botEvents);
  return applyStateNotices(
    transaction,
    await readOwnUserId(transaction),
    botEvents.map(({ event }) => event)
  );
}
