import { parseContent, readString } from "../matrix";
import { JSON_LIST, type Reader } from "../storage";

/** The searchable texts of one message. Each can be empty. */
export interface SearchDocument {
  messageId: number;
  eventId: string;
  roomId: string;
  body: string;
  fileName: string;
  transcript: string;
}

interface DocumentRow extends Omit<SearchDocument, "fileName"> {
  attachmentContent: string | null;
}

function getFileName(attachmentContent: string | null): string {
  if (attachmentContent === null) return "";
  const content = parseContent(attachmentContent);
  return readString(content, "filename") ?? readString(content, "body") ?? "";
}

export function getDocumentText({
  body,
  fileName,
  transcript
}: SearchDocument): string {
  // The body of a file without a caption is its name.
  return [...new Set([body, transcript, fileName])].filter(Boolean).join(" · ");
}

/** Leaves out messages without text, and those outside conversations, as in a management room. */
export async function readDocuments(
  reader: Reader,
  messageIds: readonly number[]
): Promise<SearchDocument[]> {
  // The body of a voice message is a placeholder such as "Voice message.ogg".
  const rows = await reader.selectRows<DocumentRow>(
    `SELECT events.id AS messageId, events.eventId, events.roomId,
       iif(events.kind = 'voice', '', body) AS body, coalesce(transcripts.text, '') AS transcript,
       iif(events.kind IN ('image', 'video', 'audio', 'file'), coalesce(editedContent, content), NULL)
         AS attachmentContent
     FROM events CROSS JOIN rooms USING (roomId) LEFT JOIN transcripts USING (eventId)
     WHERE events.id IN ${JSON_LIST} AND events.kind IS NOT NULL AND threadId IS NOT NULL`,
    [JSON.stringify(messageIds)]
  );
  return rows
    .map(({ attachmentContent, ...row }) => ({
      ...row,
      fileName: getFileName(attachmentContent)
    }))
    .filter(({ body, fileName, transcript }) => body || fileName || transcript);
}
