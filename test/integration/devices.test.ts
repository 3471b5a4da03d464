import { startTestDeployment, TestDevice } from "../support";
import {
  acceptVerification,
  BACKED_UP_TEXT,
  createBackedUpAccount,
  signInWithKeys,
  waitForBackedUpKeyCount,
  waitForDeviceVerified,
  waitForEmoji,
  waitForTexts,
  waitForVerificationPhase
} from "../support/encryption";

async function startTwoDevices() {
  const deployment = await startTestDeployment();
  const backedUpAccount = await createBackedUpAccount(deployment);
  return {
    ...deployment,
    ...backedUpAccount,
    newDevice: await signInWithKeys(deployment)
  };
}

const getVerification = (device: TestDevice) =>
  device.session.security.verification;

/** Returns the emoji that each of the two devices shows. */
async function startComparison(
  requester: TestDevice,
  responder: TestDevice,
  deviceId?: string
) {
  await getVerification(requester).startVerification(deviceId);
  return [await acceptVerification(responder), await waitForEmoji(requester)];
}

async function confirmOnBoth(...devices: TestDevice[]) {
  for (const device of devices) await getVerification(device).confirmMatch();
  for (const device of devices) await waitForVerificationPhase(device, "done");
}

describe("emoji verification", () => {
  test("started by the new device shows the same seven emoji and verifies it", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();

    const [firstEmoji, secondEmoji] = await startComparison(
      newDevice,
      firstDevice
    );
    await confirmOnBoth(newDevice, firstDevice);

    expect(firstEmoji).toHaveLength(7);
    expect(secondEmoji).toEqual(firstEmoji);
    await waitForDeviceVerified(newDevice);
  });

  test("started by the verified device gives the new one the backup key", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();

    await startComparison(
      firstDevice,
      newDevice,
      newDevice.session.account.deviceId
    );
    await confirmOnBoth(firstDevice, newDevice);

    await waitForBackedUpKeyCount(newDevice, 1);
  });

  test("lets the new device request a key that the backup cannot provide", async () => {
    const { firstDevice, newDevice, homeserver, portal } =
      await startTwoDevices();
    homeserver.faults.dropRequest({
      method: "GET",
      path: "/room_keys/keys",
      times: Infinity
    });

    await startComparison(newDevice, firstDevice);
    await confirmOnBoth(firstDevice, newDevice);

    await waitForTexts(newDevice, portal.roomId, [BACKED_UP_TEXT]);
  });

  test("reaches a device that was offline when the new one signed in", async () => {
    const deployment = await startTestDeployment();
    const { firstDevice } = await createBackedUpAccount(deployment);
    firstDevice.setConnected(false);
    await getVerification(await signInWithKeys(deployment)).startVerification();

    firstDevice.setConnected(true);

    expect(
      await waitForVerificationPhase(firstDevice, "incoming")
    ).toMatchObject({ deviceName: "Sheaf on Test phone" });
  });

  test("keeps showing the emoji until the other device has answered", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();
    await startComparison(newDevice, firstDevice);

    await getVerification(newDevice).confirmMatch();

    expect(getVerification(newDevice).state.getValue()).toEqual({
      ...getVerification(firstDevice).state.getValue(),
      isConfirmed: true
    });
  });

  test("fails on both devices after a mismatch", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();
    await startComparison(newDevice, firstDevice);
    await getVerification(newDevice).confirmMatch();

    await getVerification(firstDevice).reportMismatch();

    for (const device of [firstDevice, newDevice]) {
      expect(await waitForVerificationPhase(device, "failed")).toMatchObject({
        reason: "mismatch"
      });
    }
    expect(await newDevice.session.security.trust.isDeviceVerified()).toBe(
      false
    );
  });

  test("times out when no device answers within ten minutes", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();
    await firstDevice.manager.closeSession();
    await getVerification(newDevice).startVerification();

    // The SDK reads `performance.now`, not the session's clock.
    const timeSpy = jest
      .spyOn(performance, "now")
      .mockReturnValue(performance.now() + 11 * 60_000);
    await newDevice.syncNow();
    timeSpy.mockRestore();

    expect(await waitForVerificationPhase(newDevice, "failed")).toMatchObject({
      reason: "timeout"
    });
  });

  test("tells the requester when the other device declines", async () => {
    const { firstDevice, newDevice } = await startTwoDevices();
    await getVerification(newDevice).startVerification();
    await waitForVerificationPhase(firstDevice, "incoming");

    await getVerification(firstDevice).closeVerification();

    expect(await waitForVerificationPhase(newDevice, "failed")).toMatchObject({
      reason: "cancelled"
    });
  });
});

describe("the device list", () => {
  test("starts with this device and shows each device's trust", async () => {
    const { newDevice } = await startTwoDevices();

    expect(
      await newDevice.session.security.devices.fetchDevices()
    ).toMatchObject([
      { isCurrent: true, trust: "unverified" },
      { isCurrent: false, trust: "verified" }
    ]);
  });

  test("opens the account page of a server that delegates authentication", async () => {
    const deployment = await startTestDeployment();
    const { faults } = deployment.homeserver;
    const device = new TestDevice();
    device.platform.openAuthSession = jest.fn(async () => null);
    await device.signIn(deployment);
    faults.respond(
      { method: "DELETE", path: "/devices/" },
      { status: 404, body: { errcode: "M_UNRECOGNIZED" } }
    );
    faults.respond(
      { method: "GET", path: "/auth_metadata" },
      {
        status: 200,
        body: { account_management_uri: "https://example.org/account" }
      }
    );

    await device.session.security.devices.signOutDevice("OLD");

    expect(device.platform.openAuthSession).toHaveBeenCalledWith(
      "https://example.org/account?action=org.matrix.device_delete&device_id=OLD"
    );
  });

  test("signs a device out after confirmation through SSO", async () => {
    const { firstDevice, newDevice, homeserver } = await startTwoDevices();
    homeserver.settings.loginMethods = ["sso"];
    firstDevice.platform.openAuthSession = async url => {
      await fetch(url);
      return null;
    };
    await firstDevice.restartApp();
    const { devices } = firstDevice.session.security;

    await devices.signOutDevice(newDevice.session.account.deviceId);

    expect(await devices.fetchDevices()).toHaveLength(1);
  });
});
