import { THREAD_ID_SQL } from "../../messages";
import type { Reader } from "../../storage";
import type { CryptoDependencies } from "../dependencies";
import type { MachineContext } from "../engine/crypto-engine";
import { parseUserIds } from "../engine/user-ids";
import { announceSecurityChange, readOwnDevice } from "../own-device";

export interface ChangedIdentity {
  userId: string;
  displayName: string;
}

export interface TrustService {
  /** Whether the user's identity has signed this device. Needs neither the network nor the SDK. */
  isDeviceVerified(): Promise<boolean>;
  /** The members of the thread's encrypted rooms whose identity differs from the one that this device first saw. */
  listChangedIdentities(threadId: string): Promise<ChangedIdentity[]>;
  /** Accepts the user's current identity, which ends the warning. */
  acceptIdentity(userId: string): Promise<void>;
}

function readEncryptedRoomMembers(reader: Reader, threadId: string) {
  return reader.selectRows<ChangedIdentity>(
    `SELECT userId, coalesce(members.displayName, userId) AS displayName
     FROM rooms JOIN members USING (roomId)
     WHERE threadId = ${THREAD_ID_SQL} AND encrypted AND members.membership NOT IN ('leave', 'ban')
     GROUP BY userId`,
    [threadId]
  );
}

async function getOtherIdentity(
  { sdk, machine }: MachineContext,
  userId: string
) {
  const [parsedUserId] = parseUserIds(sdk, [userId]);
  const identity = parsedUserId && (await machine.getIdentity(parsedUserId));
  return identity instanceof sdk.OtherUserIdentity ? identity : undefined;
}

export function createTrustService({
  engine,
  store
}: CryptoDependencies): TrustService {
  return {
    isDeviceVerified: async () =>
      Boolean((await store.read(readOwnDevice))?.isVerified),

    async listChangedIdentities(threadId) {
      const members = await store.read(reader =>
        readEncryptedRoomMembers(reader, threadId)
      );
      const changedIdentities: ChangedIdentity[] = [];
      for (const member of members) {
        const identity = await engine.runOperation(context =>
          getOtherIdentity(context, member.userId)
        );
        if (identity?.identityNeedsUserApproval())
          changedIdentities.push(member);
      }
      return changedIdentities;
    },

    async acceptIdentity(userId) {
      await engine.runOperation(async context => {
        const identity = await getOtherIdentity(context, userId);
        await identity?.pinCurrentMasterKey();
      });
      await announceSecurityChange(store);
    }
  };
}
