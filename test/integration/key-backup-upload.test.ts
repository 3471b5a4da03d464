import { clientPath, errorResponses } from "../homeserver";
import { waitUntil } from "../support";
import { startBackedUpScenario } from "../support/key-backup";

const UPLOAD_ROUTE = { method: "PUT", path: "/room_keys/keys" } as const;

test("no key is uploaded to a backup that the user's devices have not signed", async () => {
  const { firstDevice, user } = await startBackedUpScenario();
  const { backup } = firstDevice.session.security;
  await user.api.post(clientPath`/room_keys/version`, {
    algorithm: "m.megolm_backup.v1.curve25519-aes-sha2",
    auth_data: { public_key: "hSDwCYkwp1R0i33ctD73Wg2/Og0mOBr066SpjqqbTmo" }
  });

  await backup.flushPendingKeys();

  expect(await backup.fetchStatus()).toEqual({
    state: "locked",
    keyCount: 0,
    pendingKeyCount: 1
  });
});

describe("sign-out", () => {
  async function startUnsavedKeyScenario() {
    const scenario = await startBackedUpScenario();
    const { homeserver, firstDevice, portal } = scenario;
    homeserver.faults.respond(
      { ...UPLOAD_ROUTE, times: Infinity },
      errorResponses.rateLimited(600_000)
    );
    await firstDevice.sendReply(portal.roomId, "Thanks");
    await waitUntil(() =>
      expect(homeserver.findRequests(UPLOAD_ROUTE)).toHaveLength(2)
    );
    return scenario;
  }

  test("reports the keys that could not be backed up", async () => {
    const { firstDevice } = await startUnsavedKeyScenario();

    expect(await firstDevice.session.getSignOutRisks()).toMatchObject({
      unsavedKeyCount: 1
    });
  });

  test("backs up pending keys first", async () => {
    const { firstDevice, homeserver, user } = await startUnsavedKeyScenario();
    homeserver.faults.clear();

    await firstDevice.manager.signOut();

    expect(await user.api.get(clientPath`/room_keys/version`)).toMatchObject({
      count: 2
    });
  });
});
