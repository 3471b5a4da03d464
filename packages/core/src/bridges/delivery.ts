import {
  parseContent,
  readObject,
  readString,
  type JsonObject,
  type RoomEvent
} from "../matrix";
import { insertRows, type Reader, type Transaction } from "../storage";

type DeliveryReport = {
  eventId: string;
  /** `uncertain`: the network may have received the message despite the error. */
  status: "delivered" | "pending" | "failed" | "uncertain";
  reason: string | null;
};

export interface DeliveryFailure {
  /** In the bridge's words. */
  reason: string | null;
  isCertain: boolean;
  /** The user has sent the message again from this device. */
  isResent: boolean;
}

const ERROR_NOTICE_PATTERN =
  /^\u26a0\ufe0f Your message (was not|may not have been) bridged: (.*)$/s;

/** The bot posts an error notice also while it is still waiting for a room key. */
const RETRY_REASON_PATTERN = /The bridge will retry for \d+ seconds/;

const STATUSES = new Map<string | null, DeliveryReport["status"]>([
  ["SUCCESS", "delivered"],
  ["PENDING", "pending"],
  ["FAIL_RETRIABLE", "failed"],
  ["FAIL_PERMANENT", "failed"]
]);

/** A report counts only if the room's own bot sent it. */
const FAILURES_SQL = `delivery_reports AS reports JOIN rooms USING (roomId, botUserId)
  WHERE status IN ('failed', 'uncertain')`;

/** The `SendState` of the current row of `messages`. */
export const MESSAGE_SEND_STATE_SQL = `iif(
  EXISTS (SELECT 1 FROM ${FAILURES_SQL} AND reports.eventId = messages.eventId AND roomId = messages.roomId)
    AND direction = 'outbound',
  'undelivered', 'sent')`;

function parseStatusEvent(content: JsonObject): DeliveryReport | null {
  const eventId = readString(readObject(content, "m.relates_to"), "event_id");
  const status = STATUSES.get(readString(content, "status"));
  return eventId && status
    ? { eventId, status, reason: readString(content, "message") }
    : null;
}

function parseErrorNotice(content: JsonObject): DeliveryReport | null {
  const eventId = readString(
    readObject(readObject(content, "m.relates_to"), "m.in_reply_to"),
    "event_id"
  );
  const [, verb, reason = ""] =
    ERROR_NOTICE_PATTERN.exec(readString(content, "body") ?? "") ?? [];
  if (!eventId || !verb) return null;
  if (RETRY_REASON_PATTERN.test(reason))
    return { eventId, status: "pending", reason };
  return {
    eventId,
    status: verb === "was not" ? "failed" : "uncertain",
    reason
  };
}

export function parseDeliveryReport({
  type,
  content
}: Pick<RoomEvent, "type" | "content">): DeliveryReport | null {
  if (type === "com.beeper.message_send_status")
    return parseStatusEvent(content);
  return parseErrorNotice(readObject(content, "m.new_content") ?? content);
}

/** Stores the delivery reports among `botEvents`, which are stored already and all from trusted bots. */
export async function applyDeliveryReports(
  transaction: Transaction,
  botEvents: readonly { roomId: string; event: RoomEvent }[]
): Promise<void> {
  const reports = botEvents.flatMap(({ roomId, event }) => {
    const report = parseDeliveryReport(event);
    return report ? [{ ...report, roomId, event }] : [];
  });
  await insertRows(
    transaction,
    "delivery_reports",
    reports.map(({ event, ...report }) => ({
      ...report,
      botUserId: event.sender,
      reportTs: event.origin_server_ts
    })),
    `ON CONFLICT (eventId, botUserId) DO UPDATE
     SET status = excluded.status, reason = excluded.reason, reportTs = excluded.reportTs
     WHERE excluded.reportTs >= reportTs`
  );
  if (reports.some(report => report.status !== "delivered"))
    transaction.markChanged("bridges");

  // The message itself shows its failure. A notice about anything else, such as an edit, stays.
  for (const { event, eventId, roomId } of reports) {
    if (event.type !== "m.room.message") continue;
    await transaction.execute(
      `UPDATE events SET kind = NULL WHERE eventId = ? AND EXISTS (
         SELECT 1 FROM messages WHERE eventId = ? AND roomId = ? AND direction = 'outbound')`,
      [event.event_id, eventId, roomId]
    );
  }
}

export async function readDeliveryFailure(
  reader: Reader,
  eventId: string
): Promise<DeliveryFailure | null> {
  const [row] = await reader.selectRows<DeliveryReport & { isResent: number }>(
    `SELECT status, reason, isResent FROM ${FAILURES_SQL} AND eventId = ?`,
    [eventId]
  );
  if (!row) return null;
  return {
    reason: row.reason,
    isCertain: row.status === "failed",
    isResent: Boolean(row.isResent)
  };
}

/** Marks the undelivered event as resent and returns it. Null for any other event, and for a second call. */
export async function claimUndeliveredEvent(
  transaction: Transaction,
  eventId: string
): Promise<{ roomId: string; type: string; content: JsonObject } | null> {
  const failure = await readDeliveryFailure(transaction, eventId);
  const [event] = await transaction.selectRows<
    Record<"roomId" | "type" | "content", string>
  >(
    `SELECT roomId, type, content FROM messages
     WHERE eventId = ? AND direction = 'outbound' AND kind NOT IN ('undecrypted', 'deleted')`,
    [eventId]
  );
  if (!event || !failure || failure.isResent) return null;
  await transaction.execute(
    "UPDATE delivery_reports SET isResent = 1 WHERE eventId = ?",
    [eventId]
  );
  transaction.markChanged("bridges");
  return { ...event, content: parseContent(event.content) };
}
