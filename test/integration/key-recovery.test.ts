import { clientPath, errorResponses } from "../homeserver";
import { startTestDeployment, waitUntil } from "../support";
import {
  BACKED_UP_TEXT,
  createEncryptedPortal,
  signInWithKeys,
  waitForBackedUpKeyCount,
  waitForTexts
} from "../support/encryption";
import {
  startBackedUpScenario,
  startNewDeviceScenario
} from "../support/key-backup";

const OTHER_RECOVERY_KEY =
  "EsSz ygLv VP1b xF1C v7kE eBQx MxDP buG5 w25T L3b6 hfyG Kkrd";
const DOWNLOAD_ROUTE = { method: "GET", path: "/room_keys/keys" } as const;
const LOOKUP_ROUTE = { method: "GET", path: "/room_keys/keys/" } as const;

/** The new device has restored the backup. Only the closed first device can add the key of "Late" to it. */
async function startLateKeyScenario() {
  const deployment = await startTestDeployment();
  const { faults } = deployment.homeserver;
  const firstDevice = await signInWithKeys(deployment);
  const recoveryKey =
    await firstDevice.session.security.recovery.createRecoveryKey();
  const portal = await createEncryptedPortal(deployment);
  await firstDevice.manager.closeSession();
  await portal.sendContactText("Late");
  // Rules out a key request, which the first device would answer.
  faults.respond(
    { method: "PUT", path: "/sendToDevice/", times: Infinity },
    { status: 200, body: {} }
  );
  const device = await signInWithKeys(deployment);
  await device.session.security.recovery.recoverWithKey(recoveryKey);
  await device.session.security.backup.restoreKeys();
  return { ...deployment, device, firstDevice, portal };
}

describe("a new device", () => {
  test("is verified by the recovery key and decrypts old messages", async () => {
    const { device, security, portal, recoveryKey } =
      await startNewDeviceScenario();
    expect(await device.getMessages(portal.roomId)).toMatchObject([
      { kind: "undecrypted" }
    ]);

    await security.recovery.recoverWithKey(recoveryKey);

    expect(await security.trust.isDeviceVerified()).toBe(true);
    await waitForTexts(device, portal.roomId, [BACKED_UP_TEXT]);
  });

  test.each([
    ["wrongKey", OTHER_RECOVERY_KEY],
    ["malformedKey", OTHER_RECOVERY_KEY.slice(0, -1)]
  ])("stays unchanged after the failure %s", async (reason, input) => {
    const { security } = await startNewDeviceScenario();

    await expect(security.recovery.recoverWithKey(input)).rejects.toMatchObject(
      { reason }
    );

    expect(await security.trust.isDeviceVerified()).toBe(false);
    expect(await security.backup.fetchStatus()).toMatchObject({
      state: "locked",
      keyCount: 1
    });
  });

  test("refuses an oversized input without a request", async () => {
    const { security, homeserver } = await startNewDeviceScenario();
    homeserver.faults.respond(
      { path: "/account_data/m.secret_storage.default_key" },
      { status: 500, body: {} }
    );

    await expect(
      security.recovery.recoverWithKey("a".repeat(4097))
    ).rejects.toMatchObject({ reason: "malformedKey" });
  });

  test("is asked for the key again, not to set up, if its signature is refused", async () => {
    const { security, homeserver, recoveryKey } =
      await startNewDeviceScenario();
    homeserver.faults.respond(
      { path: "/keys/signatures/upload" },
      { status: 200, body: {} }
    );

    await expect(security.recovery.recoverWithKey(recoveryKey)).rejects.toThrow(
      "signature"
    );

    expect(await security.recovery.fetchOptions()).toMatchObject({
      hasRecoveryKey: true,
      needsSetup: false
    });
  });

  test("cannot set up an identity over the existing one", async () => {
    const { security, homeserver } = await startNewDeviceScenario();

    await expect(security.recovery.createRecoveryKey()).rejects.toMatchObject({
      reason: "verificationRequired"
    });

    expect(
      homeserver.findRequests({
        method: "POST",
        path: "/keys/device_signing/upload"
      })
    ).toHaveLength(1);
  });

  test("restores the valid keys of a backup that has a corrupt one", async () => {
    const { security, user, portal, recoveryKey } =
      await startNewDeviceScenario();
    await user.api.put(
      clientPath`/room_keys/keys/${portal.roomId}/corrupt`,
      {
        first_message_index: 0,
        forwarded_count: 0,
        is_verified: false,
        session_data: { ephemeral: "x", mac: "x", ciphertext: "x" }
      },
      { version: "1" }
    );

    await security.recovery.recoverWithKey(recoveryKey);

    expect(await security.backup.restoreKeys()).toBe(1);
  });

  test("resumes an interrupted restore after a restart", async () => {
    const { device, security, homeserver, portal, recoveryKey, firstDevice } =
      await startNewDeviceScenario();
    await firstDevice.manager.closeSession();
    const download = homeserver.faults.holdResponse(DOWNLOAD_ROUTE);
    await security.recovery.recoverWithKey(recoveryKey);
    await download.handled;

    await device.restartApp();

    await waitForTexts(device, portal.roomId, [BACKED_UP_TEXT]);
  });

  test("finds a key that reached the backup after its restore, despite a failed request", async () => {
    const { device, firstDevice, portal, homeserver } =
      await startLateKeyScenario();
    await firstDevice.restartApp();
    await waitForBackedUpKeyCount(firstDevice, 1);
    await device.manager.closeSession();
    homeserver.faults.respond(
      { ...DOWNLOAD_ROUTE, times: 2 },
      errorResponses.rateLimited(10)
    );

    await device.restartApp();

    await waitForTexts(device, portal.roomId, ["Late"]);
  });

  test("finds a key that reached the backup after its lookup, without a restart", async () => {
    const { device, firstDevice, portal, homeserver } =
      await startLateKeyScenario();
    await device.manager.closeSession();
    const lookup = homeserver.faults.holdResponse(LOOKUP_ROUTE);
    await device.restartApp();
    await lookup.handled;
    lookup.release();

    await firstDevice.restartApp();
    await waitForBackedUpKeyCount(firstDevice, 1);

    await waitUntil(async () => {
      device.platform.clock.advanceTime(5000);
      expect(await device.getTexts(portal.roomId)).toEqual(["Late"]);
    });
  });
});

