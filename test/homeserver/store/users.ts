import { MatrixError } from "../errors";
import { createDeviceId, createOpaqueId } from "../identifiers";
import type { CrossSigningKeys } from "../schemas";
import type { Account, JsonObject } from "../types";
import { AccountData } from "./account-data";
import { Device } from "./device";
import type { KeyBackup } from "./key-backup";
import { defaultPushRules, writePushRules } from "./push-rules";
import type { Stream } from "./stream";

interface UploadedSignature {
  targetId: string;
  signerId: string;
  signaturesByKeyId: Record<string, string>;
}

export interface User {
  userId: string;
  username: string;
  /** Absent for the users of an appservice. */
  password?: string;
  profile: JsonObject;
  accountData: AccountData;
  devices: Map<string, Device>;
  /** The stream position of the last change to the devices or keys. */
  deviceListPosition: number;
  crossSigningKeys: CrossSigningKeys;
  uploadedSignatures: UploadedSignature[];
  keyBackups: KeyBackup[];
}

export interface Session {
  accessToken: string;
  user: User;
  device: Device;
  isExpired: boolean;
}

type NewUser = Pick<Account, "username"> & Partial<Account>;

export class Users {
  private readonly users = new Map<string, User>();
  private sessions: Session[] = [];

  constructor(
    private readonly serverName: string,
    private readonly stream: Stream
  ) {}

  formatUserId(username: string): string {
    return `@${username}:${this.serverName}`;
  }

  create({ username, password, displayName = username }: NewUser): User {
    const userId = this.formatUserId(username);
    if (!/^[a-z0-9._=/+-]+$/.test(username)) {
      throw new MatrixError(
        400,
        "M_INVALID_USERNAME",
        `Invalid characters in username ${username}`
      );
    }
    if (this.users.has(userId)) {
      throw new MatrixError(400, "M_USER_IN_USE", "User ID already taken.");
    }
    const user: User = {
      userId,
      username,
      password,
      profile: { displayname: displayName },
      accountData: new AccountData(this.stream),
      devices: new Map(),
      deviceListPosition: 0,
      crossSigningKeys: {},
      uploadedSignatures: [],
      keyBackups: []
    };
    writePushRules(user.accountData, defaultPushRules);
    this.users.set(userId, user);
    return user;
  }

  find(userId: string): User | undefined {
    return this.users.get(userId);
  }

  get(userId: string): User {
    const user = this.find(userId);
    if (!user)
      throw new MatrixError(404, "M_UNKNOWN", `Unknown user ${userId}`);
    return user;
  }

  getAll(): User[] {
    return [...this.users.values()];
  }

  /** `identifier` is a localpart or a user ID, in any case. */
  resolveUserId(identifier: string): string {
    const userId = identifier.startsWith("@")
      ? identifier
      : this.formatUserId(identifier);
    return userId.toLowerCase();
  }

  findByCredentials(identifier: string, password: string): User | undefined {
    const user = this.find(this.resolveUserId(identifier));
    return user?.password === password ? user : undefined;
  }

  /** Reuses the device if `deviceId` names an existing one. */
  createSession(
    user: User,
    {
      deviceId = createDeviceId(),
      displayName
    }: { deviceId?: string; displayName?: string }
  ): Session {
    const device =
      user.devices.get(deviceId) ??
      this.addDevice(user, new Device(deviceId, displayName));
    const session = {
      accessToken: `syt_${createOpaqueId()}`,
      user,
      device,
      isExpired: false
    };
    this.sessions.push(session);
    return session;
  }

  findSession(accessToken: string): Session | undefined {
    return this.sessions.find(session => session.accessToken === accessToken);
  }

  expireSessions(device: Device): void {
    for (const session of this.sessions) {
      if (session.device === device) session.isExpired = true;
    }
  }

  deleteDevice(user: User, deviceId: string): void {
    const device = user.devices.get(deviceId);
    this.sessions = this.sessions.filter(session => session.device !== device);
    if (user.devices.delete(deviceId)) this.markDeviceListChanged(user);
  }

  markDeviceListChanged(user: User): void {
    user.deviceListPosition = this.stream.advance();
  }

  private addDevice(user: User, device: Device): Device {
    user.devices.set(device.deviceId, device);
    this.markDeviceListChanged(user);
    return device;
  }
}
