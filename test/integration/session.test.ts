import { readdirSync } from "node:fs";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  SYNC_ROUTE,
  TestDevice
} from "../support";

async function createSignedInFixture() {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.signal.createDirectChat(MIRA);
  await chat.contact.sendText("Secret plans");
  return {
    ...deployment,
    deployment,
    chat,
    device: await signInDevice(deployment)
  };
}

async function expireSession(
  {
    homeserver,
    user,
    device
  }: Awaited<ReturnType<typeof createSignedInFixture>>,
  softLogout: boolean
) {
  homeserver.expireTokens({ userId: user.userId, softLogout });
  device.setConnected(true);
  await device.syncNow();
  await device.waitForSessionStatus("expired");
}

describe("sign-in", () => {
  test("a wrong password is reported as wrong credentials", async () => {
    const { homeserver } = await startTestDeployment();

    await expect(
      signInDevice({
        homeserver,
        account: { username: "ana", password: "wrong" }
      })
    ).rejects.toMatchObject({ reason: "wrongCredentials" });
  });

  test.each([
    " ana ",
    "@ana",
    "@ana:example.org",
    "ana:example.org",
    "\u200e@ana:example.org"
  ])("the username %j signs in", async username => {
    const { homeserver, account } = await startTestDeployment();

    const device = await signInDevice({
      homeserver,
      account: { ...account, username }
    });

    expect(device.session.account.userId).toBe("@ana:example.org");
  });

  test("an SSO callback with another state value is rejected", async () => {
    const { homeserver } = await startTestDeployment();
    const { manager, platform } = new TestDevice();
    platform.openAuthSession = async () =>
      "sheaf://sso?state=other&loginToken=token";

    await expect(
      manager.signInWithSso(
        await manager.discoverHomeserver(homeserver.baseUrl)
      )
    ).rejects.toMatchObject({ reason: "ssoFailed" });
    expect(homeserver.findRequests({ method: "POST", path: "/login" })).toEqual(
      []
    );
  });
});

describe("restart", () => {
  test("stored messages are readable without a connection", async () => {
    const { device, chat } = await createSignedInFixture();
    device.setConnected(false);

    await device.restartApp();

    expect(await device.getTexts(chat.roomId)).toEqual(["Secret plans"]);
  });

  test("an unreadable keystore leaves the session intact for the next attempt", async () => {
    const { device, chat } = await createSignedInFixture();
    device.setConnected(false);
    jest
      .spyOn(device.platform.secretStore, "getSecret")
      .mockRejectedValueOnce(new Error("Keystore locked"));

    await device.restartApp();
    expect(device.manager.state.getValue().status).toBe("unavailable");

    await device.manager.restoreSession();
    expect(await device.getTexts(chat.roomId)).toEqual(["Secret plans"]);
  });

  test("a token that outlived its database is not used", async () => {
    const { device } = await createSignedInFixture();
    await device.manager.closeSession();
    await device.platform.databases.deleteDatabase("sheaf.db");

    await device.restartApp();

    expect(device.manager.state.getValue().status).toBe("signedOut");
  });
});

