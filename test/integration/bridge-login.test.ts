import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  LOGIN_INPUTS,
  OWN_PHONE_NUMBER,
  RoomMember,
  type FakeBridge
} from "../bridges";
import { errorResponses } from "../homeserver";
import {
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import {
  answerLoginField,
  findBridge,
  startLogin,
  waitForLoginStep
} from "../support/bridge-actions";

const SEND_ROUTE = { method: "PUT", path: "/send/" } as const;

async function prepareLogin(
  network: "whatsapp" | "signal" | "telegram" | "gmessages" | "mattermost"
) {
  const deployment = await startTestDeployment();
  const bridge = deployment.bridges[network];
  bridge.logins.loginsById.clear();
  await bridge.startBot();
  const device = await signInDevice(deployment);
  return {
    deployment,
    bridge,
    device,
    request: { botUserId: bridge.bot.userId, network }
  };
}

function getManagementEvents({ bot, commands }: FakeBridge) {
  return new RoomMember(bot, commands.managementRoomId ?? "").getEvents();
}

/** What the user wrote in the management room, as the homeserver has it now. */
async function getUserInputs(bridge: FakeBridge) {
  return (await getManagementEvents(bridge))
    .filter(
      event =>
        event.type === "m.room.message" && event.sender !== bridge.bot.userId
    )
    .map(event => event.content.body ?? "redacted");
}

function readDeviceFiles({ platform: { dataDirectory } }: TestDevice) {
  return readdirSync(dataDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(dataDirectory, entry.name), "latin1"))
    .join();
}

describe("a QR login", () => {
  async function showQrCode() {
    const setup = await prepareLogin("whatsapp");
    const attempt = startLogin(setup.device, setup.request);
    await waitForLoginStep(attempt, { kind: "qrCode" });
    return { ...setup, attempt };
  }

  test("connects once the bot confirms", async () => {
    const { bridge, device, attempt } = await showQrCode();

    await bridge.logins.getPendingLogin().completeStep();

    await waitForLoginStep(attempt, { kind: "connected" });
    expect(await findBridge(device, bridge.bot.userId)).toMatchObject({
      state: "connected",
      logins: [{ name: OWN_PHONE_NUMBER }]
    });
  });

  test("counts as connected if the status query after it fails", async () => {
    const { deployment, bridge, attempt } = await showQrCode();
    deployment.homeserver.faults.respond(SEND_ROUTE, errorResponses.badGateway);

    await bridge.logins.getPendingLogin().completeStep();

    await waitForLoginStep(attempt, { kind: "connected" });
  });

  test("shows the whole payload of a refreshed code", async () => {
    const { bridge, attempt } = await showQrCode();
    const payload = `2@${"Qm9v".repeat(40)}`;

    await bridge.logins.getPendingLogin().refreshCode(payload);

    await waitForLoginStep(attempt, { kind: "qrCode", value: payload });
  });

  test("gets a new code after a timeout", async () => {
    const { bridge, attempt } = await showQrCode();
    await bridge.logins.getPendingLogin().timeOutLogin();
    await waitForLoginStep(attempt, { kind: "expired" });

    attempt.startLogin();

    await waitForLoginStep(attempt, { kind: "qrCode" });
  });

  test("ends at the bridge when it is cancelled", async () => {
    const { bridge, attempt } = await showQrCode();

    attempt.cancelLogin();

    await waitUntil(() => expect(bridge.logins.pendingLogin).toBeUndefined());
  });

  test("switches to a pairing code", async () => {
    const { bridge, attempt } = await showQrCode();

    attempt.selectFlow("phone");
    await answerLoginField(attempt, "Phone number", " 0049 (0)155 5000-0009 ");

    await waitForLoginStep(attempt, {
      kind: "pairingCode",
      value: "K7QM-4XPD"
    });
    expect((await getUserInputs(bridge)).at(-1)).toBe("!wa +4915550000009");
  });

  test("replaces a login that was left open before a restart", async () => {
    const { device, request } = await showQrCode();
    await device.restartApp();

    await waitForLoginStep(startLogin(device, request), { kind: "qrCode" });
  });

  test("recognizes a success in unknown words by the list of logins", async () => {
    const { bridge, attempt } = await showQrCode();
    bridge.logins.successText = "Welcome aboard,";

    await bridge.logins.getPendingLogin().completeStep();

    await waitForLoginStep(attempt, { kind: "connected" });
  });
});

