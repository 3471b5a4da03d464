import type { MatrixClient, OnlineJobFactory } from "../matrix";
import type { Clock, Logger, Observable } from "../runtime";
import type { Store } from "../storage";
import type { CryptoEngine } from "./engine/crypto-engine";
import type { KeyExchange } from "./engine/key-exchange";
import type { SubtleCrypto } from "./recovery/subtle-crypto";

export interface CryptoDependencies {
  engine: CryptoEngine;
  keyExchange: KeyExchange;
  subtleCrypto: SubtleCrypto;
  store: Store;
  client: MatrixClient;
  userId: string;
  deviceId: string;
  isOnline: Observable<boolean>;
  /** Syncs unless that has just happened. Rejects if the sync fails. */
  ensureRecentSync: () => Promise<void>;
  clock: Clock;
  logger: Logger;
  createJob: OnlineJobFactory;
  signal: AbortSignal;
  createRandomHex: (byteCount: number) => string;
  openAuthSession: (url: string) => Promise<string | null>;
}
