import type { Deployment } from "../bridges";
import type { TestPlatform } from "../fakes/test-platform";
import {
  MIRA,
  registerCleanup,
  startTestDeployment,
  waitUntil
} from "../support";
import {
  signInHeadlessPhone,
  type HeadlessPhone
} from "../support/headless-phone";
import {
  waitForDataInEveryStore,
  waitForNoStoredData
} from "../support/stored-data";

/** Installs `killProcess` in place of one step of the sign-out. */
type KillPoint = (
  platform: TestPlatform,
  killProcess: () => Promise<void>
) => void;

let deployment: Deployment;
let phone: HeadlessPhone;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const { roomId, contact } =
    await deployment.bridges.signal.createDirectChat(MIRA);
  phone = await signInHeadlessPhone(deployment);
  const eventId = await contact.sendText("Bring the keys");
  await phone.receivePush();
  const { reminders, media } = phone.session;
  await reminders.setReminder({
    eventId,
    roomId,
    network: "signal",
    remindAt: Date.now() + 3_600_000
  });
  await media.loadAvatar(
    await deployment.user.uploadMedia(Buffer.from("image"), "image/png")
  );
  await phone.selectPushMode("sync");
  await phone.platform.watch.openApp();
  await waitForDataInEveryStore(phone.platform);
});

function killAfterDeletingSecret(secretName: string): KillPoint {
  return ({ secretStore }, killProcess) =>
    jest.spyOn(secretStore, "deleteSecret").mockImplementation(async name => {
      secretStore.secrets.delete(name);
      if (name === secretName) await killProcess();
    });
}

const KILL_POINTS: Record<string, KillPoint> = {
  "during the last key backup": (_, killProcess) =>
    jest
      .spyOn(phone.session.security.backup, "flushPendingKeys")
      .mockImplementation(() => phone.stopProcess().then(killProcess)),
  "after deleting the access token": killAfterDeletingSecret("accessToken"),
  "after deleting the database key": killAfterDeletingSecret("databaseKey"),
  "before deleting the main database": ({ databases }, killProcess) =>
    jest.spyOn(databases, "deleteDatabase").mockImplementation(killProcess),
  "before deleting the media": ({ mediaStore }, killProcess) =>
    jest.spyOn(mediaStore, "deleteAllFiles").mockImplementation(killProcess),
  "before cancelling the notifications": (
    { localNotifications },
    killProcess
  ) =>
    jest
      .spyOn(localNotifications, "cancelAllNotifications")
      .mockImplementation(killProcess)
};

/** The step at `killPoint` blocks until the test has ended, so the process runs no later step. */
async function signOutUntil(killPoint: KillPoint) {
  await new Promise<void>(reportKill => {
    killPoint(phone.platform, () => {
      reportKill();
      return new Promise(resolve => registerCleanup(resolve));
    });
    void phone.manager.signOut();
  });
  jest.restoreAllMocks();
}

test.each(Object.entries(KILL_POINTS))(
  "the next start finishes a sign-out that was killed %s",
  async (_, killPoint) => {
    await signOutUntil(killPoint);

    phone.startNewProcess();

    await phone.waitForSessionStatus("signedOut");
    await waitForNoStoredData(phone.platform);
  }
);

test("the next start revokes a token that the killed sign-out had not deleted", async () => {
  await signOutUntil(KILL_POINTS["during the last key backup"]!);

  phone.startNewProcess();

  await waitUntil(() =>
    expect(
      deployment.homeserver.findRequests({ path: "/logout" })
    ).toHaveLength(1)
  );
});