describe("setup", () => {
  test.each(["/keys/device_signing/upload", "/room_keys/version"])(
    "can be repeated after the response to %s is lost",
    async routePath => {
      const deployment = await startTestDeployment();
      const { security } = (await signInWithKeys(deployment)).session;
      deployment.homeserver.faults.dropResponse({
        method: "POST",
        path: routePath
      });
      await expect(security.recovery.createRecoveryKey()).rejects.toMatchObject(
        { name: "TransportError" }
      );

      await security.recovery.createRecoveryKey();

      expect(await security.trust.isDeviceVerified()).toBe(true);
      expect(await security.backup.fetchStatus()).toMatchObject({
        state: "on"
      });
    }
  );

  test("a new recovery key opens the existing backup and ends the previous key", async () => {
    const { firstDevice, security, recoveryKey } =
      await startNewDeviceScenario();

    const newKey =
      await firstDevice.session.security.recovery.createRecoveryKey();

    await expect(
      security.recovery.recoverWithKey(recoveryKey)
    ).rejects.toMatchObject({ reason: "wrongKey" });
    await security.recovery.recoverWithKey(newKey);
    expect(await security.backup.restoreKeys()).toBe(1);
  });

  test("a new recovery key leaves no secret that the previous key decrypts", async () => {
    const { firstDevice, user } = await startBackedUpScenario();
    const fetchAccountData = (type: string) =>
      user.api.get<{ key: string }>(
        clientPath`/user/${user.userId}/account_data/${type}`
      );

    await firstDevice.session.security.recovery.createRecoveryKey();

    const { key } = await fetchAccountData("m.secret_storage.default_key");
    for (const name of ["m.cross_signing.master", "m.megolm_backup.v1"])
      expect(await fetchAccountData(name)).toEqual({
        encrypted: { [key]: expect.anything() }
      });
  });
});
