import type { AttachmentService } from "../attachments";
import {
  getFileUri,
  runWithTransferFile,
  type FileDependencies,
  type MediaPath,
  type MediaStore
} from "../media";
import { parseCafOpus } from "./opus/caf-opus";
import { parseOggOpus, writeOggOpus } from "./opus/ogg-opus";
import { getDurationMs } from "./opus/opus-stream";
import type { AudioPlatform, VoiceDestination } from "./types";
import { buildVoiceContent } from "./waveform";

const PARSERS_BY_CONTAINER = { ogg: parseOggOpus, caf: parseCafOpus };

export interface SendingDependencies
  extends FileDependencies, Pick<AudioPlatform, "opusContainer"> {
  attachments: AttachmentService;
}

export async function readRecording(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<Uint8Array> {
  return mediaStore.readBytes(path, 0, await mediaStore.getFileSize(path));
}

/** Queues the recorder's file as Ogg Opus, the only voice format that every bridge accepts. */
export async function queueRecording(
  dependencies: SendingDependencies,
  recordingPath: MediaPath,
  levels: readonly number[],
  { roomId, replyToEventId }: VoiceDestination
): Promise<void> {
  const { mediaStore, attachments, opusContainer } = dependencies;
  const stream = PARSERS_BY_CONTAINER[opusContainer](
    await readRecording(mediaStore, recordingPath)
  );
  const bytes = writeOggOpus(stream);
  const durationMs = getDurationMs(stream);

  await runWithTransferFile(dependencies, async path => {
    await mediaStore.writeBytes(path, 0, bytes);
    await attachments.sendAttachment({
      roomId,
      replyToEventId,
      file: {
        uri: await getFileUri(mediaStore, path),
        fileName: "Voice message.ogg",
        mimeType: "audio/ogg",
        sizeBytes: bytes.length,
        durationMs
      },
      caption: "",
      isDocument: true,
      extraContent: buildVoiceContent(durationMs, levels)
    });
  });
}
