import type {
  OlmMachine,
  OutgoingRequest
} from "@matrix-org/matrix-sdk-crypto-wasm";
import type {
  CryptoRuntime,
  CryptoSdk,
  CryptoStore
} from "@sheaf/core/crypto/wasm";
import {
  KeyServer,
  type DeviceAddress,
  type ToDeviceEvent
} from "./key-server";

export const ROOM_ID = "!room:example.org";
export const ALICE = { userId: "@alice:example.org", deviceId: "ALICE" };
export const BOB = { userId: "@bob:example.org", deviceId: "BOB" };

export const ENCRYPTION_KEY = "00".repeat(32);

/** An `OlmMachine` on a store named after its device ID, connected to a `KeyServer`. */
export class TestDevice {
  private constructor(
    readonly sdk: CryptoSdk,
    readonly store: CryptoStore,
    public machine: OlmMachine,
    readonly address: DeviceAddress,
    readonly server: KeyServer
  ) {}

  static async open(
    runtime: CryptoRuntime,
    address: DeviceAddress,
    server = new KeyServer()
  ): Promise<TestDevice> {
    const sdk = await runtime.loadSdk();
    const store = await runtime.openStore(address.deviceId, ENCRYPTION_KEY);
    return new TestDevice(
      sdk,
      store,
      await openMachine(sdk, store, address),
      address,
      server
    );
  }

  async reopenMachine(): Promise<void> {
    this.machine.close();
    this.machine = await openMachine(this.sdk, this.store, this.address);
  }

  async close(): Promise<void> {
    this.machine.close();
    await this.store.close();
  }

  async sendRequest(request: OutgoingRequest): Promise<void> {
    const response = JSON.stringify(this.getResponse(request));
    if (request.id)
      await this.machine.markRequestAsSent(request.id, request.type, response);
  }

  async sendOutgoingRequests(): Promise<void> {
    for (const request of await this.machine.outgoingRequests()) {
      await this.sendRequest(request);
    }
  }

  async receiveSync(
    events: ToDeviceEvent[] = this.server.takeToDeviceEvents(
      this.address.deviceId
    ),
    changedUserIds: string[] = []
  ): Promise<void> {
    const { DeviceLists, UserId } = this.sdk;
    await this.store.runInTransaction(() =>
      this.machine.receiveSyncChanges(
        JSON.stringify(events),
        new DeviceLists(changedUserIds.map(userId => new UserId(userId))),
        new Map([["signed_curve25519", 50]])
      )
    );
  }

  async createOlmSessions(userId: string): Promise<void> {
    const { UserId } = this.sdk;
    await this.machine.updateTrackedUsers([new UserId(userId)]);
    await this.sendOutgoingRequests();
    const claimRequest = await this.machine.getMissingSessions([
      new UserId(userId)
    ]);
    if (claimRequest) await this.sendRequest(claimRequest);
  }

  /** Shares the room key with `recipientId` if necessary, and returns the encrypted event as JSON. */
  async encryptMessage(
    recipientId: string,
    body: string,
    roomIdText = ROOM_ID
  ): Promise<string> {
    const { EncryptionSettings, RoomId, UserId } = this.sdk;
    const roomId = new RoomId(roomIdText);
    await this.createOlmSessions(recipientId);
    const requests = await this.machine.shareRoomKey(
      roomId,
      [new UserId(recipientId)],
      new EncryptionSettings()
    );
    for (const request of requests) await this.sendRequest(request);

    const content = await this.machine.encryptRoomEvent(
      roomId,
      "m.room.message",
      JSON.stringify({ msgtype: "m.text", body })
    );
    return JSON.stringify({
      type: "m.room.encrypted",
      event_id: "$event",
      sender: this.address.userId,
      origin_server_ts: 0,
      content: JSON.parse(content)
    });
  }

  /** Returns the message's body. */
  async decryptMessage(eventJson: string): Promise<string> {
    const { DecryptionSettings, RoomId, TrustRequirement } = this.sdk;
    const result = await this.machine.decryptRoomEvent(
      eventJson,
      new RoomId(ROOM_ID),
      new DecryptionSettings(TrustRequirement.Untrusted)
    );
    return JSON.parse(result.event).content.body;
  }

  private getResponse(request: OutgoingRequest): object {
    const { address, sdk, server } = this;
    const body = JSON.parse(request.body);
    if (request instanceof sdk.ToDeviceRequest) {
      return server.sendToDevice(address, request.event_type, body);
    }
    switch (request.type) {
      case sdk.RequestType.KeysUpload:
        return server.uploadKeys(address, body);
      case sdk.RequestType.KeysQuery:
        return server.queryKeys();
      case sdk.RequestType.KeysClaim:
        return server.claimKeys(body);
      case sdk.RequestType.SignatureUpload:
        return server.uploadSignatures(body);
      default:
        throw new Error(
          `KeyServer does not handle request type ${request.type}`
        );
    }
  }
}

function openMachine(
  sdk: CryptoSdk,
  store: CryptoStore,
  { userId, deviceId }: DeviceAddress
): Promise<OlmMachine> {
  return sdk.OlmMachine.initFromStore(
    new sdk.UserId(userId),
    new sdk.DeviceId(deviceId),
    store.handle
  );
}

/** Opens two devices that have uploaded their keys to the same server. */
export async function openDevicePair(
  runtime: CryptoRuntime,
  firstAddress = ALICE,
  secondAddress = BOB
): Promise<[TestDevice, TestDevice]> {
  const server = new KeyServer();
  const first = await TestDevice.open(runtime, firstAddress, server);
  const second = await TestDevice.open(runtime, secondAddress, server);
  await first.sendOutgoingRequests();
  await second.sendOutgoingRequests();
  return [first, second];
}
