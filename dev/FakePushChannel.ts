import type {
  Distributor,
  PushMessage,
  PushRegistration,
  UnifiedPushChannel
} from "@sheaf/core/push";
import { createAsyncEmitter } from "@sheaf/core/runtime";

export const WAKE_MESSAGE: PushMessage = { kind: "wake", payload: "" };

/** Stands in for either channel. Without an endpoint it behaves like the Android sync service. */
export class FakePushChannel implements UnifiedPushChannel {
  isRegistered = false;
  /** Makes `register` reject. */
  isRefusing = false;
  distributors: Distributor[] = [];
  private readonly messages = createAsyncEmitter<PushMessage>();

  constructor(public endpoint: string | null = null) {}

  async register(): Promise<PushRegistration> {
    if (this.isRefusing) throw new Error("FakePushChannel.isRefusing is set");
    this.isRegistered = true;
    return { endpoint: this.endpoint, keepsConnection: this.endpoint === null };
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage = this.messages.subscribe;

  async listDistributors(): Promise<Distributor[]> {
    return this.distributors;
  }

  async selectDistributor(id: string): Promise<void> {
    this.distributors = this.distributors.map(distributor => ({
      ...distributor,
      isSelected: distributor.id === id
    }));
  }

  /** Emits each message once the app has handled the one before. */
  async playScript(...script: PushMessage[]): Promise<void> {
    for (const message of script) {
      if (message.kind === "endpoint") this.endpoint = message.endpoint;
      await this.messages.emit(message);
    }
  }
}
