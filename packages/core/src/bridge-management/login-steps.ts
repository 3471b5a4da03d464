import type { MediaSource } from "../media";
import type { BotMessage } from "./bot-messages";
import { isUnknownCommandReply } from "./bot-replies";
import type { BridgeCommandFailure } from "./errors";
import { parseLoginField, type LoginField } from "./login-fields";

export interface LoginFlow {
  id: string;
  /** In the bot's words. */
  description: string;
}

/** The user enters or scans `value` in the network's own app. */
export interface DisplayStep {
  kind: "qrCode" | "pairingCode" | "emoji";
  value: string;
  instruction: string | null;
}

export interface InputStep {
  kind: "input";
  field: LoginField;
  instruction: string | null;
  image: MediaSource | null;
  /** Why the bot refused the previous value of this field. */
  error: string | null;
}

/** What the bot said, where that is not recognized. The user can answer it. */
export interface MessageStep {
  kind: "message";
  instruction: string | null;
  image: MediaSource | null;
}

export type LoginStep =
  | DisplayStep
  | InputStep
  | MessageStep
  | { kind: "waiting" }
  | { kind: "chooseFlow"; flows: LoginFlow[] }
  | { kind: "connected" }
  | { kind: "expired" }
  /** `reason` is in the bot's words. */
  | { kind: "failed"; reason: string }
  | { kind: "unavailable"; cause: BridgeCommandFailure | "requestFailed" };

type Reply = Pick<BotMessage, "kind" | "body" | "image">;

export const WAITING_STEP: LoginStep = { kind: "waiting" };

const FLOW_LIST_PATTERN = /^(Please specify a|Invalid) login flow/;
const FLOW_LINE_PATTERN = /^[*-] `(.+?)` -(.*)$/gm;
const PAIRING_CODE_PATTERN = /^`([^`\n]+)`$/;
const EMOJI_PATTERN = /^\p{Extended_Pictographic}[^\w\s]*$/u;
const SUCCESS_PATTERN =
  /^(Successfully (logged in|re-authenticated|connected)|Logged in as|Paired the phone)/;
const INVALID_INPUT_PATTERN =
  /^(Invalid value|Missing some keys|Failed to parse|Some keys can't be extracted)/;
const TIMEOUT_PATTERN =
  /^Login (timed out|failed: .*(timed out|scanned in time|expired))/s;
const CANCELLATION_PATTERN = /^Login (cancelled|failed: .*cancell?ed)/;
const ONGOING_LOGIN_PREFIX = "You already have an ongoing";
const FAILURE_PREFIXES = [
  "Login cancelled",
  "Login failed:",
  "Failed to submit input:",
  "Failed to start login:",
  "Failed to prepare login process:",
  "Failed to send QR code:",
  "This login flow requires a client",
  "No login flows available",
  "You have reached the maximum number of logins",
  "You do not have permissions",
  "\u26a0\ufe0f Your message was not bridged:",
  ONGOING_LOGIN_PREFIX
];
/** Every input carries the prefix anyway, and a missing room key can still arrive. */
const IGNORED_REPLY_PATTERN =
  /This is not your management room|The bridge will retry for/;

export function isDisplayStep(step: LoginStep): step is DisplayStep {
  return "value" in step;
}

/** Whether the bot has, or is about to have, a login in progress. */
export function isOngoingStep(step: LoginStep): boolean {
  return step.kind === "waiting" || "instruction" in step;
}

/** Whether the bot refused to start because an earlier login, from any device, is still open. */
export function isBlockedByOngoingLogin(step: LoginStep): boolean {
  return step.kind === "failed" && step.reason.startsWith(ONGOING_LOGIN_PREFIX);
}

function parseFinalStep(body: string): LoginStep | null {
  if (SUCCESS_PATTERN.test(body)) return { kind: "connected" };
  if (TIMEOUT_PATTERN.test(body)) return { kind: "expired" };
  if (FAILURE_PREFIXES.some(prefix => body.startsWith(prefix)))
    return { kind: "failed", reason: body };
  if (!FLOW_LIST_PATTERN.test(body)) return null;
  const flows = [...body.matchAll(FLOW_LINE_PATTERN)].map(
    ([, id = "", description = ""]) => ({ id, description: description.trim() })
  );
  return flows.length > 0 ? { kind: "chooseFlow", flows } : null;
}

function parseDisplayedValue({
  kind,
  body
}: Reply): Omit<DisplayStep, "instruction"> | null {
  if (kind === "qrCode") return { kind, value: body };
  if (EMOJI_PATTERN.test(body)) return { kind: "emoji", value: body };
  const code = PAIRING_CODE_PATTERN.exec(body)?.[1];
  return code ? { kind: "pairingCode", value: code } : null;
}

/** A step's instruction arrives first, as a message of its own, and waits in a `message` step. */
function applyContent(
  step: LoginStep,
  reply: Reply,
  answeredStep: LoginStep
): LoginStep {
  const { instruction, image } =
    step.kind === "message" ? step : { instruction: null, image: null };

  const displayedValue = parseDisplayedValue(reply);
  if (displayedValue)
    return {
      ...displayedValue,
      instruction: isDisplayStep(step) ? step.instruction : instruction
    };
  if (reply.kind === "image")
    return { kind: "message", instruction, image: reply.image };

  const field = parseLoginField(reply.body);
  if (!field) {
    const text = instruction ? `${instruction}\n\n${reply.body}` : reply.body;
    return { kind: "message", instruction: text, image };
  }
  return answeredStep.kind === "input" && answeredStep.field.name === field.name
    ? { ...answeredStep, field, image, error: instruction }
    : { kind: "input", field, instruction, image, error: null };
}

function isIgnoredReply(step: LoginStep, body: string): boolean {
  if (IGNORED_REPLY_PATTERN.test(body)) return true;
  // A refresh repeats the instruction, and text that is typed meanwhile ends nothing.
  if (isDisplayStep(step))
    return body === step.instruction || isUnknownCommandReply(body);
  // The end of a cancelled login can arrive after the start of the next.
  return step.kind !== "input" && CANCELLATION_PATTERN.test(body);
}

function applyReply(
  step: LoginStep,
  reply: Reply,
  answeredStep: LoginStep
): LoginStep {
  const { body } = reply;
  if (!isOngoingStep(step) || isIgnoredReply(step, body)) return step;
  if (answeredStep.kind === "input" && INVALID_INPUT_PATTERN.test(body))
    return { ...answeredStep, error: body };
  // The bot expects no input, as after its restart.
  if (answeredStep.kind === "input" && isUnknownCommandReply(body))
    return { kind: "expired" };
  return parseFinalStep(body) ?? applyContent(step, reply, answeredStep);
}

/** The step that results from `replies`, the bot's answers to the text that was sent at `answeredStep`. */
export function deriveLoginStep(
  answeredStep: LoginStep,
  replies: readonly Reply[]
): LoginStep {
  return replies.reduce(
    (step, reply) => applyReply(step, reply, answeredStep),
    isDisplayStep(answeredStep) ? answeredStep : WAITING_STEP
  );
}
