import type { PickedFile } from "../media";
import type { Observable } from "../runtime";

/** On-device speech recognition. The core never has two calls in flight. */
export interface Transcriber {
  /** Replaces the loaded model with one from the `SpeechModelStore`, or with the bundled one if `modelId` is null. */
  loadModel(modelId: string | null): Promise<void>;
  /** The words in the local audio file at `uri`. Empty if there are none. */
  transcribeFile(uri: string): Promise<string>;
  unloadModel(): Promise<void>;
}

/** The files of imported models. */
export interface SpeechModelStore {
  /** Creates the file and its directories if necessary. The core has validated `relativePath`. */
  appendBytes(
    modelId: string,
    relativePath: string,
    bytes: Uint8Array
  ): Promise<void>;
  deleteModelsExcept(keptModelId: string | null): Promise<void>;
}

/** The device capabilities that transcription needs. */
export interface TranscriptionPlatform {
  transcriber: Transcriber;
  speechModelStore: SpeechModelStore;
}

/** `deferred`: an old message that waits for idle time or a request. `pending`: its audio is on the device. */
export type TranscriptStatus =
  "deferred" | "downloading" | "pending" | "done" | "failed";

export interface Recognition {
  /** Empty if no speech was detected. */
  text: string;
  /** Null for the bundled model. */
  modelId: string | null;
}

/** Has no text until it is first `done`, and keeps its text while it is transcribed again. */
export interface Transcript extends Recognition {
  status: TranscriptStatus;
}

export interface TranscriptionService {
  /** Null unless `eventId` is a stored voice message. */
  getTranscript(eventId: string): Promise<Transcript | null>;
  /** Puts the message at the front of the queue, whatever its status. */
  requestTranscript(eventId: string): Promise<void>;
  /** Also processes `deferred` messages on an unmetered network, until `signal` aborts. Never rejects. */
  transcribeBacklog(signal: AbortSignal): Promise<void>;
  /** The completed fraction of the running model import, or null. */
  importProgress: Observable<number | null>;
  /** Installs and selects the Vosk model in a ZIP archive. Rejects with `ModelImportError` and keeps the current model. */
  importModel(archive: PickedFile): Promise<void>;
  /** Returns to the bundled model. */
  removeModel(): Promise<void>;
}
