import { createNodeCryptoRuntime } from "../crypto/node-crypto-runtime";
import { startTestDeployment } from "../support";
import {
  createEncryptedPortal,
  signInWithKeys,
  waitForTexts
} from "../support/encryption";
import { startBackedUpScenario } from "../support/key-backup";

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