describe("401", () => {
  test("signing in after a soft logout reuses the device", async () => {
    const fixture = await createSignedInFixture();
    const { deviceId } = fixture.device.session.account;
    await expireSession(fixture, true);

    await fixture.device.signIn(fixture.deployment);

    expect(fixture.device.session.account.deviceId).toBe(deviceId);
  });

  test("signing in after a hard logout creates a new device", async () => {
    const fixture = await createSignedInFixture();
    const { deviceId } = fixture.device.session.account;
    await expireSession(fixture, false);

    await fixture.device.signIn(fixture.deployment);

    expect(fixture.device.session.account.deviceId).not.toBe(deviceId);
  });

  test("a hard logout deletes cached messages", async () => {
    const fixture = await createSignedInFixture();

    await expireSession(fixture, false);

    const database = await fixture.device.platform.databases.openDatabase(
      "sheaf.db",
      ""
    );
    expect(await database.execute("SELECT eventId FROM events")).toEqual([]);
    await database.close();
  });

  test("a message queued before a hard logout is sent after signing in again", async () => {
    const fixture = await createSignedInFixture();
    fixture.device.setConnected(false);
    await fixture.device.sendReply(fixture.chat.roomId, "Still here");
    await expireSession(fixture, false);

    await fixture.device.signIn(fixture.deployment);

    await fixture.chat.waitForUserText("Still here");
    expect(await fixture.chat.getUserTexts()).toEqual(["Still here"]);
  });

  test("a draft that a closing screen saves is kept", async () => {
    const fixture = await createSignedInFixture();
    const { device, chat } = fixture;
    const { threads } = device.session;
    const draftSave = new Promise(resolve =>
      device.manager.state.subscribe(resolve)
    ).then(() => threads.saveDraft(chat.roomId, "Half a sentence"));
    await Promise.all([expireSession(fixture, false), draftSave]);

    await device.signIn(fixture.deployment);

    expect(await device.session.threads.getDraft(chat.roomId)).toBe(
      "Half a sentence"
    );
  });

  test("another user cannot take over an expired session", async () => {
    const fixture = await createSignedInFixture();
    const account = { username: "ben", password: "another password" };
    await fixture.createMatrixUser(account);
    await expireSession(fixture, false);

    await expect(
      fixture.device.signIn({ homeserver: fixture.homeserver, account })
    ).rejects.toMatchObject({ reason: "differentUser" });
  });

  test.each([
    ["a proxy", errorResponses.proxyUnauthorized, "unreachable"],
    [
      "a locked account",
      { status: 401, body: { errcode: "M_USER_LOCKED", soft_logout: true } },
      "accountLocked"
    ]
  ])("the 401 of %s does not end the session", async (_, response, phase) => {
    const { device, homeserver } = await createSignedInFixture();
    homeserver.faults.respond({ ...SYNC_ROUTE, times: Infinity }, response);

    await device.syncNow();

    expect(device.session.sync.status.getValue()).toEqual({ phase });
  });
});

describe("sign-out", () => {
  test("leaves no database, media or secret, even when the server is unreachable", async () => {
    const { device, homeserver, user } = await createSignedInFixture();
    await device.session.media.loadAvatar(
      await user.uploadMedia(Buffer.from("image"), "image/png")
    );
    homeserver.faults.setReachable(false);

    await device.manager.signOut();

    expect(readdirSync(device.platform.dataDirectory)).toEqual([]);
    expect(device.platform.mediaStore.files.size).toBe(0);
    expect(device.platform.secretStore.secrets.size).toBe(0);
  });

  test("deletes the databases and secrets even if the media cannot be deleted", async () => {
    const { device } = await createSignedInFixture();
    jest
      .spyOn(device.platform.mediaStore, "deleteAllFiles")
      .mockRejectedValue(new Error("The directory is read-only"));

    await device.manager.signOut();

    expect(readdirSync(device.platform.dataDirectory)).toEqual([]);
    expect(device.platform.secretStore.secrets.size).toBe(0);
  });

  test("deletes a setting that is saved while the session is ending", async () => {
    const { device } = await createSignedInFixture();
    const { settingsStore } = device.platform;

    const signOut = device.manager.signOut();
    settingsStore.setString("appearance", "dark");
    await signOut;

    expect(settingsStore.getString("appearance")).toBeUndefined();
  });

  test("revokes the access token", async () => {
    const { device, homeserver } = await createSignedInFixture();

    await device.manager.signOut();

    expect(
      homeserver.findRequests({ method: "POST", path: "/logout" })
    ).toHaveLength(1);
  });
});

test("the log holds no secret or message text, even when an error quotes them", async () => {
  const { device, homeserver, account } = await createSignedInFixture();
  const privateValues = [
    ...device.platform.secretStore.secrets.values(),
    account.password,
    "Secret plans"
  ];
  homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    { status: 500, body: { errcode: "M_UNKNOWN", error: privateValues.join() } }
  );

  await device.syncNow();

  const log = JSON.stringify(device.platform.logEntries);
  expect(log).toContain("MatrixError 500 M_UNKNOWN");
  expect(privateValues.filter(value => log.includes(value))).toEqual([]);
});
