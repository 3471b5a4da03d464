import { readProfilePhoneNumber } from "../bridges";
import {
  fetchProfile,
  type MatrixClient,
  type OnlineJobFactory
} from "../matrix";
import { splitIntoBatches, type Clock } from "../runtime";
import { JSON_LIST, type Store } from "../storage";
import { applyPhoneNumbers, type PhoneNumberRow } from "./identities";

/** Sync does not announce a number that an operator's setting adds to a profile later. */
const PROFILE_MAX_AGE_MS = 3 * 24 * 60 * 60 * 1000;
const CONCURRENT_REQUEST_COUNT = 4;

interface ProfilePhoneDependencies {
  store: Store;
  client: MatrixClient;
  clock: Clock;
  createJob: OnlineJobFactory;
}

interface GhostIdentity {
  roomId: string;
  peerUserId: string;
}

/** Reads phone numbers from the profiles of trusted bridges' ghosts, and merges the threads that match. */
export function startProfilePhoneJob({
  store,
  client,
  clock,
  createJob
}: ProfilePhoneDependencies): void {
  function readStaleIdentities() {
    return store.read(reader =>
      reader.selectRows<GhostIdentity>(
        `SELECT roomId, peerUserId FROM identities CROSS JOIN rooms USING (roomId)
         WHERE profileFetchedTs < ? AND botUserId IS NOT NULL
           AND contactKey IS NOT NULL AND peerUserId IS NOT NULL
         ORDER BY lastEventTs DESC`,
        [clock.getTime() - PROFILE_MAX_AGE_MS]
      )
    );
  }

  async function fetchPhoneNumber({
    roomId,
    peerUserId
  }: GhostIdentity): Promise<PhoneNumberRow | null> {
    const profile = await fetchProfile(client, peerUserId);
    const phone = profile && readProfilePhoneNumber(profile);
    return phone ? { roomId, source: "profile", phone } : null;
  }

  async function refreshIdentities(identities: GhostIdentity[]) {
    const results = await Promise.all(identities.map(fetchPhoneNumber));
    const phoneNumbers = results.filter(result => result !== null);
    await store.write(async transaction => {
      await transaction.execute(
        `UPDATE identities SET profileFetchedTs = ? WHERE roomId IN ${JSON_LIST}`,
        [
          clock.getTime(),
          JSON.stringify(identities.map(identity => identity.roomId))
        ]
      );
      await applyPhoneNumbers(transaction, phoneNumbers);
    });
  }

  const job = createJob("profilePhones", async () => {
    for (const batch of splitIntoBatches(
      await readStaleIdentities(),
      CONCURRENT_REQUEST_COUNT
    )) {
      await refreshIdentities(batch);
    }
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("inbox")) job.requestDeferredRun();
  });
}
