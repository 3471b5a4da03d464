import { parseContent } from "../matrix";
import {
  getDownloadFailure,
  parseAttachment,
  type Attachment,
  type MediaRepository
} from "../media";
import type { Logger } from "../runtime";
import type { Reader, Store, Transaction } from "../storage";
import type { ParseResult } from "./icalendar/parse-calendar";
import { CALENDAR_MIME_TYPE, MAX_CALENDAR_BYTES } from "./types";

const MAX_FILES_PER_LOAD = 20;

export interface FileLoadDependencies {
  store: Store;
  media: Pick<MediaRepository, "readFile">;
  logger: Logger;
}

interface UnloadedFile {
  eventId: string;
  roomId: string;
  mediaUrl: string;
  attachment: Attachment;
}

export function isCalendarAttachment({
  mimeType,
  fileName
}: Attachment): boolean {
  return mimeType === CALENDAR_MIME_TYPE || /\.ics$/i.test(fileName);
}

/** Those in the room of `eventId`: its own file first, then the newest. */
export async function readUnloadedFiles(
  reader: Reader,
  eventId: string
): Promise<UnloadedFile[]> {
  const rows = await reader.selectRows<
    Omit<UnloadedFile, "attachment"> & { currentContent: string }
  >(
    `SELECT eventId, roomId, mediaUrl, coalesce(editedContent, content) AS currentContent FROM events
     WHERE roomId = (SELECT roomId FROM events WHERE eventId = ?) AND mediaUrl IS NOT NULL AND kind = 'file'
       AND (currentContent LIKE '%.ics%' OR currentContent LIKE '%${CALENDAR_MIME_TYPE}%')
       AND eventId NOT IN (SELECT eventId FROM calendar_files)
     ORDER BY eventId = ? DESC, ts DESC`,
    [eventId, eventId]
  );
  return rows.flatMap(({ currentContent, ...row }) => {
    const attachment = parseAttachment(parseContent(currentContent), null);
    return attachment && isCalendarAttachment(attachment)
      ? { ...row, attachment }
      : [];
  });
}

async function downloadAndParse(
  { media }: FileLoadDependencies,
  { eventId, attachment }: UnloadedFile
): Promise<ParseResult> {
  if ((attachment.sizeBytes ?? 0) > MAX_CALENDAR_BYTES)
    return { problem: "tooLarge" };
  const bytes = await media.readFile(attachment.source, MAX_CALENDAR_BYTES);
  const { parseCalendarFile } = await import("./icalendar");
  return parseCalendarFile(bytes, eventId);
}

/** Rethrows an error that another attempt might not repeat. */
function convertPermanentFailure(error: unknown): ParseResult {
  const failure = getDownloadFailure(error);
  if (failure === "tooLarge") return { problem: "tooLarge" };
  if (failure === "hashMismatch")
    return { problem: "unreadable", cause: error };
  throw error;
}

/** Stores nothing if the message was deleted or edited during the download. */
async function saveResult(
  transaction: Transaction,
  { eventId, roomId, mediaUrl }: UnloadedFile,
  result: ParseResult
) {
  const values =
    "problem" in result
      ? [result.problem, null, null, null]
      : [null, result.file.event.uid, result.text, JSON.stringify(result.file)];
  await transaction.execute(
    `INSERT OR REPLACE INTO calendar_files (eventId, problem, uid, text, parsedFile)
     SELECT eventId, ?, ?, ?, ? FROM events WHERE eventId = ? AND mediaUrl = ?`,
    [...values, eventId, mediaUrl]
  );
  transaction.markChanged("thread", [roomId]);
}

/** The results are saved together, so that a card does not first show a version that a later file replaces. */
export async function loadCalendarFiles(
  dependencies: FileLoadDependencies,
  eventId: string
): Promise<void> {
  const { store, logger } = dependencies;
  const files = await store.read(reader => readUnloadedFiles(reader, eventId));
  const outcomes = await Promise.allSettled(
    files.slice(0, MAX_FILES_PER_LOAD).map(async file => {
      const result = await downloadAndParse(dependencies, file).catch(
        convertPermanentFailure
      );
      if ("cause" in result)
        logger.warn("calendar.fileUnreadable", result.cause);
      return { file, result };
    })
  );
  await store.write(async transaction => {
    for (const outcome of outcomes) {
      if (outcome.status === "fulfilled")
        await saveResult(transaction, outcome.value.file, outcome.value.result);
    }
  });
  const rejection = outcomes.find(outcome => outcome.status === "rejected");
  if (rejection) throw rejection.reason;
}
