import type {
  BackupDecryptionKey,
  RoomId
} from "@matrix-org/matrix-sdk-crypto-wasm";
import {
  parseContent,
  parseSessionData,
  type BackedUpKey,
  type JsonObject
} from "../../matrix";
import { groupByKey } from "../../runtime";
import type { CryptoDependencies } from "../dependencies";

export interface ReadableBackup {
  version: string;
  decryptionKey: BackupDecryptionKey;
}

/** Decrypts and stores `keys`, skipping corrupt ones. Returns the number of valid keys. */
export function importBackedUpKeys(
  keys: readonly BackedUpKey[],
  { version, decryptionKey }: ReadableBackup,
  { engine, logger }: Pick<CryptoDependencies, "engine" | "logger">
): Promise<number> {
  function decryptSessions(roomKeys: BackedUpKey[]) {
    const sessions = new Map<string, JsonObject>();
    for (const key of roomKeys) {
      try {
        const { ephemeral, mac, ciphertext } = parseSessionData(key);
        sessions.set(
          key.sessionId,
          parseContent(decryptionKey.decryptV1(ephemeral, mac, ciphertext))
        );
      } catch (error) {
        logger.warn("backup.corruptKey", error);
      }
    }
    return sessions;
  }

  return engine.runOperation(async ({ sdk, machine }) => {
    const sessionsByRoom = new Map<RoomId, Map<string, JsonObject>>();
    for (const [roomId, roomKeys] of groupByKey(keys, key => key.roomId)) {
      try {
        sessionsByRoom.set(new sdk.RoomId(roomId), decryptSessions(roomKeys));
      } catch (error) {
        logger.warn("backup.malformedRoomId", error);
      }
    }
    const result = await machine.importBackedUpRoomKeys(
      sessionsByRoom,
      () => undefined,
      version
    );
    return result.totalCount;
  });
}
