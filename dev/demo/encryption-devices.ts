import type { Deployment, MatrixUser } from "../../test/bridges";
import {
  createEncryptionDevice,
  type EncryptionDevice
} from "../../test/bridges/encryption-device";

/** The devices that encrypt the demo's messages, one for each user. */
export class EncryptionDevices {
  private readonly devices = new Map<MatrixUser, Promise<EncryptionDevice>>();

  constructor(private readonly deployment: Deployment) {}

  getDevice(user: MatrixUser): Promise<EncryptionDevice> {
    const device =
      this.devices.get(user) ??
      createEncryptionDevice(this.deployment.homeserver, user);
    this.devices.set(user, device);
    return device;
  }

  /** Removes the device that wrote the user's own history, which would not answer a verification request. */
  async logOutOwnDevice(): Promise<void> {
    const device = await this.devices.get(this.deployment.user);
    await device?.logOut();
  }
}
