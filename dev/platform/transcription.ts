import { parseOggOpus } from "@sheaf/core/audio";
import type { TranscriptionPlatform } from "@sheaf/core/transcription";
import {
  demoRecordings,
  longRecording,
  silentRecording
} from "../demo/voice/recordings";
import { getRecordingUrl } from "./audio";

const KNOWN_RECORDINGS = [...demoRecordings, longRecording, silentRecording];

/** The encoded audio as text. Sending a recording rewrites its container, but not this. */
async function readPackets(uri: string): Promise<string> {
  const content = await (await fetch(uri)).arrayBuffer();
  return parseOggOpus(new Uint8Array(content)).packets.join();
}

async function loadTextsByPackets(): Promise<Map<string, string>> {
  const entries = KNOWN_RECORDINGS.map(
    async ({ fileName, text }) =>
      [await readPackets(getRecordingUrl(fileName)), text] as const
  );
  return new Map(await Promise.all(entries));
}

/** The preview has no speech engine. It knows the text of the demo's recordings, and discards an imported model's files. */
export function createBrowserTranscription(): TranscriptionPlatform {
  // Loaded in advance, so that transcription works offline, as it does on a phone.
  const textsByPackets = loadTextsByPackets();
  return {
    transcriber: {
      loadModel: async () => {},
      unloadModel: async () => {},
      async transcribeFile(uri) {
        const text = (await textsByPackets).get(await readPackets(uri));
        if (text !== undefined) return text;
        throw new Error(
          `${uri} is not a demo recording, so the preview cannot transcribe it`
        );
      }
    },
    speechModelStore: {
      appendBytes: async () => {},
      deleteModelsExcept: async () => {}
    }
  };
}
