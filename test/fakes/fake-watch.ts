import type {
  IncomingReply,
  ReplyResult,
  Snapshot,
  WatchLink
} from "@sheaf/core/companion";
import { createAsyncEmitter } from "@sheaf/core/runtime";

export class FakeWatch implements WatchLink {
  private readonly refreshRequests = createAsyncEmitter<void>();
  private readonly replies = createAsyncEmitter<IncomingReply>();
  private hasApp = false;
  private showsApp = false;
  readonly onRefreshRequest = this.refreshRequests.subscribe;
  readonly onReply = this.replies.subscribe;

  /** What the watch shows. */
  snapshot: Snapshot | null = null;

  async isAppInstalled(): Promise<boolean> {
    return this.hasApp;
  }

  async isAppOpen(): Promise<boolean> {
    return this.showsApp;
  }

  sendSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
  }

  /** Installs the watch app if necessary. Resolves when the phone's task has finished. */
  openApp(): Promise<void> {
    this.hasApp = true;
    this.showsApp = true;
    return this.refreshRequests.emit();
  }

  closeApp(): void {
    this.showsApp = false;
  }

  /** Resolves with the phone's only answer, once its task has finished. */
  async sendReply(request: unknown): Promise<ReplyResult> {
    const results: ReplyResult[] = [];
    await this.replies.emit({
      request,
      sendResult: result => results.push(result)
    });
    const [result] = results;
    if (!result || results.length > 1)
      throw new Error(`The phone sent ${results.length} results, not 1`);
    return result;
  }
}
