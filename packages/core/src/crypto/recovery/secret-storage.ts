import { base64nopad, hex } from "@scure/base";
import { z } from "zod";
import {
  fetchGlobalAccountData,
  putGlobalAccountData,
  readObject,
  readString
} from "../../matrix";
import { decodeBase64, type Bytes } from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import { RecoveryError } from "./errors";
import {
  decodeRecoveryKey,
  encodeRecoveryKey,
  MAX_RECOVERY_INPUT_LENGTH,
  STORAGE_KEY_BYTES
} from "./recovery-key";
import {
  createIv,
  createSecretCipher,
  deriveKeyFromPassphrase,
  IV_BYTES,
  type EncryptedSecret
} from "./secret-cipher";
import type { SubtleCrypto } from "./subtle-crypto";

export const DEFAULT_KEY_TYPE = "m.secret_storage.default_key";

const ALGORITHM = "m.secret_storage.v1.aes-hmac-sha2";
const KEY_ID_BYTES = 16;
/** A key's description holds the MAC of this text, encrypted under an empty secret name. */
const KEY_CHECK_PLAINTEXT = "\0".repeat(32);
/** Ten times what Element uses. Above either limit, only the recovery key is offered. */
const MAX_PASSPHRASE_ITERATIONS = 5_000_000;
const MAX_PASSPHRASE_BITS = 512;

const keyDescriptionSchema = z.object({
  algorithm: z.literal(ALGORITHM),
  iv: z.string().optional(),
  mac: z.string().optional(),
  passphrase: z
    .object({
      algorithm: z.literal("m.pbkdf2"),
      salt: z.string(),
      iterations: z.int().positive().max(MAX_PASSPHRASE_ITERATIONS),
      bits: z.int().positive().max(MAX_PASSPHRASE_BITS).default(256)
    })
    .optional()
    .catch(undefined)
});

const encryptedSecretSchema = z.object({
  iv: z.string(),
  ciphertext: z.string(),
  mac: z.string()
});

type KeyDescription = z.infer<typeof keyDescriptionSchema> & { keyId: string };
type StorageDependencies = Pick<
  CryptoDependencies,
  "client" | "userId" | "subtleCrypto" | "createRandomHex" | "logger"
>;

/** Returns the secret `name`, or undefined if it is not stored. */
export type SecretReader = (name: string) => Promise<string | undefined>;

const getDescriptionType = (keyId: string) => `m.secret_storage.key.${keyId}`;

/** Describes the account's recovery key. Null if it has none. */
export async function fetchKeyDescription({
  client,
  userId
}: StorageDependencies): Promise<KeyDescription | null> {
  const keyId = readString(
    await fetchGlobalAccountData(client, userId, DEFAULT_KEY_TYPE),
    "key"
  );
  if (!keyId) return null;
  const description = keyDescriptionSchema.safeParse(
    await fetchGlobalAccountData(client, userId, getDescriptionType(keyId))
  );
  return description.success ? { ...description.data, keyId } : null;
}

/** A description without a check accepts any key; a wrong one then fails on the first secret. */
async function passesKeyCheck(
  subtle: SubtleCrypto,
  storageKey: Bytes,
  { iv, mac }: KeyDescription
) {
  if (!iv || !mac) return true;
  const cipher = await createSecretCipher(subtle, storageKey, "");
  const check = await cipher.encryptSecret(
    KEY_CHECK_PLAINTEXT,
    decodeBase64(iv)
  );
  return check.mac === base64nopad.encode(decodeBase64(mac));
}

async function findStorageKey(
  subtle: SubtleCrypto,
  input: string,
  description: KeyDescription
): Promise<Bytes> {
  const decodedKey = decodeRecoveryKey(input);
  if (decodedKey && (await passesKeyCheck(subtle, decodedKey, description)))
    return decodedKey;
  if (!description.passphrase)
    throw new RecoveryError(decodedKey ? "wrongKey" : "malformedKey");

  // Outer whitespace is usually an accident of pasting, but can be part of a passphrase.
  for (const passphrase of new Set([input.trim(), input])) {
    const derivedKey = await deriveKeyFromPassphrase(
      subtle,
      passphrase,
      description.passphrase
    );
    if (await passesKeyCheck(subtle, derivedKey, description))
      return derivedKey;
  }
  throw new RecoveryError("wrongKey");
}

/** `input` is a recovery key or passphrase. Rejects with `RecoveryError`. */
export async function unlockSecretStorage(
  input: string,
  dependencies: StorageDependencies
): Promise<SecretReader> {
  if (input.length > MAX_RECOVERY_INPUT_LENGTH)
    throw new RecoveryError("malformedKey");
  const { client, userId, subtleCrypto } = dependencies;
  const description = await fetchKeyDescription(dependencies);
  if (!description) throw new RecoveryError("noRecoveryKey");
  const storageKey = await findStorageKey(subtleCrypto, input, description);

  return async name => {
    const content = await fetchGlobalAccountData(client, userId, name);
    const secret = encryptedSecretSchema.safeParse(
      readObject(content, "encrypted")?.[description.keyId]
    );
    if (!secret.success) return undefined;
    const cipher = await createSecretCipher(subtleCrypto, storageKey, name);
    const plaintext = await cipher.decryptSecret(secret.data);
    if (plaintext === null) throw new RecoveryError("wrongKey");
    return plaintext;
  };
}

/** Leaves each secret encrypted under `keyId` only. Never rejects, because the new recovery key must still reach the user. */
async function revokePreviousKeys(
  keyId: string,
  secretsByName: Map<string, EncryptedSecret>,
  { client, userId, logger }: StorageDependencies
) {
  for (const [name, secret] of secretsByName) {
    await putGlobalAccountData(client, userId, name, {
      encrypted: { [keyId]: secret }
    }).catch(error => logger.warn("recovery.revocationFailed", error));
  }
}

/** Stores `secrets` under a new default key and returns its recovery key. The previous key works until the new one does. */
export async function createSecretStorage(
  secrets: Record<string, string>,
  dependencies: StorageDependencies
): Promise<string> {
  const { client, userId, subtleCrypto, createRandomHex } = dependencies;
  const createRandomBytes = (byteCount: number) =>
    Uint8Array.from(hex.decode(createRandomHex(byteCount)));
  const storageKey = createRandomBytes(STORAGE_KEY_BYTES);
  const keyId = createRandomHex(KEY_ID_BYTES);

  async function encryptSecret(name: string, plaintext: string) {
    const cipher = await createSecretCipher(subtleCrypto, storageKey, name);
    return cipher.encryptSecret(
      plaintext,
      createIv(createRandomBytes(IV_BYTES))
    );
  }

  const { iv, mac } = await encryptSecret("", KEY_CHECK_PLAINTEXT);
  await putGlobalAccountData(client, userId, getDescriptionType(keyId), {
    algorithm: ALGORITHM,
    iv,
    mac
  });
  const replacedSecretsByName = new Map<string, EncryptedSecret>();
  for (const [name, plaintext] of Object.entries(secrets)) {
    const secret = await encryptSecret(name, plaintext);
    const previousCopies = readObject(
      await fetchGlobalAccountData(client, userId, name),
      "encrypted"
    );
    await putGlobalAccountData(client, userId, name, {
      encrypted: { ...previousCopies, [keyId]: secret }
    });
    if (previousCopies) replacedSecretsByName.set(name, secret);
  }
  await putGlobalAccountData(client, userId, DEFAULT_KEY_TYPE, { key: keyId });
  await revokePreviousKeys(keyId, replacedSecretsByName, dependencies);
  return encodeRecoveryKey(storageKey);
}
