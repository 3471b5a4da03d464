import { z } from "zod";
import { readObject, type JsonObject } from "../matrix";

const AUDIO_KEY = "org.matrix.msc1767.audio";
const VOICE_KEY = "org.matrix.msc3245.voice";
/** The length of a WhatsApp waveform. MSC3246 allows 30 to 120 values. */
const SENT_LEVEL_COUNT = 64;
const MAX_SENT_LEVEL = 1024;

const audioSchema = z.object({
  duration: z.number().positive().nullable().catch(null),
  waveform: z.array(z.number().nonnegative().catch(0)).catch([])
});

/** From 0 for silence to 1 for full scale. The square root keeps quiet speech visible. */
export function convertDecibelsToLevel(decibels: number): number {
  const amplitude = 10 ** (decibels / 20);
  return Math.min(1, Math.sqrt(amplitude));
}

/** Averages or repeats `levels` to `levelCount` values, scaled so that the greatest is 1. */
export function resampleLevels(
  levels: readonly number[],
  levelCount: number
): number[] {
  const means = Array.from({ length: levelCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / levelCount);
    const end = Math.max(
      start + 1,
      Math.floor(((index + 1) * levels.length) / levelCount)
    );
    return levels
      .slice(start, end)
      .reduce((mean, level) => mean + level / (end - start), 0);
  });
  const maximum = Math.max(...means);
  return maximum > 0 ? means.map(mean => mean / maximum) : means;
}

/** What the sender declared about a voice message. Without a waveform, all levels are 0. */
export function parseVoiceMetadata(
  content: JsonObject,
  levelCount: number
): { durationMs: number | null; levels: number[] } {
  const { duration, waveform } = audioSchema.parse(
    readObject(content, AUDIO_KEY) ?? {}
  );
  return { durationMs: duration, levels: resampleLevels(waveform, levelCount) };
}

/** The fields that make an attachment a voice message. */
export function buildVoiceContent(
  durationMs: number,
  levels: readonly number[]
): JsonObject {
  const waveform = resampleLevels(levels, SENT_LEVEL_COUNT).map(level =>
    Math.round(level * MAX_SENT_LEVEL)
  );
  return {
    msgtype: "m.audio",
    [AUDIO_KEY]: { duration: durationMs, waveform },
    [VOICE_KEY]: {}
  };
}
