import { createMatrixDirectChat } from "../bridges";
import { buildBridgeStateContent } from "../bridges/management-room";
import { MIRA, signInDevice, startTestDeployment, waitUntil } from "../support";
import { findBridge, waitForBridge } from "../support/bridge-actions";

const BOT_ID = "@signalbot:example.org";
const MINUTE_MS = 60_000;

/** Resolves after the first status query. */
async function signInConnected() {
  const deployment = await startTestDeployment();
  const bridge = deployment.bridges.signal;
  const chat = await bridge.createDirectChat(MIRA);
  const managementRoom = await bridge.getManagementRoom();
  const device = await signInDevice(deployment);
  await waitForBridge(device, BOT_ID, {
    state: "connected",
    checkedTs: expect.any(Number)
  });
  const getRouteStatus = async (roomId = chat.roomId) =>
    (await device.getThread(roomId)).replyRoute.status;
  return { deployment, bridge, chat, managementRoom, device, getRouteStatus };
}

async function signInDisconnected() {
  const setup = await signInConnected();
  await setup.bridge.sendBridgeState("BAD_CREDENTIALS", {
    message: "You were logged out"
  });
  await waitForBridge(setup.device, BOT_ID, { state: "error" });
  return setup;
}

async function signInWithStoppedBot() {
  const setup = await signInConnected();
  const resumeBot = setup.bridge.commands.pauseBot();
  const refresh = setup.device.session.bridges.refreshStatus(BOT_ID, 0);
  await setup.device.waitThroughBackoff(async () =>
    expect(await findBridge(setup.device, BOT_ID)).toMatchObject({
      isResponding: false
    })
  );
  await refresh;
  return { ...setup, resumeBot };
}

test("portals alone make a bridge connected, and no room is created for it", async () => {
  const deployment = await startTestDeployment();
  await deployment.bridges.signal.createDirectChat(MIRA);

  const device = await signInDevice(deployment);

  expect(await findBridge(device, BOT_ID)).toMatchObject({
    state: "connected"
  });
  expect(deployment.homeserver.findRequests({ path: "/createRoom" })).toEqual(
    []
  );
});

test("a restart does not repeat the status query", async () => {
  const { managementRoom, device } = await signInConnected();

  await device.restartApp();
  await device.syncNow();
  await device.session.bridges.runCommand(BOT_ID, "help");

  expect(await managementRoom.getUserTexts()).toEqual([
    "!signal list-logins",
    "!signal help"
  ]);
});

test("a bridge without list-logins is not blocked", async () => {
  const deployment = await startTestDeployment();
  const { signal } = deployment.bridges;
  signal.commands.registerCommand("list-logins", ({ room }) =>
    room.sendNotice("Unknown command.")
  );
  await signal.createDirectChat(MIRA);
  await signal.getManagementRoom();

  const device = await signInDevice(deployment);

  await waitForBridge(device, BOT_ID, {
    state: "connected",
    checkedTs: expect.any(Number)
  });
});

describe("an error notice", () => {
  test("keeps its text when a list confirms the error", async () => {
    const { device } = await signInDisconnected();

    await device.session.bridges.refreshStatus(BOT_ID, 0);

    expect(await findBridge(device, BOT_ID)).toMatchObject({
      lastError: "You were logged out"
    });
  });

  test("is cleared by a later message on that login", async () => {
    const { chat, getRouteStatus } = await signInDisconnected();

    await chat.contact.sendText("Still there?");

    await waitUntil(async () => expect(await getRouteStatus()).toBe("ready"));
  });

  test("is cleared by a background query after a silent recovery", async () => {
    const { bridge, device } = await signInDisconnected();
    bridge.logins.loginsById.set(bridge.definition.login.id, {
      name: "Ana",
      state: "CONNECTED"
    });

    device.platform.clock.advanceTime(6 * MINUTE_MS);
    await device.restartApp();

    await waitForBridge(device, BOT_ID, {
      state: "connected",
      lastError: null
    });
  });

  test("blocks only the chats of its own login", async () => {
    const { bridge, device, getRouteStatus } = await signInDisconnected();
    bridge.logins.loginsById.set("work", { name: "Work", state: "CONNECTED" });
    const workChat = await bridge.createDirectChat(
      { name: "Jo" },
      { loginId: "work" }
    );

    await device.session.bridges.refreshStatus(BOT_ID, 0);

    expect(await getRouteStatus()).toBe("blocked");
    expect(await getRouteStatus(workChat.roomId)).toBe("ready");
  });
});

