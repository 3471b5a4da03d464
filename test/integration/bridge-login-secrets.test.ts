import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { BotTextTooLongError } from "@sheaf/core/bridge-management";
import { LOGIN_INPUTS, OWN_PHONE_NUMBER } from "../bridges";
import { errorResponses } from "../homeserver";
import {
  SEND_ROUTE,
  signInDevice,
  waitUntil,
  type TestDevice
} from "../support";
import {
  answerLoginField,
  startLogin,
  waitForLoginStep
} from "../support/bridge-actions";
import {
  getManagementEvents,
  getUserInputs,
  prepareLogin
} from "../support/bridge-login";

function readDeviceFiles({ platform: { dataDirectory } }: TestDevice) {
  return readdirSync(dataDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(dataDirectory, entry.name), "latin1"))
    .join();
}

describe("a login with a code and a password", () => {
  async function advanceToPasswordStep() {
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
    const { attempt } = await advanceToPasswordStep();

    await attempt.submitInput("wrong");

    await waitForLoginStep(attempt, {
      kind: "input",
      error: "Incorrect password, please try again."
    });
  });

  test("refuses an input that would not fit into an event", async () => {
    const { attempt } = await advanceToPasswordStep();

    await expect(attempt.submitInput("a".repeat(40_001))).rejects.toThrow(
      BotTextTooLongError
    );

    expect(attempt.progress.getValue()).toMatchObject({
      step: { kind: "input" },
      isSubmitting: false
    });
  });

  test("redacts the code and the password", async () => {
    const { bridge, attempt } = await advanceToPasswordStep();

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
    const { deployment, bridge, device, attempt } =
      await advanceToPasswordStep();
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
    const { deployment, device, attempt } = await advanceToPasswordStep();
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
    const { deployment, attempt } = await advanceToPasswordStep();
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

  test("does not start the answer timeout", async () => {
    const { device, request, attempt } = await submitRejectedCookie();
    await device.syncNow();

    device.platform.clock.advanceTime(60_000);
    // These requests outlast the sync with which an answer timeout would end the login.
    await device.session.bridges.refreshStatus(request.botUserId, 0);
    await device.syncNow();

    expect(attempt.progress.getValue().step.kind).toBe("input");
  });
});
