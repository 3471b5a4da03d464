import { base64nopad, base64urlnopad, hex } from "@scure/base";
import { decodeBase64, type Bytes } from "../runtime";
import type { FileEncryption, MediaPath, MediaPlatform } from "./types";

/** The most that is held in memory at once. A multiple of `BLOCK_BYTES`. */
export const CHUNK_BYTES = 512 * 1024;
const BLOCK_BYTES = 16;
const KEY_BYTES = 32;
/** The first half of the IV. The second half is the block counter, which starts at zero. */
const NONCE_BYTES = 8;
const COUNTER_BITS = 64;

export interface CipherDependencies extends Pick<
  MediaPlatform,
  "mediaStore" | "createSha256"
> {
  createRandomHex: (byteCount: number) => string;
  subtleCrypto: {
    importKey(
      format: "raw",
      key: Bytes,
      algorithm: { name: "AES-CTR" },
      isExtractable: boolean,
      usages: ["encrypt"]
    ): Promise<object>;
    encrypt(
      parameters: { name: "AES-CTR"; counter: Bytes; length: number },
      key: object,
      chunk: Bytes
    ): Promise<ArrayBuffer>;
  };
}

export interface CipherJob {
  input: MediaPath;
  /** May equal `input`. */
  output: MediaPath;
  signal: AbortSignal;
}

function getCounterBlock(iv: Bytes, offset: number): Bytes {
  const counterBlock = iv.slice();
  const view = new DataView(counterBlock.buffer);
  view.setBigUint64(
    NONCE_BYTES,
    view.getBigUint64(NONCE_BYTES) + BigInt(offset / BLOCK_BYTES)
  );
  return counterBlock;
}

/** AES-CTR, which is its own inverse, one chunk at a time. */
async function applyKeystream(
  { mediaStore, subtleCrypto }: CipherDependencies,
  { input, output, signal }: CipherJob,
  { key, iv }: { key: Bytes; iv: Bytes },
  onChunk: (chunk: { inputBytes: Bytes; outputBytes: Bytes }) => void
): Promise<void> {
  const aesKey = await subtleCrypto.importKey(
    "raw",
    key,
    { name: "AES-CTR" },
    false,
    ["encrypt"]
  );
  const sizeBytes = await mediaStore.getFileSize(input);
  if (sizeBytes === 0) await mediaStore.writeBytes(output, 0, new Uint8Array());

  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    signal.throwIfAborted();
    const inputBytes = await mediaStore.readBytes(
      input,
      offset,
      Math.min(CHUNK_BYTES, sizeBytes - offset)
    );
    const counter = getCounterBlock(iv, offset);
    const outputBytes = new Uint8Array(
      await subtleCrypto.encrypt(
        { name: "AES-CTR", counter, length: COUNTER_BITS },
        aesKey,
        inputBytes
      )
    );
    onChunk({ inputBytes, outputBytes });
    await mediaStore.writeBytes(output, offset, outputBytes);
  }
}

/** Encrypts under a new key. */
export async function encryptFile(
  dependencies: CipherDependencies,
  job: CipherJob
): Promise<FileEncryption> {
  const { createRandomHex, createSha256 } = dependencies;
  const key = new Uint8Array(hex.decode(createRandomHex(KEY_BYTES)));
  const iv = new Uint8Array(BLOCK_BYTES);
  iv.set(hex.decode(createRandomHex(NONCE_BYTES)));

  const hash = createSha256();
  await applyKeystream(dependencies, job, { key, iv }, chunk =>
    hash.update(chunk.outputBytes)
  );
  return {
    key: base64urlnopad.encode(key),
    iv: base64nopad.encode(iv),
    sha256: base64nopad.encode(hash.digest())
  };
}

/** The caller must discard `job.output` unless `isAuthentic`. */
export async function decryptFile(
  dependencies: CipherDependencies,
  job: CipherJob,
  { key, iv, sha256 }: FileEncryption
): Promise<{ isAuthentic: boolean }> {
  const hash = dependencies.createSha256();
  const secret = { key: decodeBase64(key), iv: decodeBase64(iv) };
  await applyKeystream(dependencies, job, secret, chunk =>
    hash.update(chunk.inputBytes)
  );
  return {
    isAuthentic: hex.encode(hash.digest()) === hex.encode(decodeBase64(sha256))
  };
}
