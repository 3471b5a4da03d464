import path from "node:path";
import {
  spawnServer,
  SYNAPSE_SERVER_NAME,
  type ServerProcess
} from "../synapse";
import { BRIDGE_EXECUTABLE_PATH } from "./build-bridge";
import type { BridgeSettings } from "./config";
import { networkEmulations, type Person } from "./networks";
import { RemoteAccount } from "./remote-account";

/** One process of the bridge fixture. */
export class MautrixBridge {
  readonly botUserId: string;
  readonly commandPrefix: string;
  /** The base URL that a well-known file would list. It accepts OpenID and access tokens. */
  readonly provisioningUrl: string;
  readonly logPath: string;
  private readonly settings: BridgeSettings;
  private readonly baseUrl: string;
  private readonly accounts: RemoteAccount[] = [];
  private serverProcess?: ServerProcess;

  constructor(settings: BridgeSettings) {
    const { network, port, dataDirectory } = settings;
    this.settings = settings;
    this.baseUrl = `http://127.0.0.1:${port}`;
    this.botUserId = `@${network}bot:${SYNAPSE_SERVER_NAME}`;
    this.commandPrefix =
      networkEmulations[network].definition.name.default_command_prefix;
    this.provisioningUrl = `${this.baseUrl}/proxy`;
    this.logPath = path.join(dataDirectory, "bridge.log");
  }

  /**
   * Creates the remote account that the next `login` of `matrixUserId` authenticates as.
   * Without `owner`, the account gets a phone number that is unique on this bridge.
   */
  async createAccount(
    matrixUserId: string,
    owner?: Person
  ): Promise<RemoteAccount> {
    const account = new RemoteAccount({
      bridgeUrl: this.baseUrl,
      emulation: networkEmulations[this.settings.network],
      matrixUserId,
      owner: owner ?? {
        name: "Sam Rivera",
        phoneNumber: `+${4915559000000 + this.accounts.length}`
      }
    });
    this.accounts.push(account);
    await account.uploadProfile();
    return account;
  }

  /** Starts the process. After `stop`, its logins, portals and contacts are restored. */
  async start(): Promise<void> {
    this.serverProcess = await spawnServer({
      name: `The ${this.settings.network} bridge`,
      command: [BRIDGE_EXECUTABLE_PATH],
      workingDirectory: this.settings.dataDirectory,
      logPath: this.logPath,
      readinessUrl: `${this.baseUrl}/control/ready`
    });
    for (const account of this.accounts) await account.uploadProfile();
  }

  async stop(): Promise<void> {
    await this.serverProcess?.stop();
  }
}