describe("a login with a code and a password", () => {
  async function reachPassword() {
    const setup = await prepareLogin("telegram");
    const attempt = startLogin(setup.device, setup.request);
    await answerLoginField(attempt, "Phone number", OWN_PHONE_NUMBER);
    await answerLoginField(attempt, "Code", LOGIN_INPUTS.code);
    await waitForLoginStep(attempt, {
      kind: "input",
      field: { type: "password" }
    });
    return { ...setup, attempt };
  }

  test("asks again after a wrong password, with the bot's reason", async () => {
    const { attempt } = await reachPassword();

    await attempt.submitInput("wrong");

    await waitForLoginStep(attempt, {
      kind: "input",
      error: "Incorrect password, please try again."
    });
  });

  test("redacts the code and the password", async () => {
    const { bridge, attempt } = await reachPassword();

    await attempt.submitInput(LOGIN_INPUTS.password);

    await waitForLoginStep(attempt, { kind: "connected" });
    await waitUntil(async () =>
      expect((await getUserInputs(bridge)).slice(-4, -1)).toEqual([
        `!tg ${OWN_PHONE_NUMBER}`,
        "redacted",
        "redacted"
      ])
    );
  });

  test("redacts a password whose response was lost before a restart", async () => {
    const { deployment, bridge, device, attempt } = await reachPassword();
    const response = deployment.homeserver.faults.holdResponse(SEND_ROUTE);
    const submission = Promise.allSettled([
      attempt.submitInput(LOGIN_INPUTS.password)
    ]);
    await response.handled;

    await device.restartApp();

    expect(await submission).toMatchObject([{ status: "rejected" }]);
    await waitUntil(async () =>
      expect(await getUserInputs(bridge)).not.toContain(
        `!tg ${LOGIN_INPUTS.password}`
      )
    );
  });

  test("keeps the password off every device, also before its redaction", async () => {
    const { deployment, device, attempt } = await reachPassword();
    deployment.homeserver.faults.dropRequest({
      path: "/redact/",
      times: Infinity
    });

    await attempt.submitInput(LOGIN_INPUTS.password);
    await waitForLoginStep(attempt, { kind: "connected" });
    const laterDevice = await signInDevice(deployment);

    for (const files of [device, laterDevice].map(readDeviceFiles)) {
      expect(files.includes("Please enter your Password")).toBe(true);
      expect(files.includes(LOGIN_INPUTS.password)).toBe(false);
    }
  });

  test("stays at its step if the input cannot be sent", async () => {
    const { deployment, attempt } = await reachPassword();
    deployment.homeserver.faults.respond(SEND_ROUTE, errorResponses.badGateway);

    await expect(attempt.submitInput(LOGIN_INPUTS.password)).rejects.toThrow(
      "HTTP 502"
    );

    await waitForLoginStep(attempt, {
      kind: "input",
      field: { type: "password" }
    });
  });
});

test("pasted cookies lead to an emoji", async () => {
  const { device, request } = await prepareLogin("gmessages");
  const attempt = startLogin(device, request);

  await answerLoginField(attempt, "Cookies", LOGIN_INPUTS.cookies);

  await waitForLoginStep(attempt, { kind: "emoji", value: "🦊" });
});

describe("a cookie that the bot rejects and quotes", () => {
  const COOKIE = "g.a000-secret-cookie";

  /** Resolves once the homeserver has no copy of the cookie. */
  async function submitRejectedCookie() {
    const setup = await prepareLogin("gmessages");
    const refusal = `Invalid value for SID: \`${COOKIE}\` doesn't match regex \`^a\``;
    const cookieStep = {
      prompt: "Login URL: https://accounts.example.com",
      getRefusal: (input: string) => input.includes(COOKIE) && [refusal]
    };
    setup.bridge.logins.flows = {
      google: { description: "", steps: [cookieStep] }
    };
    const attempt = startLogin(setup.device, setup.request);
    await answerLoginField(attempt, "Cookies", `{"SID":"${COOKIE}"}`);
    await waitForLoginStep(attempt, {
      kind: "input",
      error: "Invalid value for SID"
    });
    await waitUntil(async () =>
      expect(
        JSON.stringify(await getManagementEvents(setup.bridge))
      ).not.toContain(COOKIE)
    );
    return { ...setup, attempt };
  }

  test("is not stored on the device", async () => {
    const { device } = await submitRejectedCookie();

    expect(readDeviceFiles(device).includes(COOKIE)).toBe(false);
  });

  test("leaves the user time to fetch another", async () => {
    const { device, request, attempt } = await submitRejectedCookie();
    await device.syncNow();

    device.platform.clock.advanceTime(60_000);
    // These requests outlast the sync with which an answer timeout would end the login.
    await device.session.bridges.refreshStatus(request.botUserId, 0);
    await device.syncNow();

    expect(attempt.progress.getValue().step.kind).toBe("input");
  });
});

test("the user chooses among flows of which none is a QR code", async () => {
  const { device, request } = await prepareLogin("mattermost");

  await waitForLoginStep(startLogin(device, request), {
    kind: "chooseFlow",
    flows: [{ id: "token" }, { id: "password" }]
  });
});

test("an unrecognized question is shown and can be answered", async () => {
  const { bridge, device, request } = await prepareLogin("signal");
  bridge.logins.flows = {
    quiz: { description: "", steps: [{ prompt: "Which team?" }] }
  };
  const attempt = startLogin(device, request);
  await waitForLoginStep(attempt, {
    kind: "message",
    instruction: "Which team?"
  });

  await attempt.submitInput("Platform");

  await waitForLoginStep(attempt, { kind: "connected" });
});

test("a second account is added beside the first", async () => {
  const { bridge, device, request } = await prepareLogin("signal");
  bridge.logins.loginsById.set("work", { name: "Work", state: "CONNECTED" });
  const attempt = startLogin(device, { ...request, isAdditional: true });
  await waitForLoginStep(attempt, { kind: "qrCode" });

  await bridge.logins.getPendingLogin().completeStep();

  await waitForLoginStep(attempt, { kind: "connected" });
  expect((await findBridge(device, request.botUserId))?.logins).toHaveLength(2);
});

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

test("a new room takes over from a management room that the user is not in", async () => {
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

test("a retry after a silent bot uses the room of the first attempt", async () => {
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
