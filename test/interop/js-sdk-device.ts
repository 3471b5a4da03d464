import { createClient, type MatrixClient } from "matrix-js-sdk";
import {
  CryptoEvent,
  decodeRecoveryKey,
  VerificationPhase,
  type CryptoApi,
  type ShowSasCallbacks,
  type VerificationRequest
} from "matrix-js-sdk/lib/crypto-api";
import { registerCleanup, waitUntil, type SignInTarget } from "../support";

const SAS_METHOD = "m.sas.v1";

function requireValue<Value>(
  value: Value | null | undefined,
  name: string
): Value {
  if (value === null || value === undefined)
    throw new Error(`matrix-js-sdk has no ${name}`);
  return value;
}

/** A signed-in matrix-js-sdk client with encryption. It is stopped after the test. */
export class JsSdkDevice {
  private storageKey?: Uint8Array<ArrayBuffer>;
  private incomingRequest?: VerificationRequest;
  readonly client: MatrixClient;

  private constructor(
    baseUrl: string,
    readonly userId: string,
    readonly deviceId: string,
    accessToken: string
  ) {
    this.client = createClient({
      baseUrl,
      userId,
      deviceId,
      accessToken,
      cryptoCallbacks: {
        getSecretStorageKey: async ({ keys }) => {
          const keyId =
            (await this.client.secretStorage.getDefaultKeyId()) ??
            Object.keys(keys)[0];
          return keyId && this.storageKey ? [keyId, this.storageKey] : null;
        }
      }
    });
    this.client.on(CryptoEvent.VerificationRequestReceived, request => {
      this.incomingRequest = request;
    });
  }

  static async signIn({
    homeserver: { baseUrl },
    account
  }: SignInTarget): Promise<JsSdkDevice> {
    const login = await createClient({ baseUrl }).loginRequest({
      type: "m.login.password",
      identifier: { type: "m.id.user", user: account.username },
      password: account.password
    });
    const device = new JsSdkDevice(
      baseUrl,
      login.user_id,
      login.device_id,
      login.access_token
    );
    const { client } = device;
    registerCleanup(() => {
      client.stopClient();
      client.http.abort();
    });
    await client.initRustCrypto({ useIndexedDB: false });
    await client.startClient();
    await waitUntil(async () => {
      const keys = await client.downloadKeysForUsers([login.user_id]);
      expect(keys.device_keys[login.user_id]).toHaveProperty([login.device_id]);
      expect(client.isInitialSyncComplete()).toBe(true);
    });
    return device;
  }

  get crypto(): CryptoApi {
    return requireValue(this.client.getCrypto(), "crypto");
  }

  getTexts(roomId: string): unknown[] {
    const events =
      this.client.getRoom(roomId)?.getLiveTimeline().getEvents() ?? [];
    return events
      .filter(event => event.isEncrypted() && !event.isDecryptionFailure())
      .map(event => event.getContent().body);
  }

  async isCrossSigned(deviceId: string): Promise<boolean | undefined> {
    const status = await this.crypto.getDeviceVerificationStatus(
      this.userId,
      deviceId
    );
    return status?.crossSigningVerified;
  }

  /** Creates cross-signing keys, secret storage and a backup, and returns the recovery key. */
  async setUpRecovery(passphrase?: string): Promise<string> {
    const key = await this.crypto.createRecoveryKeyFromPassphrase(passphrase);
    this.storageKey = key.privateKey;
    await this.crypto.bootstrapCrossSigning({
      authUploadDeviceSigningKeys: async sendRequest =>
        void (await sendRequest(null))
    });
    await this.crypto.bootstrapSecretStorage({
      createSecretStorageKey: async () => key,
      setupNewKeyBackup: true
    });
    return requireValue(key.encodedPrivateKey, "recovery key");
  }

  async recoverWithKey(recoveryKey: string): Promise<void> {
    this.storageKey = decodeRecoveryKey(recoveryKey);
    await this.crypto.userHasCrossSigningKeys(this.userId, true);
    await this.crypto.bootstrapCrossSigning({});
    await this.crypto.loadSessionBackupPrivateKeyFromSecretStorage();
    await this.crypto.restoreKeyBackup();
  }

  async acceptVerification(): Promise<VerificationRequest> {
    const request = await waitUntil(() =>
      requireValue(this.incomingRequest, "verification request")
    );
    await request.accept();
    return request;
  }

  /** Confirms the emoji and returns their symbols. Resolves only once the other device has confirmed too. */
  async compareEmoji(request: VerificationRequest): Promise<string[]> {
    if (request.initiatedByMe) {
      await waitUntil(() =>
        expect(request.phase).toBe(VerificationPhase.Ready)
      );
      await request.startVerification(SAS_METHOD);
    }
    const verifier = await waitUntil(() =>
      requireValue(request.verifier, "verifier")
    );

    async function confirmEmoji(): Promise<ShowSasCallbacks["sas"]> {
      const callbacks = await waitUntil(() =>
        requireValue(verifier.getShowSasCallbacks(), "emoji")
      );
      await callbacks.confirm();
      return callbacks.sas;
    }

    const [sas] = await Promise.all([confirmEmoji(), verifier.verify()]);
    return requireValue(sas.emoji, "emoji").map(([symbol]) => symbol);
  }
}
