import { waitForDeviceVerified } from "../support/encryption";
import {
  startBackedUpScenario,
  startNewDeviceScenario
} from "../support/key-backup";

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