describe("a bot that has stopped", () => {
  test("makes the bridge an error and blocks replies", async () => {
    const { device, getRouteStatus } = await signInWithStoppedBot();

    expect(await findBridge(device, BOT_ID)).toMatchObject({ state: "error" });
    expect(await getRouteStatus()).toBe("blocked");
  });

  test("is connected again when its answer arrives late", async () => {
    const { device, resumeBot } = await signInWithStoppedBot();

    resumeBot();

    await waitForBridge(device, BOT_ID, { state: "connected" });
  });

  test("is connected again when one of its ghosts writes", async () => {
    const { chat, device } = await signInWithStoppedBot();

    await chat.contact.sendText("Hello");

    await waitForBridge(device, BOT_ID, { state: "connected" });
  });
});

test("a query that times out offline leaves the bridge connected", async () => {
  const { bridge, managementRoom, device } = await signInConnected();
  bridge.commands.pauseBot();
  const handleError = jest.fn();
  device.session.bridges.refreshStatus(BOT_ID, 0).catch(handleError);
  await waitUntil(async () =>
    expect(await managementRoom.getUserTexts()).toHaveLength(2)
  );

  device.setConnected(false);

  await device.waitThroughBackoff(() =>
    expect(handleError).toHaveBeenCalledWith(
      expect.objectContaining({ reason: "offline" })
    )
  );
  expect(await findBridge(device, BOT_ID)).toMatchObject({
    state: "connected"
  });
});

test("a login that the bridge has dropped without a notice is an error", async () => {
  const { bridge, device } = await signInConnected();
  bridge.logins.loginsById.clear();

  await device.session.bridges.refreshStatus(BOT_ID, 0);

  expect(await findBridge(device, BOT_ID)).toMatchObject({ state: "error" });
});

test("logging out blocks replies and is no error", async () => {
  const { bridge, device, getRouteStatus } = await signInConnected();

  await device.session.bridges.logOut(BOT_ID, bridge.definition.login.id);

  expect(await findBridge(device, BOT_ID)).toMatchObject({
    state: "found",
    logins: []
  });
  expect(await getRouteStatus()).toBe("blocked");
});

test("a message after a login from another client unblocks replies", async () => {
  const { bridge, chat, device, getRouteStatus } = await signInConnected();
  const { id, name } = bridge.definition.login;
  await device.session.bridges.logOut(BOT_ID, id);
  device.platform.clock.advanceTime(6 * MINUTE_MS);

  bridge.logins.loginsById.set(id, { name, state: "CONNECTED" });
  await chat.contact.sendText("Welcome back");

  await waitUntil(async () => expect(await getRouteStatus()).toBe("ready"));
});

test("state notices from a stranger and from a ghost change nothing", async () => {
  const { deployment, bridge, chat, device } = await signInConnected();
  const strangerChat = await createMatrixDirectChat({
    user: deployment.user,
    contact: await deployment.createMatrixUser({ username: "mallory" })
  });
  const expectedBridges = await device.session.bridges.listBridges();

  for (const sender of [strangerChat.contact, chat.contact])
    await sender.sendEvent(
      "m.room.message",
      buildBridgeStateContent(bridge.definition, "BAD_CREDENTIALS", {})
    );
  await device.syncNow();

  expect(await device.session.bridges.listBridges()).toEqual(expectedBridges);
});

test("the bot's notice about another user's login changes nothing", async () => {
  const { chat, device } = await signInConnected();

  await chat.bot.sendEvent("m.room.message", {
    msgtype: "m.text",
    body: "State update",
    "fi.mau.bridge_state": {
      state_event: "BAD_CREDENTIALS",
      remote_id: "eve",
      user_id: "@eve:example.org"
    }
  });
  await device.syncNow();

  expect(await findBridge(device, BOT_ID)).toMatchObject({
    state: "connected"
  });
});
