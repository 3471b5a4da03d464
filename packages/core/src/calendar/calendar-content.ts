import type { Message } from "../messages";
import type { Reader } from "../storage";
import { readAnswerRecords } from "./answer-messages";
import { deriveInvite } from "./derive-invite";
import type {
  CalendarContent,
  CalendarEvent,
  CalendarFile,
  FileProblem
} from "./types";
import { parseWhatsAppEvent } from "./whatsapp-event";

export interface ResolvedContent {
  content: CalendarContent;
  /** The message whose file holds the invite's latest version. */
  latestFileEventId?: string;
}

interface RelatedFile extends Pick<Message, "sender" | "direction"> {
  eventId: string;
  file: CalendarFile;
}

const listEvents = ({ file }: RelatedFile) => [
  file.event,
  ...file.otherOccurrences
];

/** The room's files about the same event as `message`, its own included, oldest first. */
async function readRelatedFiles(
  reader: Reader,
  { eventId, roomId }: Message
): Promise<RelatedFile[]> {
  const rows = await reader.selectRows<
    Omit<RelatedFile, "file"> & { parsedFile: string }
  >(
    `SELECT eventId, sender, direction, parsedFile FROM calendar_files CROSS JOIN messages USING (eventId)
     WHERE uid = (SELECT uid FROM calendar_files WHERE eventId = ?) AND roomId = ? ORDER BY ts, position`,
    [eventId, roomId]
  );
  return rows.map(({ parsedFile, ...row }) => ({
    ...row,
    file: JSON.parse(parsedFile) as CalendarFile
  }));
}

async function resolveInvite(
  reader: Reader,
  message: Message,
  event: CalendarEvent,
  files: readonly RelatedFile[]
): Promise<ResolvedContent> {
  // Anyone in a group can copy a UID, so only the invite's sender can update or cancel it.
  const versionFiles = files.filter(
    ({ file, sender, direction }) =>
      !file.answer &&
      (direction === "outbound"
        ? message.direction === "outbound"
        : sender === message.sender)
  );
  const filesByEventId = new Map(
    files.map(({ eventId, file }) => [eventId, file])
  );
  const answers = await readAnswerRecords(
    reader,
    message.roomId,
    filesByEventId
  );
  const result = deriveInvite(
    event,
    [event, ...versionFiles.flatMap(listEvents)],
    answers
  );
  if (!result) return { content: { type: "problem", problem: "eventMissing" } };
  return {
    content: { type: "invite", invite: result.invite },
    latestFileEventId: versionFiles.find(file =>
      listEvents(file).includes(result.latestVersion)
    )?.eventId
  };
}

/** Derives what `message` shows from stored rows alone, so their arrival order is irrelevant. */
export async function readCalendarContent(
  reader: Reader,
  message: Message
): Promise<ResolvedContent> {
  const whatsAppEvent = parseWhatsAppEvent(message);
  if (whatsAppEvent) return resolveInvite(reader, message, whatsAppEvent, []);

  const files = await readRelatedFiles(reader, message);
  const ownFile = files.find(
    ({ eventId }) => eventId === message.eventId
  )?.file;
  if (ownFile?.answer)
    return { content: { type: "answer", answer: ownFile.answer } };
  if (ownFile) return resolveInvite(reader, message, ownFile.event, files);

  const [row] = await reader.selectRows<{ problem: FileProblem }>(
    "SELECT problem FROM calendar_files WHERE eventId = ?",
    [message.eventId]
  );
  return {
    content: row
      ? { type: "problem", problem: row.problem }
      : { type: "unloaded" }
  };
}
