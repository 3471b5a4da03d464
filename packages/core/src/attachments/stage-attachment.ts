import type { JsonObject } from "../matrix";
import {
  createRandomPath,
  getExtension,
  getFileUri,
  type FileDependencies,
  type ImageEncoding,
  type MediaEncoder,
  type MediaPath,
  type PickedFile,
  type UploadPreparation
} from "../media";
import type { Logger } from "../runtime";
import { eraseLocationMetadata } from "./location/erase-location";
import {
  buildAttachmentContent,
  getOutgoingKind,
  getPhotoEncoding
} from "./outgoing-content";
import type { OutgoingAttachment } from "./types";

const THUMBNAIL_ENCODING: ImageEncoding = {
  mimeType: "image/jpeg",
  maxEdgePixels: 800
};

export interface StagingDependencies extends FileDependencies {
  mediaEncoder: MediaEncoder;
  logger: Logger;
}

interface StagedFile {
  path: MediaPath;
  info: { size: number; mimetype?: string; w?: number; h?: number };
}

interface StagedFiles {
  file: StagedFile;
  thumbnail?: StagedFile;
}

export interface StagedAttachment {
  content: JsonObject;
  preparation: UploadPreparation;
  sizeBytes: number;
}

async function stageCopy(
  dependencies: StagingDependencies,
  uri: string,
  extension: string
): Promise<StagedFile> {
  const { mediaStore } = dependencies;
  const path = createRandomPath(dependencies, "outbox", extension);
  await mediaStore.copyFile(uri, path);
  return { path, info: { size: await mediaStore.getFileSize(path) } };
}

async function stageOriginal(
  dependencies: StagingDependencies,
  { uri, mimeType, fileName }: PickedFile
): Promise<StagedFile> {
  const file = await stageCopy(
    dependencies,
    uri,
    getExtension(mimeType, fileName)
  );
  // The same boxes hold a song's title and artist.
  if (!mimeType.startsWith("audio/"))
    await eraseLocationMetadata(dependencies.mediaStore, file.path);
  return file;
}

async function stageEncodedImage(
  dependencies: StagingDependencies,
  sourceUri: string,
  encoding: ImageEncoding
): Promise<StagedFile> {
  const { uri, width, height } = await dependencies.mediaEncoder.encodeImage(
    sourceUri,
    encoding
  );
  try {
    const { path, info } = await stageCopy(
      dependencies,
      uri,
      getExtension(encoding.mimeType)
    );
    return {
      path,
      info: { ...info, mimetype: encoding.mimeType, w: width, h: height }
    };
  } finally {
    await dependencies.mediaStore.deleteTemporaryFile(uri);
  }
}

async function stagePhoto(
  dependencies: StagingDependencies,
  uri: string,
  encoding: ImageEncoding
): Promise<StagedFiles> {
  const file = await stageEncodedImage(dependencies, uri, encoding);
  const { maxEdgePixels } = THUMBNAIL_ENCODING;
  const { w = 0, h = 0 } = file.info;
  if (Math.max(w, h) <= maxEdgePixels) return { file };
  return {
    file,
    thumbnail: await stageEncodedImage(dependencies, uri, {
      ...encoding,
      maxEdgePixels
    })
  };
}

/** A GIF has no thumbnail, so that it animates in the timeline. Encoding it only measures it. */
async function stageGif(
  dependencies: StagingDependencies,
  pickedFile: PickedFile
): Promise<StagedFiles> {
  const { mediaEncoder, mediaStore } = dependencies;
  const { path, info } = await stageOriginal(dependencies, pickedFile);
  const { uri, width, height } = await mediaEncoder.encodeImage(
    pickedFile.uri,
    { ...THUMBNAIL_ENCODING, maxEdgePixels: Infinity }
  );
  await mediaStore.deleteTemporaryFile(uri);
  return { file: { path, info: { ...info, w: width, h: height } } };
}

async function stageVideo(
  dependencies: StagingDependencies,
  pickedFile: PickedFile
): Promise<StagedFiles> {
  const { mediaEncoder, mediaStore, logger } = dependencies;
  const { path, info } = await stageOriginal(dependencies, pickedFile);
  // The recipient may be able to play a video that this device cannot decode.
  const frame = await mediaEncoder
    .extractVideoFrame(await getFileUri(mediaStore, path))
    .catch((error: unknown) =>
      logger.warn("attachment.frameUnavailable", error)
    );
  if (!frame) return { file: { path, info } };

  try {
    return {
      file: { path, info: { ...info, w: frame.width, h: frame.height } },
      thumbnail: await stageEncodedImage(
        dependencies,
        frame.uri,
        THUMBNAIL_ENCODING
      )
    };
  } finally {
    await mediaStore.deleteTemporaryFile(frame.uri);
  }
}

async function stageFiles(
  dependencies: StagingDependencies,
  attachment: OutgoingAttachment
): Promise<StagedFiles> {
  const { file } = attachment;
  const photoEncoding = getPhotoEncoding(attachment);
  switch (getOutgoingKind(attachment)) {
    case "image":
      return photoEncoding
        ? stagePhoto(dependencies, file.uri, photoEncoding)
        : stageGif(dependencies, file);
    case "video":
      return stageVideo(dependencies, file);
    case "file":
      return { file: await stageOriginal(dependencies, file) };
  }
}

/** Writes the files to upload into the `outbox` directory. */
export async function stageAttachment(
  dependencies: StagingDependencies,
  attachment: OutgoingAttachment
): Promise<StagedAttachment> {
  const { file, thumbnail } = await stageFiles(dependencies, attachment);
  return {
    content: buildAttachmentContent(attachment, {
      ...file.info,
      thumbnail_info: thumbnail?.info
    }),
    preparation: {
      type: "upload",
      stagedName: file.path.name,
      stagedThumbnailName: thumbnail?.path.name
    },
    sizeBytes: file.info.size
  };
}
