import type { MatrixUser } from "./matrix-user";
import type { RoomMember, SendOptions } from "./room-member";

export interface VoiceFile {
  content: Buffer;
  mimeType?: string;
  durationMs?: number;
  waveform?: number[];
}

/** The event content that mautrix bridges send for a voice message, without its `url` or `file`. */
export function createVoiceContent({
  content,
  mimeType = "audio/ogg; codecs=opus",
  durationMs,
  waveform
}: VoiceFile) {
  return {
    msgtype: "m.audio",
    body: "Voice message",
    info: { mimetype: mimeType, size: content.length, duration: durationMs },
    "org.matrix.msc1767.audio": { duration: durationMs, waveform },
    "org.matrix.msc3245.voice": {}
  };
}

export async function sendVoiceMessage(
  member: RoomMember,
  uploader: MatrixUser,
  file: VoiceFile,
  options?: SendOptions
): Promise<string> {
  const content = createVoiceContent(file);
  const url = await uploader.uploadMedia(file.content, content.info.mimetype);
  return member.sendEvent("m.room.message", { ...content, url }, options);
}
