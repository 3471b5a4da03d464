import { removeBridgeSuffix } from "../bridges";
import { parseContent, readObject, readString } from "../matrix";
import { groupByKey } from "../runtime";
import { JSON_LIST, type Reader } from "../storage";
import { OWN_USER_IDS_SQL } from "./participants";
import type { Reaction } from "./types";

export const REACTION_EVENT_TYPE = "m.reaction";

/** One reaction event, stored or still in the outbox. */
export interface ReactionEvent {
  targetId: string;
  eventId: string | null;
  txnId: string | null;
  key: string;
  sender: string;
  senderName: string;
  isOwn: number;
}

/** Bridges add the emoji variation selector to a key, and some clients omit it. */
function normalizeKey(key: string): string {
  return key.replaceAll("\ufe0f", "");
}

export function isSameReaction(firstKey: string, secondKey: string): boolean {
  return normalizeKey(firstKey) === normalizeKey(secondKey);
}

/** The reactions to `eventIds`, oldest first, as they will be once the outbox is sent. */
export async function readReactionEvents(
  reader: Reader,
  eventIds: readonly string[]
): Promise<ReactionEvent[]> {
  const eventIdList = JSON.stringify(eventIds);
  const rows = await reader.selectRows<
    Omit<ReactionEvent, "key"> & { content: string }
  >(
    `WITH reactions AS (
       SELECT target.eventId AS targetId, reaction.eventId, reaction.txnId, reaction.roomId,
         reaction.sender, reaction.content, 0 AS isPending, reaction.position
       FROM events AS target
       CROSS JOIN events AS reaction ON reaction.relatedEventId = target.eventId AND reaction.roomId = target.roomId
       WHERE target.eventId IN ${JSON_LIST} AND reaction.type = ? AND reaction.relationType = 'm.annotation'
       UNION ALL
       SELECT targetEventId, eventId, txnId, roomId, account.userId, content, 1, outbox.id FROM outbox, account
       WHERE targetEventId IN ${JSON_LIST} AND type = ? AND sendState != 'failed')
     SELECT targetId, eventId, txnId, content, reactions.sender,
       coalesce(displayName, reactions.sender) AS senderName, reactions.sender IN ${OWN_USER_IDS_SQL} AS isOwn
     FROM reactions LEFT JOIN members ON members.roomId = reactions.roomId AND userId = reactions.sender
     WHERE NOT EXISTS (
       SELECT 1 FROM outbox AS removal
       WHERE removal.targetEventId = targetId AND removal.sendState != 'failed'
         AND removal.content ->> 'redacts' IN (reactions.eventId, reactions.txnId))
     ORDER BY isPending, position`,
    [eventIdList, REACTION_EVENT_TYPE, eventIdList, REACTION_EVENT_TYPE]
  );
  // A redacted reaction has no content, and so no key.
  return rows.flatMap(({ content, ...row }) => {
    const relation = readObject(parseContent(content), "m.relates_to");
    const key = readString(relation, "key");
    return key ? [{ ...row, key }] : [];
  });
}

/** Counts each person once per key. The user and their own ghosts are one person. */
export function aggregateReactions(
  events: readonly ReactionEvent[]
): Reaction[] {
  const groups = groupByKey(events, event => normalizeKey(event.key));
  return [...groups]
    .map(([normalizedKey, group]) => {
      const isOwn = group.some(event => event.isOwn);
      const namesBySender = new Map(
        group
          .filter(event => !event.isOwn)
          .map(event => [event.sender, removeBridgeSuffix(event.senderName)])
      );
      return {
        key: group[0]?.key ?? normalizedKey,
        count: namesBySender.size + Number(isOwn),
        isOwn,
        senderNames: [...namesBySender.values()]
      };
    })
    .sort((first, second) => second.count - first.count);
}
