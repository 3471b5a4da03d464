import { startDeployment, type Deployment } from "../../test/bridges";
import { registerContactCommands } from "../../test/bridges/bot/contact-commands";
import { startAutoReplies } from "./auto-replies";
import { demoThreads } from "./data";
import { demoAccount } from "./data/account";
import { reachablePeople } from "./data/address-book";
import { ana } from "./data/people";
import {
  seedBridges,
  slackRegistration,
  startLoginConfirmations
} from "./demo-bridges";
import { EncryptionDevices } from "./encryption-devices";
import { RoomFactory, uploadAvatar, type DemoRoom } from "./room-factory";
import { startSecondDevice, type SecondDevice } from "./second-device";
import { seedThread } from "./seed-thread";

export interface DemoServerOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Whether contacts answer the user's messages, and displayed login codes get scanned. Defaults to true. */
  contactsReply?: boolean;
  /** The time at which the seeded history ends. Defaults to the current time. */
  now?: number;
}

export interface DemoServer {
  baseUrl: string;
  username: string;
  password: string;
  recoveryKey: string;
  secondDevice: SecondDevice;
  deployment: Deployment;
  close(): Promise<void>;
}

async function seedAccount(
  deployment: Deployment,
  now: number
): Promise<DemoRoom[]> {
  const { user } = deployment;
  await user.setProfile({ avatar_url: await uploadAvatar(user, ana.avatar) });

  const encryptionDevices = new EncryptionDevices(deployment);
  const roomFactory = new RoomFactory(deployment, encryptionDevices);
  const roomsByThread = await Promise.all(
    demoThreads.map(thread => seedThread(roomFactory, thread, now))
  );
  await encryptionDevices.logOutOwnDevice();
  return roomsByThread.flat();
}

/** Starts the fake homeserver and bridges with the demo account. */
export async function startDemoServer({
  port,
  contactsReply = true,
  now = Date.now()
}: DemoServerOptions = {}): Promise<DemoServer> {
  const deployment = await startDeployment({
    account: demoAccount,
    phoneNumbersInProfiles: true,
    homeserver: {
      port,
      appservices: [slackRegistration],
      settings: { loginMethods: ["password", "sso"] }
    }
  });
  const secondDevice = await startSecondDevice(deployment);
  const rooms = await secondDevice.backUpKeysAfter(() =>
    seedAccount(deployment, now)
  );
  for (const bridge of Object.values(deployment.bridges))
    registerContactCommands(bridge, reachablePeople);
  const bridges = await seedBridges(deployment, now);
  if (contactsReply) {
    await startAutoReplies(deployment, rooms);
    startLoginConfirmations(bridges, deployment.homeserver.closeSignal);
  }

  const { username, password } = demoAccount;
  return {
    baseUrl: deployment.homeserver.baseUrl,
    username,
    password,
    recoveryKey: secondDevice.recoveryKey,
    secondDevice,
    deployment,
    async close() {
      await secondDevice.close();
      await deployment.close();
    }
  };
}
