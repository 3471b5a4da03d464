import {
  parseContent,
  type JsonObject,
  type OutgoingEvent
} from "../../matrix";
import type { CryptoEngine } from "../engine/crypto-engine";
import type { KeyExchange } from "../engine/key-exchange";
import { parseUserIds } from "../engine/user-ids";
import type { CryptoSdk } from "../wasm";
import type { SharingPolicy } from "./sharing-policy";

const MICROSECONDS_PER_MS = 1000;

const VISIBILITY_NAMES = {
  joined: "Joined",
  invited: "Invited",
  shared: "Shared",
  world_readable: "WorldReadable"
} as const;

function createEncryptionSettings(sdk: CryptoSdk, policy: SharingPolicy) {
  const settings = new sdk.EncryptionSettings();
  settings.rotationPeriod = BigInt(
    policy.rotationPeriodMs * MICROSECONDS_PER_MS
  );
  settings.rotationPeriodMessages = BigInt(policy.rotationMessageCount);
  settings.historyVisibility =
    sdk.HistoryVisibility[VISIBILITY_NAMES[policy.historyVisibility]];
  // Any stricter strategy excludes bridge bots, whose devices are not cross-signed by default.
  settings.sharingStrategy = sdk.CollectStrategy.allDevices();
  return settings;
}

/**
 * Shares the room key with each recipient device that lacks it, and returns the
 * encrypted content. The SDK first replaces a key that a former member or a deleted
 * device holds. Calls for the same room must not overlap.
 */
export async function encryptEvent(
  { roomId, type, content }: Omit<OutgoingEvent, "txnId">,
  policy: SharingPolicy,
  {
    engine,
    keyExchange
  }: { engine: Pick<CryptoEngine, "runOperation">; keyExchange: KeyExchange }
): Promise<JsonObject> {
  await keyExchange.establishSessions(policy.recipientIds);
  const requests = await engine.runOperation(({ sdk, machine }) =>
    machine.shareRoomKey(
      new sdk.RoomId(roomId),
      parseUserIds(sdk, policy.recipientIds),
      createEncryptionSettings(sdk, policy)
    )
  );
  await keyExchange.sendRequests(requests);
  return parseContent(
    await engine.runOperation(({ sdk, machine }) =>
      machine.encryptRoomEvent(
        new sdk.RoomId(roomId),
        type,
        JSON.stringify(content)
      )
    )
  );
}
