import type { MatrixClient, OnlineJobFactory } from "../matrix";
import type { EventSender } from "../outbox";
import type { Clock, Logger, Observable } from "../runtime";
import type { Store } from "../storage";

export interface BridgeDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  /** `name` is the address that the user typed. */
  homeserver: { name: string; baseUrl: string };
  sendEvent: EventSender;
  syncNow: () => Promise<void>;
  isOnline: Observable<boolean>;
  createJob: OnlineJobFactory;
  createRandomHex: (byteCount: number) => string;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}
