import type {
  LocalNotification,
  LocalNotifications,
  NotificationResponse,
  ShownNotification
} from "@sheaf/core/notifications";
import { createAsyncEmitter } from "@sheaf/core/runtime";

/** The system's notification list. */
export class MemoryNotifications implements LocalNotifications {
  /** A request turns `undetermined` into `granted`. */
  permission: "granted" | "denied" | "undetermined" = "granted";
  badgeCount = 0;
  /** Every notification that made a sound, oldest first. */
  readonly alerts: LocalNotification[] = [];
  readonly scheduledById = new Map<
    string,
    { notification: LocalNotification; triggerTs: number }
  >();
  private readonly shownById = new Map<string, LocalNotification>();
  private readonly responses = createAsyncEmitter<NotificationResponse>();

  get shown(): LocalNotification[] {
    return [...this.shownById.values()];
  }

  onResponse = this.responses.subscribe;

  async hasPermission(): Promise<boolean> {
    return this.permission === "granted";
  }

  requestPermission(): Promise<boolean> {
    if (this.permission === "undetermined") this.permission = "granted";
    return this.hasPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission !== "granted") return;
    this.shownById.set(notification.id, notification);
    if (!notification.isSilent) this.alerts.push(notification);
  }

  async scheduleNotification(
    notification: LocalNotification,
    triggerTs: number
  ): Promise<void> {
    this.scheduledById.set(notification.id, { notification, triggerTs });
  }

  async listShownNotifications(): Promise<ShownNotification[]> {
    return this.shown.map(({ id, data = {} }) => ({ id, data }));
  }

  async listScheduledNotifications(): Promise<ShownNotification[]> {
    return [...this.scheduledById].map(([id, { notification }]) => ({
      id,
      data: notification.data ?? {}
    }));
  }

  async cancelNotification(id: string): Promise<void> {
    this.shownById.delete(id);
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownById.clear();
    this.scheduledById.clear();
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  async fireDueTriggers(nowTs: number): Promise<void> {
    for (const [id, { notification, triggerTs }] of this.scheduledById) {
      if (triggerTs > nowTs) continue;
      this.scheduledById.delete(id);
      await this.showNotification(notification);
    }
  }

  async tapNotification({ id, url }: LocalNotification): Promise<void> {
    this.shownById.delete(id);
    if (url) await this.responses.emit({ kind: "open", url });
  }

  /** Resolves when the app has finished handling the action. */
  async pressAction(
    { id, actions, data = {} }: LocalNotification,
    title: string,
    input = ""
  ): Promise<void> {
    const action = actions?.find(candidate => candidate.title === title);
    if (!action) throw new Error(`Notification ${id} has no action "${title}"`);
    this.shownById.delete(id);
    await this.responses.emit({
      kind: "action",
      actionId: action.id,
      notification: { id, data },
      input
    });
  }
}
