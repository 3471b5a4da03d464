import type { LocalNotification } from "@sheaf/core/notifications";
import type { PushMode } from "@sheaf/core/push";
import { createObservable } from "@sheaf/core/runtime";
import { startProcessServices } from "@sheaf/mobile/src/app/process-services";
import { WAKE_MESSAGE } from "../../dev/FakePushChannel";
import { startPushGateway, type PushGateway } from "../fakes/push-gateway";
import { registerCleanup } from "./cleanup";
import { TestDevice, type SignInTarget } from "./test-device";

/** The app's process with no screen mounted. */
export class HeadlessPhone extends TestDevice {
  readonly notifications = this.platform.localNotifications;
  readonly channels = this.platform.pushChannels;
  readonly isAppLockEnabled = createObservable(false);
  private services = this.startProcess();

  private startProcess() {
    this.platform.isForeground.setValue(false);
    const services = startProcessServices(this.platform, this.isAppLockEnabled);
    registerCleanup(services.stopServices);
    this.manager = services.sessionManager;
    return services;
  }

  stopProcess(): Promise<void> {
    return this.services.stopServices();
  }

  /** Resolves before the session has opened, so the next event meets a cold start. */
  override async restartApp(): Promise<void> {
    await this.stopProcess();
    this.startNewProcess();
  }

  /** Does not stop the previous process, which the test has blocked to simulate a kill. */
  startNewProcess(): void {
    this.services = this.startProcess();
  }

  /** Resolves when the headless task has finished. */
  receivePush(): Promise<void> {
    return this.channels.unifiedpush.playScript(WAKE_MESSAGE);
  }

  getOnlyNotification(): LocalNotification {
    const [notification, ...otherNotifications] = this.notifications.shown;
    if (!notification || otherNotifications.length > 0)
      throw new Error(
        `${this.notifications.shown.length} notifications are shown, not 1`
      );
    return notification;
  }

  selectPushMode(pushMode: PushMode): Promise<void> {
    this.session.preferences.updatePreferences({ pushMode });
    return this.session.push.updateRegistration();
  }

  /** Connects the distributor to a new push server, which is closed after the test. */
  async connectGateway(): Promise<PushGateway> {
    const { unifiedpush } = this.channels;
    const gateway = await startPushGateway(
      payload => void unifiedpush.playScript({ kind: "wake", payload })
    );
    registerCleanup(() => gateway.close());
    unifiedpush.endpoint = gateway.endpoint;
    return gateway;
  }
}

export async function signInHeadlessPhone(
  target: SignInTarget
): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone();
  await phone.signIn(target);
  return phone;
}
