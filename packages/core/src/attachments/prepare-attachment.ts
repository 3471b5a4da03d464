import {
  readObject,
  readString,
  type JsonObject,
  type OutgoingEvent
} from "../matrix";
import {
  parseAttachment,
  parseAttachmentSources,
  replaceAttachmentSources,
  type MediaRepository,
  type MediaService,
  type MediaSource,
  type RemoteSource
} from "../media";
import { isBridgeCommand, readCommandPrefix } from "../outbox";
import { selectValues, type Reader, type Store } from "../storage";

interface PreparationDependencies {
  store: Store;
  media: MediaService & MediaRepository;
}

async function readIsEncrypted(
  reader: Reader,
  roomId: string
): Promise<boolean> {
  const [encrypted] = await selectValues<number>(
    reader,
    "SELECT encrypted FROM rooms WHERE roomId = ? AND membership = 'join'",
    [roomId]
  );
  if (encrypted === undefined)
    throw new Error(`Cannot upload for roomId ${roomId}, which is not joined`);
  return encrypted === 1;
}

/** A file's key must not reach an unencrypted room, nor a readable upload an encrypted one. */
function isReusable(
  source: MediaSource,
  isEncrypted: boolean
): source is RemoteSource {
  return (
    source.location === "remote" && (source.encryption !== null) === isEncrypted
  );
}

/** Without a caption the body is the file name, and a bridge would run "!wallpaper.jpg" as a command. */
function escapeFileName(
  content: JsonObject,
  commandPrefix: string | null
): JsonObject {
  const fileName = readString(content, "body") ?? "";
  return isBridgeCommand(fileName, commandPrefix)
    ? { ...content, body: `_${fileName}`, filename: `_${fileName}` }
    : content;
}

/**
 * The outbox's preparation step. It uploads a staged attachment, and uploads a
 * forwarded one again if its encryption differs from the room's.
 */
export function createAttachmentPreparer({
  store,
  media
}: PreparationDependencies) {
  /** The limit can be unknown when a file is queued offline. */
  async function assertWithinLimit(sizeBytes: number | null) {
    const limitBytes = await media.getUploadLimit();
    if (sizeBytes !== null && limitBytes !== null && sizeBytes > limitBytes)
      throw new Error(
        `sizeBytes ${sizeBytes} exceeds m.upload.size ${limitBytes}`
      );
  }

  return async (
    { roomId, content }: OutgoingEvent,
    preparation: JsonObject,
    signal: AbortSignal
  ): Promise<JsonObject> => {
    const attachment = parseAttachment(content, preparation);
    if (!attachment)
      throw new Error(
        `The content queued for roomId ${roomId} has no valid file`
      );
    const isEncrypted = await store.read(reader =>
      readIsEncrypted(reader, roomId)
    );
    if (!isReusable(attachment.source, isEncrypted))
      await assertWithinLimit(attachment.sizeBytes);

    async function ensureUploaded(
      source: MediaSource,
      mimeType: string,
      fileName?: string
    ) {
      if (isReusable(source, isEncrypted)) return source;
      return media.uploadFile({
        source,
        mimeType,
        fileName,
        isEncrypted,
        signal
      });
    }

    const { thumbnail } = parseAttachmentSources(content, preparation);
    const thumbnailInfo = readObject(
      readObject(content, "info"),
      "thumbnail_info"
    );
    const uploadedThumbnail =
      thumbnail &&
      (await ensureUploaded(
        thumbnail,
        readString(thumbnailInfo, "mimetype") ?? "image/jpeg"
      ));
    const uploadedFile = await ensureUploaded(
      attachment.source,
      attachment.mimeType,
      attachment.fileName
    );
    const commandPrefix = await store.read(reader =>
      readCommandPrefix(reader, roomId)
    );
    return replaceAttachmentSources(
      attachment.hasCaption ? content : escapeFileName(content, commandPrefix),
      uploadedFile,
      uploadedThumbnail
    );
  };
}
