import { createNodeCryptoRuntime } from "../crypto/node-crypto-runtime";
import { clientPath, errorResponses } from "../homeserver";
import { startTestDeployment, waitUntil } from "../support";
import {
  BACKED_UP_TEXT,
  createBackedUpAccount,
  createEncryptedPortal,
  signInWithKeys,
  waitForBackedUpKeyCount,
  waitForDeviceVerified,
  waitForTexts
} from "../support/encryption";

const OTHER_RECOVERY_KEY =
  "EsSz ygLv VP1b xF1C v7kE eBQx MxDP buG5 w25T L3b6 hfyG Kkrd";
const UPLOAD_ROUTE = { method: "PUT", path: "/room_keys/keys" } as const;
const DOWNLOAD_ROUTE = { method: "GET", path: "/room_keys/keys" } as const;
const LOOKUP_ROUTE = { method: "GET", path: "/room_keys/keys/" } as const;

async function startBackedUpScenario() {
  const deployment = await startTestDeployment();
  return {
    deployment,
    ...deployment,
    ...(await createBackedUpAccount(deployment))
  };
}

async function startNewDeviceScenario() {
  const scenario = await startBackedUpScenario();
  const device = await signInWithKeys(scenario.deployment);
  return { ...scenario, device, security: device.session.security };
}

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

describe("a reset", () => {
  test("changes nothing without the right password", async () => {
    const { security, recoveryKey } = await startNewDeviceScenario();

    await expect(
      security.recovery.resetIdentity("wrong")
    ).rejects.toMatchObject({ reason: "wrongPassword" });

    await security.recovery.recoverWithKey(recoveryKey);
    expect(await security.backup.restoreKeys()).toBe(1);
  });

  test("verifies this device and makes the others unverified", async () => {
    const { security, firstDevice, account } = await startNewDeviceScenario();

    await security.recovery.resetIdentity(account.password);

    expect(await security.trust.isDeviceVerified()).toBe(true);
    await waitForDeviceVerified(firstDevice, false);
  });

  describe("on a server that delegates authentication", () => {
    const APPROVAL_URL = "https://example.org/account?action=reset";

    /** The homeserver answers `challengeCount` uploads with a challenge. */
    async function startOAuthScenario(challengeCount: number) {
      const { homeserver, firstDevice } = await startBackedUpScenario();
      const session = "approval";
      homeserver.faults.respond(
        { path: "/keys/device_signing/upload", times: challengeCount },
        {
          status: 401,
          body: {
            session,
            flows: [{ stages: ["m.oauth"] }],
            params: { "m.oauth": { url: APPROVAL_URL } }
          }
        }
      );
      const openAuthSession = jest.fn(async () => {
        await fetch(
          `${homeserver.baseUrl}/_matrix/client/v3/auth/m.login.sso/fallback/web?session=${session}`
        );
        return null;
      });
      firstDevice.platform.openAuthSession = openAuthSession;
      await firstDevice.restartApp();
      return { ...firstDevice.session.security, openAuthSession };
    }

    test("completes after approval in the browser", async () => {
      const { recovery, openAuthSession } = await startOAuthScenario(1);

      await expect(recovery.resetIdentity()).resolves.toMatch(/^Es/);

      expect(openAuthSession).toHaveBeenCalledWith(APPROVAL_URL);
    });

    test("keeps the backup without that approval", async () => {
      const { recovery, backup } = await startOAuthScenario(Infinity);

      await expect(recovery.resetIdentity()).rejects.toMatchObject({
        reason: "notConfirmed"
      });

      expect(await backup.fetchStatus()).toMatchObject({
        state: "on",
        keyCount: 1
      });
    });
  });
});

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

describe("the crypto store", () => {
  test("receives a room key again after failing to store it", async () => {
    const deployment = await startTestDeployment();
    const portal = await createEncryptedPortal(deployment);
    const device = await signInWithKeys(deployment);
    const onStatement = jest.fn();
    device.platform.cryptoRuntime = createNodeCryptoRuntime(
      device.platform.dataDirectory,
      { onStatement }
    );
    await device.restartApp();
    await device.waitForSyncPhase("live");
    onStatement.mockImplementation(() => {
      throw new Error("disk I/O error");
    });
    await portal.sendContactText("Not lost");
    await device.waitForSyncPhase("storageFailed");

    onStatement.mockReset();
    await device.syncNow();

    await waitForTexts(device, portal.roomId, ["Not lost"]);
  });

  test("survives a soft logout", async () => {
    const deployment = await startTestDeployment();
    const portal = await createEncryptedPortal(deployment);
    const device = await signInWithKeys(deployment);
    deployment.homeserver.expireTokens({
      userId: deployment.user.userId,
      softLogout: true
    });
    await device.waitForSessionStatus("expired");
    await portal.sendContactText("While you were away");

    await device.signIn(deployment);

    await waitForTexts(device, portal.roomId, ["While you were away"]);
  });

  test("is deleted by a hard logout", async () => {
    const { deployment, firstDevice, portal } = await startBackedUpScenario();
    deployment.homeserver.expireTokens({
      userId: deployment.user.userId,
      softLogout: false
    });
    await firstDevice.waitForSessionStatus("expired");

    await firstDevice.signIn(deployment);

    expect(await firstDevice.getMessages(portal.roomId)).toMatchObject([
      { kind: "undecrypted" }
    ]);
  });

  test("when lost, makes the user sign in as a new device", async () => {
    const deployment = await startTestDeployment();
    const device = await signInWithKeys(deployment);
    const { deviceId } = device.session.account;
    await device.manager.closeSession();
    await device.platform.cryptoRuntime.deleteStore("sheaf-crypto.db");

    await device.restartApp();
    await device.waitForSessionStatus("expired");
    await device.signIn(deployment);

    expect(device.session.account.deviceId).not.toBe(deviceId);
  });
});
