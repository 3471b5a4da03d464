import type { Bytes } from "../../runtime";

type KeyAlgorithm =
  { name: "HKDF" | "PBKDF2" | "AES-CTR" } | { name: "HMAC"; hash: "SHA-256" };

export type DerivationAlgorithm =
  | { name: "HKDF"; hash: "SHA-256"; salt: Bytes; info: Bytes }
  | { name: "PBKDF2"; hash: "SHA-512"; salt: Bytes; iterations: number };

/** The part of the Web Crypto API that secret storage needs. Keys are opaque. */
export interface SubtleCrypto {
  importKey(
    format: "raw",
    data: Bytes,
    algorithm: KeyAlgorithm,
    isExtractable: boolean,
    usages: ("deriveBits" | "encrypt" | "sign" | "verify")[]
  ): Promise<object>;
  deriveBits(
    algorithm: DerivationAlgorithm,
    key: object,
    bitCount: number
  ): Promise<ArrayBuffer>;
  encrypt(
    algorithm: { name: "AES-CTR"; counter: Bytes; length: number },
    key: object,
    data: Bytes
  ): Promise<ArrayBuffer>;
  sign(
    algorithm: { name: "HMAC" },
    key: object,
    data: Bytes
  ): Promise<ArrayBuffer>;
  verify(
    algorithm: { name: "HMAC" },
    key: object,
    signature: Bytes,
    data: Bytes
  ): Promise<boolean>;
}
