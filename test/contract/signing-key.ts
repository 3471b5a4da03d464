import { generateKeyPairSync, sign } from "node:crypto";
import type { JsonObject } from "../homeserver";
import type { TestClient } from "./test-client";

function encodeUnpaddedBase64(bytes: Buffer): string {
  return bytes.toString("base64").replace(/=+$/, "");
}

function sortProperties(_name: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value))
    return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1))
  );
}

/** A real Ed25519 key, because Synapse verifies signatures. `name` defaults to the public key. */
function createSigningKey(userId: string, name?: string) {
  const keyPair = generateKeyPairSync("ed25519");
  const publicKey = encodeUnpaddedBase64(
    keyPair.publicKey.export({ type: "spki", format: "der" }).subarray(-32)
  );
  const keyId = `ed25519:${name ?? publicKey}`;

  function signJson(object: JsonObject) {
    const canonicalJson = Buffer.from(JSON.stringify(object, sortProperties));
    const signature = encodeUnpaddedBase64(
      sign(null, canonicalJson, keyPair.privateKey)
    );
    return { ...object, signatures: { [userId]: { [keyId]: signature } } };
  }

  return { keyId, publicKey, signJson };
}

export function createDeviceKey({ userId, deviceId }: TestClient) {
  const key = createSigningKey(userId, deviceId);
  const json = {
    user_id: userId,
    device_id: deviceId,
    algorithms: ["m.megolm.v1.aes-sha2"],
    keys: { [key.keyId]: key.publicKey }
  };
  return { ...key, json };
}

export function createCrossSigningKey(
  { userId }: TestClient,
  usage: "master" | "self_signing" | "user_signing"
) {
  const key = createSigningKey(userId);
  const json = {
    user_id: userId,
    usage: [usage],
    keys: { [key.keyId]: key.publicKey }
  };
  return { ...key, json };
}
