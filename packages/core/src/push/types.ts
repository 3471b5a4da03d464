import type { Preferences } from "../preferences";
import type { Observable, Unsubscribe } from "../runtime";

export type PushMode = Preferences["pushMode"];

export type PushMessage =
  /** A reason to sync. `payload` is untrusted and is never shown. */
  | { kind: "wake"; payload: string }
  /** The distributor has replaced the endpoint, or removed it. */
  | { kind: "endpoint"; endpoint: string | null };

export interface PushRegistration {
  /** The URL at which the channel receives messages, if it has one. */
  endpoint: string | null;
  /** Whether the process may hold a long-poll in the background. */
  keepsConnection: boolean;
}

/** A way to run the app while it is not on screen. */
export interface PushChannel {
  /** Can be called again while registered. Rejects if the system or the distributor refuses. */
  register(): Promise<PushRegistration>;
  unregister(): Promise<void>;
  /** The process keeps running until `listener` resolves. */
  onMessage(listener: (message: PushMessage) => Promise<void>): Unsubscribe;
}

/** An installed UnifiedPush app, such as ntfy. */
export interface Distributor {
  id: string;
  name: string;
  isSelected: boolean;
}

export interface UnifiedPushChannel extends PushChannel {
  listDistributors(): Promise<Distributor[]>;
  /** Takes effect with the next `register`. */
  selectDistributor(id: string): Promise<void>;
}

export interface PushChannels {
  sync: PushChannel;
  /** Null on iOS, which has no distributors. */
  unifiedpush: UnifiedPushChannel | null;
}

export type PushStep =
  | "permission"
  | "homeserver"
  | "background"
  | "distributor"
  | "gateway"
  | "pusher"
  | "delivery";

export type PushStatus =
  { phase: "registering" | "active" } | { phase: "failed"; step: PushStep };

export interface SelfTestResult {
  passedSteps: PushStep[];
  /** The test stops at the first step that fails. */
  failedStep: PushStep | null;
}

export interface PushService {
  status: Observable<PushStatus>;
  /** Whether the sync loop may long-poll in the background. */
  keepsConnection: Observable<boolean>;
  /** Registers the channel of the `pushMode` preference. Never rejects; see `status`. */
  updateRegistration(): Promise<void>;
  handleMessage(message: PushMessage): Promise<void>;
  runSelfTest(): Promise<SelfTestResult>;
  /** Removes the pusher before a sign-out, if online. Never rejects. */
  removePusher(): Promise<void>;
}
