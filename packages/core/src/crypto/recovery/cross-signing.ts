import { parseContent, postCrossSigningKeys, readObject } from "../../matrix";
import type { CryptoDependencies } from "../dependencies";
import { sendWithInteractiveAuth } from "../devices/interactive-auth";
import type { MachineContext } from "../engine/crypto-engine";
import { RecoveryError } from "./errors";
import type { SecretReader } from "./secret-storage";

const MASTER_SECRET_NAME = "m.cross_signing.master";
const SELF_SIGNING_SECRET_NAME = "m.cross_signing.self_signing";
const USER_SIGNING_SECRET_NAME = "m.cross_signing.user_signing";

/** Also gives the SDK the public identity, which makes it drop private keys that no longer match. */
export async function hasPublishedIdentity({
  keyExchange,
  userId
}: CryptoDependencies): Promise<boolean> {
  const response = await keyExchange.queryOwnKeys();
  return readObject(readObject(response, "master_keys"), userId) !== undefined;
}

/** The private cross-signing keys by secret name. Null unless the device holds all three. */
export async function exportIdentitySecrets({
  engine
}: CryptoDependencies): Promise<Record<string, string> | null> {
  const keys = await engine.runOperation(({ machine }) =>
    machine.exportCrossSigningKeys()
  );
  if (!keys?.masterKey || !keys.self_signing_key || !keys.userSigningKey)
    return null;
  return {
    [MASTER_SECRET_NAME]: keys.masterKey,
    [SELF_SIGNING_SECRET_NAME]: keys.self_signing_key,
    [USER_SIGNING_SECRET_NAME]: keys.userSigningKey
  };
}

async function getOwnDevice({ machine }: MachineContext) {
  const device = await machine.getDevice(machine.userId, machine.deviceId);
  if (!device) throw new Error("The crypto store lacks its own device");
  return device;
}

export async function signOwnDevice({
  engine,
  keyExchange
}: CryptoDependencies): Promise<void> {
  // The homeserver accepts a signature only for device keys that it has.
  await keyExchange.flushRequests();
  const request = await engine.runOperation(async context =>
    (await getOwnDevice(context)).verify()
  );
  await keyExchange.sendRequests([request]);

  // The upload returns 200 also for a signature that the homeserver refuses.
  await keyExchange.queryOwnKeys();
  const device = await engine.runOperation(getOwnDevice);
  if (!device.isCrossSigningTrusted())
    throw new Error("The homeserver has not stored the device's signature");
}

export async function importIdentity(
  readSecret: SecretReader,
  { engine, keyExchange }: CryptoDependencies
): Promise<void> {
  const [masterKey, selfSigningKey, userSigningKey] = await Promise.all(
    [
      MASTER_SECRET_NAME,
      SELF_SIGNING_SECRET_NAME,
      USER_SIGNING_SECRET_NAME
    ].map(readSecret)
  );
  // The SDK checks the private keys against the public identity.
  await keyExchange.queryOwnKeys();
  const status = await engine.runOperation(({ machine }) =>
    machine
      .importCrossSigningKeys(masterKey, selfSigningKey, userSigningKey)
      .catch((cause: unknown) => {
        throw new RecoveryError("outdatedSecrets", { cause });
      })
  );
  if (!status.hasMaster || !status.hasSelfSigning)
    throw new RecoveryError("outdatedSecrets");
}

function publishIdentity(
  keysJson: string,
  password: string | undefined,
  dependencies: CryptoDependencies
) {
  return sendWithInteractiveAuth(
    auth =>
      postCrossSigningKeys(dependencies.client, parseContent(keysJson), auth),
    password,
    dependencies
  );
}

/** For an account without an identity. The keys are stored first, so a repeated call publishes the same ones. */
export async function createIdentity(
  password: string | undefined,
  dependencies: CryptoDependencies
): Promise<void> {
  const { engine, keyExchange } = dependencies;
  await keyExchange.flushRequests();
  const requests = await engine.runOperation(({ machine }) =>
    machine.bootstrapCrossSigning(false)
  );
  await publishIdentity(
    requests.uploadSigningKeysRequest.body,
    password,
    dependencies
  );
  await keyExchange.sendRequests([requests.uploadSignaturesRequest]);
}

/** The device keeps its previous keys unless the homeserver accepts the new ones. */
export async function replaceIdentity(
  password: string | undefined,
  dependencies: CryptoDependencies
): Promise<void> {
  const { engine, keyExchange } = dependencies;
  await keyExchange.flushRequests();
  const reset = await engine.runOperation(({ machine }) =>
    machine.resetCrossSigning()
  );
  await publishIdentity(
    reset.uploadSigningKeysRequest.body,
    password,
    dependencies
  );
  await keyExchange.sendRequests([
    await engine.runOperation(() => reset.commit())
  ]);
}
