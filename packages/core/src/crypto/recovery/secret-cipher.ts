import { base64nopad } from "@scure/base";
import { decodeBase64, type Bytes } from "../../runtime";
import type { DerivationAlgorithm, SubtleCrypto } from "./subtle-crypto";

export const IV_BYTES = 16;
const KEY_BYTES = 32;
const COUNTER_BITS = 64;

/** A secret in the format `m.secret_storage.v1.aes-hmac-sha2`. All fields are Base64. */
export interface EncryptedSecret {
  iv: string;
  ciphertext: string;
  mac: string;
}

export interface PassphraseParameters {
  salt: string;
  iterations: number;
  bits: number;
}

/** Encrypts and decrypts one named secret. */
interface SecretCipher {
  encryptSecret(plaintext: string, iv: Bytes): Promise<EncryptedSecret>;
  /** Null if the MAC does not match, as with a wrong key. */
  decryptSecret(secret: EncryptedSecret): Promise<string | null>;
}

const encodeText = (text: string) =>
  Uint8Array.from(new TextEncoder().encode(text));

/** Clears bit 63, so that the counter cannot overflow into the nonce. */
export function createIv(randomBytes: Bytes): Bytes {
  return randomBytes.map((byte, index) => (index === 8 ? byte & 0x7f : byte));
}

async function deriveBytes(
  subtle: SubtleCrypto,
  material: Bytes,
  algorithm: DerivationAlgorithm,
  bitCount: number
): Promise<Bytes> {
  const key = await subtle.importKey(
    "raw",
    material,
    { name: algorithm.name },
    false,
    ["deriveBits"]
  );
  return new Uint8Array(await subtle.deriveBits(algorithm, key, bitCount));
}

export function deriveKeyFromPassphrase(
  subtle: SubtleCrypto,
  passphrase: string,
  { salt, iterations, bits }: PassphraseParameters
): Promise<Bytes> {
  return deriveBytes(
    subtle,
    encodeText(passphrase),
    { name: "PBKDF2", hash: "SHA-512", salt: encodeText(salt), iterations },
    bits
  );
}

export async function createSecretCipher(
  subtle: SubtleCrypto,
  storageKey: Bytes,
  secretName: string
): Promise<SecretCipher> {
  const keys = await deriveBytes(
    subtle,
    storageKey,
    {
      name: "HKDF",
      hash: "SHA-256",
      salt: new Uint8Array(KEY_BYTES),
      info: encodeText(secretName)
    },
    2 * KEY_BYTES * 8
  );
  const aesKey = await subtle.importKey(
    "raw",
    keys.slice(0, KEY_BYTES),
    { name: "AES-CTR" },
    false,
    ["encrypt"]
  );
  const macKey = await subtle.importKey(
    "raw",
    keys.slice(KEY_BYTES),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"]
  );

  /** Counter mode is its own inverse. */
  async function applyKeystream(data: Bytes, iv: Bytes) {
    return new Uint8Array(
      await subtle.encrypt(
        { name: "AES-CTR", counter: iv, length: COUNTER_BITS },
        aesKey,
        data
      )
    );
  }

  return {
    async encryptSecret(plaintext, iv) {
      const ciphertext = await applyKeystream(encodeText(plaintext), iv);
      const mac = await subtle.sign({ name: "HMAC" }, macKey, ciphertext);
      return {
        iv: base64nopad.encode(iv),
        ciphertext: base64nopad.encode(ciphertext),
        mac: base64nopad.encode(new Uint8Array(mac))
      };
    },

    async decryptSecret(secret) {
      const ciphertext = decodeBase64(secret.ciphertext);
      const isAuthentic = await subtle.verify(
        { name: "HMAC" },
        macKey,
        decodeBase64(secret.mac),
        ciphertext
      );
      if (!isAuthentic) return null;
      return new TextDecoder().decode(
        await applyKeystream(ciphertext, decodeBase64(secret.iv))
      );
    }
  };
}
