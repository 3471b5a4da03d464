import type { VerificationState } from "@sheaf/core/crypto";
import {
  createMatrixDirectChat,
  type Deployment,
  type MatrixUser
} from "../bridges";
import {
  createEncryptionDevice,
  enableEncryption
} from "../bridges/encryption-device";
import {
  clientPath,
  type KeysQueryResponse,
  type TestHomeserver
} from "../homeserver";
import { MIRA } from "./test-deployment";
import {
  signInDevice,
  type SignInTarget,
  type TestDevice
} from "./test-device";
import { waitUntil } from "./wait-until";

type AnyDeployment = Deployment<TestHomeserver>;

/** Resolves once other devices can encrypt for the new one. */
export async function signInWithKeys(
  target: SignInTarget & { user: MatrixUser }
): Promise<TestDevice> {
  const device = await signInDevice(target);
  await waitForUploadedKeys(device, target.user);
  return device;
}

export async function waitForUploadedKeys(
  device: TestDevice,
  user: MatrixUser
): Promise<void> {
  const { userId, deviceId } = device.session.account;
  await waitUntil(async () => {
    const response = await user.api.post<KeysQueryResponse>(
      clientPath`/keys/query`,
      { device_keys: { [userId]: [] } }
    );
    expect(response.device_keys[userId]).toHaveProperty([deviceId]);
  });
}

/** Mira's WhatsApp chat, for which the bridge bot's device encrypts. */
export async function createEncryptedPortal({
  homeserver,
  bridges
}: AnyDeployment) {
  const portal = await bridges.whatsapp.createDirectChat(MIRA);
  await enableEncryption(portal.bot);
  const botDevice = await createEncryptionDevice(
    homeserver,
    bridges.whatsapp.bot
  );
  return {
    ...portal,
    botDevice,
    sendContactText: (body: string) => botDevice.sendText(portal.contact, body)
  };
}

/** A direct chat with Ben, who has no device yet. `contactTarget` signs one in. */
export async function createEncryptedMatrixChat(deployment: AnyDeployment) {
  const account = {
    username: "ben",
    password: "ben's password",
    displayName: "Ben"
  };
  const contact = await deployment.createMatrixUser(account);
  const chat = await createMatrixDirectChat({ user: deployment.user, contact });
  await enableEncryption(chat.contact);
  return {
    ...chat,
    contactTarget: { homeserver: deployment.homeserver, account, user: contact }
  };
}

export const BACKED_UP_TEXT = "The gate code is 4821";

/** An account whose verified first device has received `BACKED_UP_TEXT` and backed up its key. */
export async function createBackedUpAccount(deployment: AnyDeployment) {
  const firstDevice = await signInWithKeys(deployment);
  const recoveryKey =
    await firstDevice.session.security.recovery.createRecoveryKey();
  const portal = await createEncryptedPortal(deployment);
  await portal.sendContactText(BACKED_UP_TEXT);
  await waitForBackedUpKeyCount(firstDevice, 1);
  return { firstDevice, recoveryKey, portal };
}

export function waitForBackedUpKeyCount(
  device: TestDevice,
  keyCount: number
): Promise<void> {
  return waitUntil(async () =>
    expect(await device.session.security.backup.fetchStatus()).toEqual({
      state: "on",
      keyCount,
      pendingKeyCount: 0
    })
  );
}

export function waitForTexts(
  device: TestDevice,
  roomId: string,
  texts: string[]
): Promise<void> {
  return waitUntil(async () =>
    expect(await device.getTexts(roomId)).toEqual(texts)
  );
}

export function waitForVerificationPhase(
  device: TestDevice,
  phase: VerificationState["phase"]
): Promise<VerificationState> {
  return waitUntil(() => {
    const state = device.session.security.verification.state.getValue();
    expect(state).toMatchObject({ phase });
    return state;
  });
}

export function waitForDeviceVerified(
  device: TestDevice,
  isVerified = true
): Promise<void> {
  return waitUntil(async () =>
    expect(await device.session.security.trust.isDeviceVerified()).toBe(
      isVerified
    )
  );
}

/** Accepts the next incoming request and returns the emoji symbols. */
export async function acceptVerification(
  device: TestDevice
): Promise<string[]> {
  await waitForVerificationPhase(device, "incoming");
  await device.session.security.verification.acceptRequest();
  return waitForEmoji(device);
}

export function waitForEmoji(device: TestDevice): Promise<string[]> {
  return waitUntil(() => {
    const state = device.session.security.verification.state.getValue();
    if (state.phase !== "comparing")
      throw new Error(`The verification state is ${JSON.stringify(state)}`);
    return state.emoji.map(emoji => emoji.symbol);
  });
}
