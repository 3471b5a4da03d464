import type { MediaRepository, MediaService } from "../media";
import {
  findContentRefusal,
  findLimitRefusal,
  readRoomFeatures
} from "../messages";
import { SendRefusedError, type EventQueue } from "../outbox";
import { createEmitter } from "../runtime";
import { startFileCleanup, type CleanupDependencies } from "./file-cleanup";
import { LocationNotErasedError } from "./location/errors";
import { buildAttachmentContent, getPhotoEncoding } from "./outgoing-content";
import {
  readAdjacentMedia,
  readAttachmentMessage,
  readSharedMedia
} from "./shared-media";
import { stageAttachment, type StagingDependencies } from "./stage-attachment";
import type { AttachmentService, OutgoingAttachment } from "./types";

const EVENT_TYPE = "m.room.message";

interface AttachmentDependencies
  extends StagingDependencies, CleanupDependencies {
  media: MediaService & MediaRepository;
  outbox: EventQueue;
}

export function createAttachmentService(
  dependencies: AttachmentDependencies
): AttachmentService {
  const { store, media, outbox } = dependencies;
  const { runStagingTask } = startFileCleanup(dependencies);
  const queuedRoomIds = createEmitter<string>();

  async function findServerRefusal(sizeBytes: number) {
    return findLimitRefusal(
      "fileTooLargeForServer",
      sizeBytes,
      await media.getUploadLimit()
    );
  }

  async function queueAttachment(attachment: OutgoingAttachment) {
    const { roomId, replyToEventId } = attachment;
    const { content, preparation, sizeBytes } = await stageAttachment(
      dependencies,
      attachment
    ).catch((error: unknown) => {
      throw error instanceof LocationNotErasedError
        ? new SendRefusedError("locationNotErased", roomId)
        : error;
    });
    const refusal = await findServerRefusal(sizeBytes);
    if (refusal)
      throw new SendRefusedError(refusal.reason, roomId, refusal.limit);
    await outbox.queueEvent({
      roomId,
      replyToEventId,
      type: EVENT_TYPE,
      content,
      preparation
    });
    queuedRoomIds.emit(roomId);
  }

  return {
    queuedRoomIds,

    async findRefusal(attachment) {
      // A photo's size is known only once it has been encoded.
      const size = getPhotoEncoding(attachment)
        ? 0
        : (attachment.file.sizeBytes ?? 0);
      const content = buildAttachmentContent(attachment, { size });
      const features = await store.read(reader =>
        readRoomFeatures(reader, attachment.roomId)
      );
      return (
        (await findServerRefusal(size)) ??
        findContentRefusal(features, { type: EVENT_TYPE, content })
      );
    },

    sendAttachment: attachment =>
      runStagingTask(() => queueAttachment(attachment)),

    getMessage: (roomId, messageKey) =>
      store.read(reader => readAttachmentMessage(reader, roomId, messageKey)),

    getAdjacentMedia: (roomId, messageKey) =>
      store.read(reader => readAdjacentMedia(reader, roomId, messageKey)),

    getSharedMedia: (threadId, category, cursor) =>
      store.read(reader => readSharedMedia(reader, threadId, category, cursor))
  };
}
