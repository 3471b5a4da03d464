import type { BridgeService } from "../bridge-management";
import type { InviteService } from "../invites";
import type { MatrixClient, OnlineJobFactory } from "../matrix";
import type { Clock, Logger } from "../runtime";
import type { Store } from "../storage";

export interface ContactDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
  bridges: Pick<BridgeService, "runCommand">;
  invites: Pick<InviteService, "joinRoom">;
  createJob: OnlineJobFactory;
  createRandomHex: (byteCount: number) => string;
  syncNow: () => Promise<void>;
}
