/** Opus counts time in samples at this rate, whatever the rate of its input was. */
export const OPUS_SAMPLE_RATE = 48_000;

/** Encoded audio without its container. All counts are samples per channel. */
export interface OpusStream {
  channelCount: number;
  /** Decoded samples to drop from the start. */
  preSkipCount: number;
  /** Decoded samples to drop from the end. */
  endTrimCount: number;
  packets: Uint8Array[];
}

export class AudioFormatError extends Error {
  override name = "AudioFormatError";
}

/** Two hours of 20 ms packets. Bounds the memory that a file of tiny packets can take. */
const MAX_PACKET_COUNT = 360_000;

export function assertPacketCount(packetCount: number): void {
  if (packetCount > MAX_PACKET_COUNT)
    throw new AudioFormatError(
      `The stream has more than ${MAX_PACKET_COUNT} packets`
    );
}

export function assertChannelCount(channelCount: number): void {
  if (channelCount !== 1 && channelCount !== 2)
    throw new AudioFormatError(
      `channelCount is ${channelCount}, expected 1 or 2`
    );
}

/** By the configuration number in a packet's first byte (RFC 6716, section 3.1). */
const FRAME_DURATIONS_MS = [
  [10, 20, 40, 60, 10, 20, 40, 60, 10, 20, 40, 60], // SILK
  [10, 20, 10, 20], // Hybrid
  [2.5, 5, 10, 20, 2.5, 5, 10, 20, 2.5, 5, 10, 20, 2.5, 5, 10, 20] // CELT
].flat();

export function countPacketSamples(packet: Uint8Array): number {
  const tocByte = packet[0] ?? 0;
  const frameCount = [1, 2, 2][tocByte & 0b11] ?? (packet[1] ?? 0) & 0b111111;
  const frameDurationMs = FRAME_DURATIONS_MS[tocByte >> 3] ?? 0;
  return (frameCount * frameDurationMs * OPUS_SAMPLE_RATE) / 1000;
}

export function countSamples(packets: readonly Uint8Array[]): number {
  return packets.reduce((sum, packet) => sum + countPacketSamples(packet), 0);
}

export function countPlayableSamples(stream: OpusStream): number {
  const { packets, preSkipCount, endTrimCount } = stream;
  return Math.max(0, countSamples(packets) - preSkipCount - endTrimCount);
}

export function getDurationMs(stream: OpusStream): number {
  return Math.round((countPlayableSamples(stream) * 1000) / OPUS_SAMPLE_RATE);
}
