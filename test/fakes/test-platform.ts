import { createHash, randomBytes, subtle } from "node:crypto";
import { setMaxListeners } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  createAsyncEmitter,
  createLogger,
  createObservable,
  type LogEntry,
  type MutableObservable
} from "@sheaf/core/runtime";
import type { CorePlatform } from "@sheaf/core/session";
import { FakePushChannel } from "../../dev/FakePushChannel";
import { createNodeCryptoRuntime } from "../crypto/node-crypto-runtime";
import {
  createAdjustableClock,
  type AdjustableClock
} from "./adjustable-clock";
import { FakeAudioPlayer, FakeAudioRecorder } from "./fake-audio";
import { createFakeEmbedder } from "./fake-embedder";
import { createFakeMediaEncoder } from "./fake-media-encoder";
import { FakeTranscriber, MemorySpeechModelStore } from "./fake-transcriber";
import { FakeWatch } from "./fake-watch";
import {
  createMemoryMediaStore,
  type MemoryMediaStore
} from "./memory-media-store";
import { MemoryNotifications } from "./memory-notifications";
import {
  createMemorySecretStore,
  type MemorySecretStore
} from "./memory-secret-store";
import { createMemorySettingsStore } from "./memory-settings-store";
import { MemoryWakeAlarm } from "./memory-wake-alarm";
import { MemoryWidgets } from "./memory-widgets";
import { createNodeDatabaseProvider } from "./node-databases";

// Each request in flight listens to its session's signal, and Node 20 warns above 10 listeners.
setMaxListeners(50);

/** One device. Reuse it with a second session manager to simulate a restart. */
export interface TestPlatform extends CorePlatform {
  secretStore: MemorySecretStore;
  mediaStore: MemoryMediaStore;
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  transcriber: FakeTranscriber;
  speechModelStore: MemorySpeechModelStore;
  connectivity: MutableObservable<boolean>;
  isForeground: MutableObservable<boolean>;
  wakeAlarm: MemoryWakeAlarm;
  localNotifications: MemoryNotifications;
  widgets: MemoryWidgets;
  watch: FakeWatch;
  pushChannels: Record<"sync" | "unifiedpush", FakePushChannel>;
  clock: AdjustableClock;
  isUnmetered: MutableObservable<boolean>;
  settings: Map<string, string>;
  logEntries: LogEntry[];
  dataDirectory: string;
  /** Resolves when every idle task has finished. */
  runIdleTasks(): Promise<void>;
  deleteDataDirectory(): void;
}

export function createTestPlatform(): TestPlatform {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "sheaf-device-"));
  const clock = createAdjustableClock();
  const logEntries: LogEntry[] = [];
  const settings = new Map<string, string>();
  const mediaStore = createMemoryMediaStore();
  const idlePeriods = createAsyncEmitter<AbortSignal>();
  return {
    databases: createNodeDatabaseProvider(dataDirectory),
    cryptoRuntime: createNodeCryptoRuntime(dataDirectory),
    subtleCrypto: subtle,
    secretStore: createMemorySecretStore(),
    settingsStore: createMemorySettingsStore(settings),
    mediaStore,
    mediaEncoder: createFakeMediaEncoder(mediaStore),
    audioPlayer: new FakeAudioPlayer(mediaStore),
    audioRecorder: new FakeAudioRecorder(mediaStore),
    opusContainer: "ogg",
    transcriber: new FakeTranscriber(mediaStore),
    speechModelStore: new MemorySpeechModelStore(),
    createSha256: () => createHash("sha256"),
    connectivity: createObservable(true),
    isForeground: createObservable(true),
    wakeAlarm: new MemoryWakeAlarm(),
    localNotifications: new MemoryNotifications(),
    widgets: new MemoryWidgets(),
    watch: new FakeWatch(),
    pushChannels: {
      sync: new FakePushChannel(),
      unifiedpush: new FakePushChannel()
    },
    clock,
    logger: createLogger(entry => logEntries.push(entry), clock),
    // History is downloaded only where a test asks for it.
    isUnmetered: createObservable(false),
    embedder: createFakeEmbedder(),
    idleTasks: { onIdle: idlePeriods.subscribe },
    runIdleTasks: () => idlePeriods.emit(new AbortController().signal),
    createRandomHex: byteCount => randomBytes(byteCount).toString("hex"),
    getDeviceName: () => "Test phone",
    openAuthSession: () =>
      Promise.reject(new Error("The test did not configure openAuthSession")),
    ssoRedirectUrl: "sheaf://sso",
    settings,
    logEntries,
    dataDirectory,
    deleteDataDirectory: () =>
      rmSync(dataDirectory, { recursive: true, force: true })
  };
}
