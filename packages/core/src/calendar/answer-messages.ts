import { z } from "zod";
import type { JsonObject } from "../matrix";
import {
  readMessagesById,
  readOutboxMessages,
  type Message
} from "../messages";
import { JSON_LIST, type Reader } from "../storage";
import type { AnswerRecord, AnswerTarget } from "./derive-invite";
import type { CalendarEvent, CalendarFile, InviteReply } from "./types";

/** Repeats a reply's text as data. It never leaves Matrix, and lets the user's other devices rebuild the answer. */
const ANSWER_KEY = "app.sheaf.invite_response";

const answerDataSchema = z.object({
  target: z.object({
    uid: z.string(),
    recurrenceId: z.string().nullable(),
    sequence: z.number(),
    start: z.string().nullable()
  }),
  answer: z.union([
    z.object({ response: z.enum(["accepted", "declined", "tentative"]) }),
    z.object({
      response: z.literal("proposed"),
      proposedStart: z.iso.datetime()
    })
  ])
});

type AnswerData = Pick<AnswerRecord, "target" | "answer">;

function getAnswerTarget({
  uid,
  recurrenceId,
  sequence,
  schedule
}: CalendarEvent): AnswerTarget {
  return { uid, recurrenceId, sequence, start: schedule?.start ?? null };
}

export function createAnswerContent({
  invite,
  answer,
  text
}: InviteReply): JsonObject {
  const data: AnswerData = { target: getAnswerTarget(invite), answer };
  // Without the empty mentions, a title that contains "@room" would notify everyone.
  return {
    msgtype: "m.text",
    body: text,
    "m.mentions": {},
    [ANSWER_KEY]: data
  };
}

function readAnswerData(
  message: Message,
  file: CalendarFile | undefined
): AnswerData | undefined {
  if (!file?.answer)
    return answerDataSchema.safeParse(message.content[ANSWER_KEY]).data;
  const { event, answer } = file;
  // The time in a COUNTER is the proposed one, not the event's.
  const schedule = answer.response === "proposed" ? null : event.schedule;
  return { answer, target: getAnswerTarget({ ...event, schedule }) };
}

/** The answers in the room's messages and in `filesByEventId`, oldest first. One that did not arrive does not count. */
export async function readAnswerRecords(
  reader: Reader,
  roomId: string,
  filesByEventId: ReadonlyMap<string | null, CalendarFile>
): Promise<AnswerRecord[]> {
  const storedMessages = await readMessagesById(
    reader,
    `SELECT id FROM events INDEXED BY invite_responses WHERE roomId = ? AND instr(content, '${ANSWER_KEY}')
     UNION SELECT id FROM events WHERE eventId IN ${JSON_LIST}`,
    [roomId, JSON.stringify([...filesByEventId.keys()])]
  );
  return [...(await readOutboxMessages(reader, [roomId])), ...storedMessages]
    .reverse()
    .filter(
      ({ sendState }) => sendState !== "failed" && sendState !== "undelivered"
    )
    .flatMap(message => {
      const { eventId, sender, senderName, direction, sendState } = message;
      const data = readAnswerData(message, filesByEventId.get(eventId));
      return data
        ? {
            ...data,
            sender,
            senderName,
            isOwn: direction === "outbound",
            isPending: sendState !== "sent"
          }
        : [];
    });
}
