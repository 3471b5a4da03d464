import type { JsonObject } from "../matrix";
import { parseBotMessage } from "./bot-messages";
import { deriveLoginStep, WAITING_STEP, type LoginStep } from "./login-steps";

const UNKNOWN_COMMAND = "Unknown command, use the `help` command for help.";
const QR_CONTENT = { msgtype: "m.image", body: "2@Qm9v", filename: "qr.png" };

function deriveStep(
  answeredStep: LoginStep,
  ...replies: (string | JsonObject)[]
) {
  return deriveLoginStep(
    answeredStep,
    replies.flatMap(
      reply =>
        parseBotMessage(typeof reply === "string" ? { body: reply } : reply) ??
        []
    )
  );
}

const qrStep = deriveStep(WAITING_STEP, "Scan the QR code", QR_CONTENT);
const phoneStep = deriveStep(WAITING_STEP, "Please enter your Phone number");

test("a QR code takes the message before it as its instruction", () => {
  expect(qrStep).toEqual({
    kind: "qrCode",
    value: "2@Qm9v",
    instruction: "Scan the QR code"
  });
});

test.each(["Scan the QR code", UNKNOWN_COMMAND])(
  "%j leaves a QR code on display",
  body => {
    expect(deriveStep(qrStep, body)).toBe(qrStep);
  }
);

test("a state notice is no reply", () => {
  expect(
    deriveStep(qrStep, { body: "State update", "fi.mau.bridge_state": {} })
  ).toBe(qrStep);
});

test.each([
  "Login failed: Entering code or scanning QR timed out. Please try again.",
  "Login failed: The QR code wasn't scanned in time, please start a new login",
  "Login failed: The login process timed out, please start over",
  "Login timed out"
])("%j is a timeout", body => {
  expect(deriveStep(qrStep, body)).toEqual({ kind: "expired" });
});

test("any other failure keeps the bot's words", () => {
  expect(deriveStep(qrStep, "Login failed: Pairing rejected")).toEqual({
    kind: "failed",
    reason: "Login failed: Pairing rejected"
  });
});

test("the late end of a cancelled login does not end the next", () => {
  expect(
    deriveStep(
      WAITING_STEP,
      "Login failed: context canceled",
      "Scan the QR code",
      QR_CONTENT
    )
  ).toEqual(qrStep);
});

test("a cancellation from another device ends the login", () => {
  expect(deriveStep(qrStep, "Login cancelled.")).toMatchObject({
    kind: "failed"
  });
});

test("an invalid value keeps its field", () => {
  const error = "Invalid value: phone number must start with +";

  expect(deriveStep(phoneStep, error)).toEqual({ ...phoneStep, error });
});

test("an input that the bot no longer expects has expired", () => {
  expect(deriveStep(phoneStep, UNKNOWN_COMMAND)).toEqual({ kind: "expired" });
});

test("an image without a payload is shown with the question that follows it", () => {
  const captcha = {
    msgtype: "m.image",
    body: "captcha.png",
    url: "mxc://example.org/a"
  };

  expect(
    deriveStep(WAITING_STEP, captcha, "Please enter your Captcha")
  ).toMatchObject({
    kind: "input",
    image: { mxcUrl: "mxc://example.org/a" }
  });
});
