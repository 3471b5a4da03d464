import { clientPath } from "../homeserver";
import { waitUntil, type TestDevice } from "../support";
import {
  signInWithKeys,
  waitForBackedUpKeyCount,
  waitForDeviceVerified,
  waitForEmoji,
  waitForTexts,
  waitForVerificationPhase
} from "../support/encryption";
import { createAccount, createEncryptedChat } from "./js-sdk-deployment";
import { JsSdkDevice } from "./js-sdk-device";

const PASSPHRASE = "correct horse bättery";

async function confirmEmoji(device: TestDevice): Promise<string[]> {
  const symbols = await waitForEmoji(device);
  await device.session.security.verification.confirmMatch();
  await waitForVerificationPhase(device, "done");
  return symbols;
}

async function requestFromSheaf(device: TestDevice, peer: JsSdkDevice) {
  const { deviceId } = device.session.account;
  // matrix-js-sdk ignores a request from a device that it has not downloaded yet.
  await waitUntil(async () =>
    expect(await peer.isCrossSigned(deviceId)).toBeDefined()
  );
  await device.session.security.verification.startVerification(peer.deviceId);
  return peer.acceptVerification();
}

async function requestFromPeer(device: TestDevice, peer: JsSdkDevice) {
  const { userId, deviceId } = device.session.account;
  const request = await waitUntil(() =>
    peer.crypto.requestDeviceVerification(userId, deviceId)
  );
  await waitForVerificationPhase(device, "incoming");
  await device.session.security.verification.acceptRequest();
  return request;
}

test("messages decrypt in both directions", async () => {
  const { owner, contact, roomId } = await createEncryptedChat();
  const device = await signInWithKeys(owner);
  const peer = await JsSdkDevice.signIn(contact);

  await device.sendReply(roomId, "Grüße 🍝");
  await waitUntil(() => expect(peer.getTexts(roomId)).toEqual(["Grüße 🍝"]));
  await peer.client.sendTextMessage(roomId, "明日");

  await waitForTexts(device, roomId, ["Grüße 🍝", "明日"]);
});

describe.each([
  ["Sheaf", requestFromSheaf],
  ["matrix-js-sdk", requestFromPeer]
])("emoji verification started by %s", (_, requestVerification) => {
  async function verifyWithEmoji(device: TestDevice, peer: JsSdkDevice) {
    const request = await requestVerification(device, peer);
    const [ownSymbols, peerSymbols] = await Promise.all([
      confirmEmoji(device),
      peer.compareEmoji(request)
    ]);
    expect(ownSymbols).toEqual(peerSymbols);
  }

  test("verifies a new Sheaf device and gives it the backup key", async () => {
    const owner = await createAccount();
    const peer = await JsSdkDevice.signIn(owner);
    await peer.setUpRecovery();
    const device = await signInWithKeys(owner);

    await verifyWithEmoji(device, peer);

    await waitForDeviceVerified(device);
    await waitForBackedUpKeyCount(device, 0);
  });

  test("verifies a new matrix-js-sdk device and gives it the backup key", async () => {
    const owner = await createAccount();
    const device = await signInWithKeys(owner);
    await device.session.security.recovery.createRecoveryKey();
    const peer = await JsSdkDevice.signIn(owner);

    await verifyWithEmoji(device, peer);

    await waitUntil(async () => {
      expect(await peer.isCrossSigned(peer.deviceId)).toBe(true);
      expect(await peer.crypto.getSessionBackupPrivateKey()).toHaveLength(32);
    });
  });
});

test.each(["recovery key", "passphrase"])(
  "Sheaf restores a matrix-js-sdk backup with its %s",
  async secretKind => {
    const { owner, roomId } = await createEncryptedChat();
    const peer = await JsSdkDevice.signIn(owner);
    await peer.client.sendTextMessage(roomId, "From before");
    const recoveryKey = await peer.setUpRecovery(PASSPHRASE);
    await waitUntil(async () =>
      expect(
        await owner.user.api.get(clientPath`/room_keys/version`)
      ).toMatchObject({ count: 1 })
    );
    await peer.client.logout(true);
    const device = await signInWithKeys(owner);

    await device.session.security.recovery.recoverWithKey(
      secretKind === "passphrase" ? PASSPHRASE : recoveryKey
    );

    await waitForDeviceVerified(device);
    await waitForTexts(device, roomId, ["From before"]);
  }
);

test("matrix-js-sdk restores a Sheaf backup with its recovery key", async () => {
  const { owner, roomId } = await createEncryptedChat();
  const device = await signInWithKeys(owner);
  const recoveryKey =
    await device.session.security.recovery.createRecoveryKey();
  await device.sendReply(roomId, "From before");
  await waitForBackedUpKeyCount(device, 1);
  await waitUntil(async () =>
    expect(await device.getMessages(roomId)).toMatchObject([
      { sendState: "sent" }
    ])
  );
  await device.manager.signOut();
  const peer = await JsSdkDevice.signIn(owner);

  await peer.recoverWithKey(recoveryKey);

  await waitUntil(async () => {
    expect(peer.getTexts(roomId)).toEqual(["From before"]);
    expect(await peer.isCrossSigned(peer.deviceId)).toBe(true);
  });
});
