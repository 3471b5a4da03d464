import { RoomMember } from "../bridges";
import { errorResponses } from "../homeserver";
import { SEND_ROUTE, waitUntil } from "../support";
import {
  findBridge,
  startLogin,
  waitForLoginStep
} from "../support/bridge-actions";
import { getUserInputs, prepareLogin } from "../support/bridge-login";

test("an existing management room is reused, and commands carry the prefix", async () => {
  const { deployment, bridge, device, request } = await prepareLogin("signal");
  await bridge.sendBridgeState("BAD_CREDENTIALS");
  await device.syncNow();

  await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });

  expect(deployment.homeserver.findRequests({ path: "/createRoom" })).toEqual(
    []
  );
  expect((await getUserInputs(bridge)).at(-1)).toBe(
    `!signal relogin ${bridge.definition.login.id}`
  );
});

test.each([
  ["m.room.join_rules", { join_rule: "public" }],
  ["m.room.history_visibility", { history_visibility: "world_readable" }]
])(
  "a room that %s opens to others is not used for a login",
  async (type, content) => {
    const { deployment, bridge, device, request } =
      await prepareLogin("signal");
    const openRoom = new RoomMember(
      deployment.user,
      await deployment.user.createRoom({
        invite: [bridge.bot.userId],
        initial_state: [{ type, content }]
      })
    );
    await waitUntil(() =>
      expect(bridge.commands.managementRoomId).toBe(openRoom.roomId)
    );
    await device.syncNow();

    await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });

    expect(JSON.stringify(await openRoom.getEvents())).not.toContain("sgnl://");
  }
);

test("an operator's own prefix is learned from the help text", async () => {
  const { bridge, device, request } = await prepareLogin("signal");
  bridge.commands.prefix = "!sig";

  await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });

  expect(await findBridge(device, request.botUserId)).toMatchObject({
    commandPrefix: "!sig"
  });
});

test("a new room replaces a management room that the user is not in", async () => {
  const { bridge, device, request } = await prepareLogin("signal");
  bridge.commands.managementRoomId = "!elsewhere:example.org";

  await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });

  expect((await getUserInputs(bridge))[0]).toBe("!signal set-management-room");
});

test("the management room stays out of the inbox", async () => {
  const { device, request } = await prepareLogin("signal");

  await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });

  expect(await device.getInbox()).toEqual([]);
});

test("a rate limit delays a command without failing it", async () => {
  const { deployment, device, request } = await prepareLogin("signal");
  deployment.homeserver.faults.respond(
    SEND_ROUTE,
    errorResponses.rateLimited(20)
  );

  await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });
});

test("a bot that declines the invite ends the login", async () => {
  const { bridge, device, request } = await prepareLogin("signal");
  bridge.commands.isUserPermitted = false;

  await waitForLoginStep(startLogin(device, request), {
    kind: "unavailable",
    cause: "notPermitted"
  });
});

test("a retry after an unanswered command uses the room of the first attempt", async () => {
  const { deployment, bridge, device, request } = await prepareLogin("signal");
  const resumeBot = bridge.commands.pauseBot();
  const attempt = startLogin(device, request);
  await device.waitThroughBackoff(() =>
    expect(attempt.progress.getValue().step).toEqual({
      kind: "unavailable",
      cause: "notResponding"
    })
  );

  resumeBot();
  attempt.startLogin();

  await waitForLoginStep(attempt, { kind: "qrCode" });
  expect(
    deployment.homeserver.findRequests({ path: "/createRoom" })
  ).toHaveLength(1);
});
