import { z } from "zod";
import { readObject, readString, type JsonObject } from "../matrix";
import { MXC_URL_PATTERN } from "./media-sources";
import { getExtension, resolveMimeType } from "./mime-types";
import type {
  Attachment,
  MediaSource,
  RemoteSource,
  StagedSource
} from "./types";

/** The largest thumbnail that Synapse generates by default. */
const SERVER_PREVIEW_SIZE = { width: 800, height: 600 };
const MAX_UNSCALED_PREVIEW_BYTES = 1024 * 1024;
const SERVER_SCALED_MIME_TYPES = ["image/jpeg", "image/png"];
/** Control characters, and the direction overrides that can disguise an extension. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

const mxcUrlSchema = z.string().regex(MXC_URL_PATTERN);

const encryptedFileSchema = z.object({
  url: mxcUrlSchema,
  v: z.literal("v2"),
  iv: z.string(),
  hashes: z.object({ sha256: z.string() }),
  key: z.object({ alg: z.literal("A256CTR"), k: z.string() })
});

/** The `preparation` of an outbox entry whose files wait in the `outbox` directory. */
export type UploadPreparation = {
  type: "upload";
  stagedName: string;
  stagedThumbnailName?: string;
};

export interface AttachmentSources {
  source: MediaSource | null;
  thumbnail: MediaSource | null;
}

function readQuantity(
  info: JsonObject | undefined,
  key: string
): number | null {
  const value = info?.[key];
  return typeof value === "number" &&
    value > 0 &&
    value <= Number.MAX_SAFE_INTEGER
    ? value
    : null;
}

function readFileName(content: JsonObject): string {
  const fileName =
    readString(content, "filename") ?? readString(content, "body") ?? "";
  return fileName.replace(INVISIBLE_CHARACTER_PATTERN, "");
}

function readMimeType(content: JsonObject): string {
  return resolveMimeType(
    readString(readObject(content, "info"), "mimetype"),
    readFileName(content)
  );
}

function parseRemoteSource(
  url: unknown,
  file: unknown,
  extension: string
): RemoteSource | null {
  if (!file) {
    const mxcUrl = mxcUrlSchema.safeParse(url).data;
    return mxcUrl
      ? { location: "remote", mxcUrl, encryption: null, extension }
      : null;
  }
  const { data } = encryptedFileSchema.safeParse(file);
  if (!data) return null;
  const encryption = {
    key: data.key.k,
    iv: data.iv,
    sha256: data.hashes.sha256
  };
  return { location: "remote", mxcUrl: data.url, encryption, extension };
}

function readStagedSource(
  preparation: JsonObject,
  key: keyof UploadPreparation
): StagedSource | null {
  const name = readString(preparation, key);
  return name ? { location: "outbox", name } : null;
}

/** Staged files are named by `preparation` alone, which never comes from the network. */
export function parseAttachmentSources(
  content: JsonObject,
  preparation: JsonObject | null
): AttachmentSources {
  if (preparation?.type === "upload") {
    return {
      source: readStagedSource(preparation, "stagedName"),
      thumbnail: readStagedSource(preparation, "stagedThumbnailName")
    };
  }
  const info = readObject(content, "info");
  const thumbnailType =
    readString(readObject(info, "thumbnail_info"), "mimetype") ?? "image/jpeg";
  return {
    source: parseRemoteSource(
      content.url,
      content.file,
      getExtension(readMimeType(content), readFileName(content))
    ),
    thumbnail: parseRemoteSource(
      info?.thumbnail_url,
      info?.thumbnail_file,
      getExtension(thumbnailType)
    )
  };
}

/** The preview of an attachment that has no thumbnail. */
function derivePreview(
  source: MediaSource,
  content: JsonObject
): MediaSource | null {
  const isSticker = content.msgtype === undefined;
  if (isSticker) return source;
  if (content.msgtype !== "m.image") return null;

  const sizeBytes =
    readQuantity(readObject(content, "info"), "size") ?? Infinity;
  const isScaledByServer =
    source.location === "remote" &&
    source.encryption === null &&
    sizeBytes > MAX_UNSCALED_PREVIEW_BYTES &&
    SERVER_SCALED_MIME_TYPES.includes(readMimeType(content));
  return isScaledByServer
    ? { ...source, scaledSize: SERVER_PREVIEW_SIZE }
    : source;
}

/** Null if `content` names no usable file. */
export function parseAttachment(
  content: JsonObject,
  preparation: JsonObject | null
): Attachment | null {
  const { source, thumbnail } = parseAttachmentSources(content, preparation);
  if (!source) return null;

  const info = readObject(content, "info");
  const body = readString(content, "body");
  return {
    type: "attachment",
    source,
    preview: thumbnail ?? derivePreview(source, content),
    fileName: readFileName(content),
    mimeType: readMimeType(content),
    hasCaption:
      body !== null && (readString(content, "filename") ?? body) !== body,
    sizeBytes: readQuantity(info, "size"),
    width: readQuantity(info, "w"),
    height: readQuantity(info, "h"),
    durationMs: readQuantity(info, "duration")
  };
}

/** Exactly one of the two is defined. */
function formatSource({ mxcUrl, encryption }: RemoteSource): {
  url?: string;
  file?: JsonObject;
} {
  if (!encryption) return { url: mxcUrl };
  return {
    file: {
      url: mxcUrl,
      v: "v2",
      iv: encryption.iv,
      hashes: { sha256: encryption.sha256 },
      key: {
        kty: "oct",
        alg: "A256CTR",
        ext: true,
        key_ops: ["encrypt", "decrypt"],
        k: encryption.key
      }
    }
  };
}

/** `content` with references to these uploads in place of any that it had. */
export function replaceAttachmentSources(
  content: JsonObject,
  source: RemoteSource,
  thumbnail: RemoteSource | null
): JsonObject {
  const { url, file } = formatSource(source);
  const thumbnailFields = thumbnail ? formatSource(thumbnail) : {};
  return {
    ...content,
    url,
    file,
    info: {
      ...readObject(content, "info"),
      thumbnail_url: thumbnailFields.url,
      thumbnail_file: thumbnailFields.file
    }
  };
}
