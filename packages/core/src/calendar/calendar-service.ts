import type { AttachmentService } from "../attachments";
import {
  createRandomPath,
  getFileUri,
  runWithTransferFile,
  type FileDependencies
} from "../media";
import { readMessage, readRoomFeatures } from "../messages";
import { SendRefusedError, type EventQueue } from "../outbox";
import { createTaskQueue, type Clock } from "../runtime";
import { selectValues, type Reader } from "../storage";
import { createAnswerContent } from "./answer-messages";
import { readCalendarContent } from "./calendar-content";
import {
  loadCalendarFiles,
  readUnloadedFiles,
  type FileLoadDependencies
} from "./calendar-files";
import { CALENDAR_MIME_TYPE, type CalendarService } from "./types";

interface CalendarDependencies extends FileLoadDependencies, FileDependencies {
  outbox: EventQueue;
  attachments: Pick<AttachmentService, "findRefusal" | "sendAttachment">;
  clock: Clock;
}

/** `inviteText` is undefined for a WhatsApp event, which has no file. */
async function readInviteContext(reader: Reader, eventId: string) {
  const message = await readMessage(reader, eventId);
  if (!message) throw new Error(`eventId ${eventId} is not stored`);
  const { content, latestFileEventId = null } = await readCalendarContent(
    reader,
    message
  );
  if (content.type !== "invite")
    throw new Error(`eventId ${eventId} is not an invite`);

  const { roomId } = message;
  const [inviteText] = await selectValues<string>(
    reader,
    "SELECT text FROM calendar_files WHERE eventId = ?",
    [latestFileEventId]
  );
  const [roomKind] = await selectValues<string>(
    reader,
    "SELECT kind FROM rooms WHERE roomId = ?",
    [roomId]
  );
  const { canReply } = await readRoomFeatures(reader, roomId);
  return {
    roomId,
    invite: content.invite,
    inviteText,
    canReply,
    isDirectChat: roomKind === "direct"
  };
}

/** `./icalendar` is imported on first use, which keeps ical.js and the zone database out of startup. */
export function createCalendarService(
  dependencies: CalendarDependencies
): CalendarService {
  const { store, outbox, attachments, mediaStore, clock } = dependencies;
  const enqueueLoad = createTaskQueue();

  function sendFileIfAccepted(roomId: string, text: string) {
    const bytes = new TextEncoder().encode(text);
    return runWithTransferFile(dependencies, async path => {
      await mediaStore.writeBytes(path, 0, bytes);
      const uri = await getFileUri(mediaStore, path);
      const file = {
        uri,
        fileName: "reply.ics",
        mimeType: CALENDAR_MIME_TYPE,
        sizeBytes: bytes.length
      };
      const attachment = { roomId, file, caption: "", isDocument: true };
      if (!(await attachments.findRefusal(attachment)))
        await attachments.sendAttachment(attachment);
    });
  }

  return {
    getCalendarState: eventId =>
      store.read(async reader => {
        const message = await readMessage(reader, eventId);
        const unloadedFiles =
          message?.kind === "file"
            ? await readUnloadedFiles(reader, eventId)
            : [];
        return {
          content: message
            ? (await readCalendarContent(reader, message)).content
            : { type: "unloaded" },
          unloadedEventIds: unloadedFiles.map(file => file.eventId)
        };
      }),

    loadFiles: eventId =>
      enqueueLoad(() => loadCalendarFiles(dependencies, eventId)),

    async sendReply(reply) {
      const { eventId, answer } = reply;
      const { roomId, invite, inviteText, canReply, isDirectChat } =
        await store.read(reader => readInviteContext(reader, eventId));
      const isCurrent =
        invite.sequence === reply.invite.sequence &&
        invite.schedule.start === reply.invite.schedule.start;
      if (invite.isCancelled || !isCurrent)
        throw new SendRefusedError("targetUnavailable", roomId);

      await outbox.queueEvent({
        roomId,
        replyToEventId: canReply ? eventId : null,
        type: "m.room.message",
        content: createAnswerContent(reply)
      });
      if (inviteText === undefined) return;
      const { createAnswerFile } = await import("./icalendar");
      await sendFileIfAccepted(
        roomId,
        createAnswerFile({
          inviteText,
          invite,
          answer,
          isDirectChat,
          nowTs: clock.getTime()
        })
      );
    },

    async exportInvite(eventId) {
      const { invite, inviteText } = await store.read(reader =>
        readInviteContext(reader, eventId)
      );
      const { createEventFile } = await import("./icalendar");
      const path = createRandomPath(dependencies, "exports", "ics");
      await mediaStore.writeBytes(
        path,
        0,
        new TextEncoder().encode(
          inviteText ?? createEventFile(invite, clock.getTime())
        )
      );
      return getFileUri(mediaStore, path);
    }
  };
}
