import { LOGIN_INPUTS, OWN_PHONE_NUMBER } from "../bridges";
import { errorResponses } from "../homeserver";
import { SEND_ROUTE, waitUntil } from "../support";
import {
  answerLoginField,
  findBridge,
  startLogin,
  waitForLoginStep
} from "../support/bridge-actions";
import { getUserInputs, prepareLogin } from "../support/bridge-login";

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

test("pasted cookies lead to an emoji", async () => {
  const { device, request } = await prepareLogin("gmessages");
  const attempt = startLogin(device, request);

  await answerLoginField(attempt, "Cookies", LOGIN_INPUTS.cookies);

  await waitForLoginStep(attempt, { kind: "emoji", value: "🦊" });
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
