import type { Snapshot, Widgets } from "@sheaf/core/companion";
import { createAsyncEmitter } from "@sheaf/core/runtime";

export class MemoryWidgets implements Widgets {
  private readonly refreshRequests = createAsyncEmitter<void>();
  readonly onRefreshRequest = this.refreshRequests.subscribe;
  /** As when a widget is added. Resolves when the headless task has finished. */
  readonly requestRefresh = this.refreshRequests.emit;

  /** What the widgets show. */
  snapshot: Snapshot | null = null;
  updateCount = 0;

  async showSnapshot(snapshot: Snapshot): Promise<void> {
    this.snapshot = snapshot;
    this.updateCount += 1;
  }
}
