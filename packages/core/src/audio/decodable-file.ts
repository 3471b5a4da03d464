import {
  createRandomPath,
  getFileUri,
  type FileDependencies,
  type MediaRepository,
  type MediaService,
  type MediaSource
} from "../media";
import { hasSignature } from "./opus/bytes";
import { writeCafOpus } from "./opus/caf-opus";
import { parseOggOpus } from "./opus/ogg-opus";
import { OGG_SIGNATURE } from "./opus/ogg-pages";
import { MAX_VOICE_BYTES, type AudioPlatform } from "./types";

export interface DecodingDependencies
  extends FileDependencies, Pick<AudioPlatform, "opusContainer"> {
  media: MediaService & MediaRepository;
}

export interface DecodableFile {
  uri: string;
  /** Deletes the file if it is a temporary copy. */
  release(): Promise<void>;
}

/** Twelve sync bits, then any MPEG version and layer 0. */
function isAdtsAac([firstByte, secondByte = 0]: Uint8Array): boolean {
  return firstByte === 0xff && (secondByte & 0xf6) === 0xf0;
}

/** Core Audio reads no Ogg, and needs the extension to recognize raw AAC. Null if the file is usable as it is. */
function convertForCoreAudio(bytes: Uint8Array) {
  if (hasSignature(bytes, OGG_SIGNATURE))
    return { bytes: writeCafOpus(parseOggOpus(bytes)), extension: "caf" };
  return isAdtsAac(bytes) ? { bytes, extension: "aac" } : null;
}

/** Downloads `source` if necessary, and returns it in a form that the system's decoder reads. */
export async function openDecodableFile(
  dependencies: DecodingDependencies,
  source: MediaSource
): Promise<DecodableFile> {
  const { media, mediaStore, opusContainer } = dependencies;
  const uri = await media.loadFile(source, MAX_VOICE_BYTES);
  const copy =
    opusContainer === "caf" &&
    convertForCoreAudio(await media.readFile(source, MAX_VOICE_BYTES));
  if (!copy) return { uri, release: () => Promise.resolve() };

  const path = createRandomPath(dependencies, "transfers", copy.extension);
  await mediaStore.writeBytes(path, 0, copy.bytes);
  return {
    uri: await getFileUri(mediaStore, path),
    release: () => mediaStore.deleteFile(path)
  };
}
