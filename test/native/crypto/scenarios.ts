import assert from "node:assert";
import type {
  BackupDecryptionKey,
  OutgoingRequest
} from "@matrix-org/matrix-sdk-crypto-wasm";
import { ROOM_ID, type TestDevice } from "../../crypto/test-device";

const BACKUP_VERSION = "1";

/** Enough for the longest exchange that needs no user action: accept, key, key. */
const SYNC_ROUND_COUNT = 3;

/** The backed-up keys of one room by session ID. */
type RoomBackup = Record<
  string,
  { session_data: Record<"ephemeral" | "mac" | "ciphertext", string> }
>;

export async function createIdentity(device: TestDevice): Promise<void> {
  const requests = await device.machine.bootstrapCrossSigning(false);
  device.server.uploadSigningKeys(
    device.address.userId,
    JSON.parse(requests.uploadSigningKeysRequest.body)
  );
  await device.sendRequest(requests.uploadSignaturesRequest);
}

async function syncDevices(devices: TestDevice[]): Promise<void> {
  for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.receiveSync(undefined, [device.address.userId]);
      await device.sendOutgoingRequests();
    }
  }
}

/** Verifies two devices of one user, and returns the emoji that each of them showed. */
export async function verifyWithEmoji(
  requester: TestDevice,
  responder: TestDevice
) {
  const { sdk, machine } = requester;
  async function deliverRequest(
    sender: TestDevice,
    request: OutgoingRequest | undefined
  ) {
    assert(request, `${sender.address.deviceId} produced no request`);
    await sender.sendRequest(request);
    await syncDevices([requester, responder]);
  }

  await syncDevices([requester, responder]);
  const identity = await machine.getIdentity(machine.userId);
  assert(identity instanceof sdk.OwnUserIdentity);
  const [outgoing, request] = await identity.requestVerification([
    sdk.VerificationMethod.SasV1
  ]);
  await deliverRequest(requester, request);
  const incoming = responder.machine.getVerificationRequest(
    machine.userId,
    outgoing.flowId
  );
  await deliverRequest(responder, incoming?.accept());

  const [requesterSas, startRequest] = (await outgoing.startSas()) ?? [];
  await deliverRequest(requester, startRequest);
  const responderSas = incoming?.getVerification();
  assert(requesterSas && responderSas instanceof sdk.Sas);
  await deliverRequest(responder, responderSas.accept());

  const emojiLists = [requesterSas, responderSas].map(sas =>
    sas.emoji()?.map(emoji => emoji.symbol)
  );
  for (const confirmation of await requesterSas.confirm())
    await deliverRequest(requester, confirmation);
  for (const confirmation of await responderSas.confirm())
    await deliverRequest(responder, confirmation);
  return emojiLists;
}

export async function backUpRoomKeys(
  { machine }: TestDevice,
  backupKey: BackupDecryptionKey
): Promise<RoomBackup> {
  await machine.enableBackupV1(
    backupKey.megolmV1PublicKey.publicKeyBase64,
    BACKUP_VERSION
  );
  const request = await machine.backupRoomKeys();
  assert(request, "the store has no room key to back up");
  return JSON.parse(request.body).rooms[ROOM_ID].sessions;
}

export async function restoreRoomKeys(
  { sdk, machine }: TestDevice,
  backup: RoomBackup,
  backupKey: BackupDecryptionKey
): Promise<void> {
  const sessions = new Map<string, unknown>();
  for (const [sessionId, { session_data: data }] of Object.entries(backup)) {
    sessions.set(
      sessionId,
      JSON.parse(backupKey.decryptV1(data.ephemeral, data.mac, data.ciphertext))
    );
  }
  await machine.importBackedUpRoomKeys(
    new Map([[new sdk.RoomId(ROOM_ID), sessions]]),
    () => undefined,
    BACKUP_VERSION
  );
}
