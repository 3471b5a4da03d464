import { waitForStoredValue, type Reader } from "../storage";
import { readBotMessages, type BotMessage } from "./bot-messages";
import { parseLoginList } from "./bot-replies";
import type { BridgeDependencies } from "./dependencies";
import { deriveLoginStep, isOngoingStep, type LoginStep } from "./login-steps";
import type { SentText } from "./text-sender";
import { waitForBot } from "./wait-for-bot";

/** How long an unrecognized message can still turn out to be the instruction of a step. */
const INSTRUCTION_TIMEOUT_MS = 2000;
/** Longer than any bridge's own timeout. It ends a login whose bridge has restarted. */
const STEP_TIMEOUT_MS = 16 * 60 * 1000;

export interface LoginObserver {
  onNewReplies(replies: BotMessage[]): void;
  onStep(step: LoginStep): void;
  /** Asked after an unrecognized message, because each bridge words its success differently. */
  checkLoggedIn(): Promise<boolean>;
}

/** Reports each step that the bot's replies to `sentText` lead to, and resolves with the one that ends the login. */
export async function followLogin(
  dependencies: BridgeDependencies,
  sentText: SentText,
  answeredStep: LoginStep,
  observer: LoginObserver
): Promise<LoginStep> {
  // Only grows: the redaction of a QR code or of a quoted secret must not undo a step.
  const replies: BotMessage[] = [];

  async function readNewReplies(reader: Reader) {
    const messages = (await readBotMessages(reader, sentText, sentText.eventId))
      .filter(
        ({ eventId }) => !replies.some(reply => reply.eventId === eventId)
      )
      // Any of the user's devices can ask for the status meanwhile.
      .filter(message => parseLoginList(message.body) === null);
    return messages.length > 0 ? messages : undefined;
  }

  const waitForReplies = (timeoutMs: number) =>
    waitForStoredValue(dependencies, readNewReplies, timeoutMs);

  let step = deriveLoginStep(answeredStep, replies);
  while (isOngoingStep(step)) {
    let newReplies: BotMessage[] | undefined;
    if (step.kind === "waiting")
      newReplies = await waitForBot(dependencies, sentText, readNewReplies);
    if (step.kind === "message")
      newReplies = await waitForReplies(INSTRUCTION_TIMEOUT_MS);
    if (!newReplies && !dependencies.signal.aborted) {
      observer.onStep(step);
      if (step.kind === "message" && (await observer.checkLoggedIn()))
        return { kind: "connected" };
      newReplies = await waitForReplies(STEP_TIMEOUT_MS);
    }
    if (!newReplies) return { kind: "expired" };

    replies.push(...newReplies);
    observer.onNewReplies(newReplies);
    step = deriveLoginStep(answeredStep, replies);
  }
  return step;
}
