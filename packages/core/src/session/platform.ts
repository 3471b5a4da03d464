import type { AudioPlatform } from "../audio";
import type { CompanionPlatform } from "../companion";
import type { SubtleCrypto } from "../crypto";
import type { CryptoRuntime } from "../crypto/wasm";
import type { MediaPlatform } from "../media";
import type { LocalNotifications } from "../notifications";
import type { SecretStore, SettingsStore } from "../preferences";
import type { PushChannels } from "../push";
import type { AsyncEmitter, Clock, Logger, Observable } from "../runtime";
import type { WakeAlarm } from "../scheduling";
import type { Embedder } from "../search";
import type { DatabaseProvider } from "../storage";
import type { TranscriptionPlatform } from "../transcription";

export interface IdleTasks {
  /** Calls the listener while the device is idle and charging. Its signal aborts when the time is up. */
  onIdle: AsyncEmitter<AbortSignal>["subscribe"];
}

/** The device capabilities that the core uses. */
export interface CorePlatform
  extends
    AudioPlatform,
    CompanionPlatform,
    MediaPlatform,
    TranscriptionPlatform {
  databases: DatabaseProvider;
  cryptoRuntime: CryptoRuntime;
  subtleCrypto: SubtleCrypto;
  secretStore: SecretStore;
  settingsStore: SettingsStore;
  /** Whether the device has a network connection. */
  connectivity: Observable<boolean>;
  /** Whether the app is on screen. */
  isForeground: Observable<boolean>;
  localNotifications: LocalNotifications;
  pushChannels: PushChannels;
  /** Null on iOS, which starts no app at a given time. */
  wakeAlarm: WakeAlarm | null;
  /** False on mobile data, on a hotspot and while it is unknown. */
  isUnmetered: Observable<boolean>;
  embedder: Embedder;
  idleTasks: IdleTasks;
  clock: Clock;
  logger: Logger;
  /** Cryptographically secure random bytes as hexadecimal digits. */
  createRandomHex(byteCount: number): string;
  /** The model name shown in the account's device list, such as "Pixel 9". */
  getDeviceName(): string;
  /**
   * Opens `url` in the system browser. Resolves with the callback URL, which
   * starts with `ssoRedirectUrl`, or with null if the user closes the browser.
   */
  openAuthSession(url: string): Promise<string | null>;
  /** Has no query string. */
  ssoRedirectUrl: string;
}
