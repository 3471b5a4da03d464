import { updateBridgeRecord, type BridgeLogin } from "../bridges";
import { createObservable, removeDuplicates } from "../runtime";
import type { BotClient } from "./bot-client";
import type { BotMessage } from "./bot-messages";
import type { BridgeDependencies } from "./dependencies";
import { BridgeCommandError } from "./errors";
import { followLogin } from "./follow-login";
import { isSecretField, normalizeLoginInput } from "./login-fields";
import { selectDefaultFlowId, selectLoginCommand } from "./login-plan";
import {
  isBlockedByOngoingLogin,
  WAITING_STEP,
  type LoginStep
} from "./login-steps";
import { readManagementRoom } from "./management-room";
import type { StatusChecker } from "./status-monitor";
import type { SentText } from "./text-sender";
import type { LoginAttempt, LoginProgress, LoginRequest } from "./types";

const CANCEL_REPLY_PATTERN = /cancelled\.$|^No ongoing command/;

/** Resolves with the step at which the login rests. `signal` aborts when the user's next action replaces the task. */
type LoginTask = (signal: AbortSignal) => Promise<LoginStep>;

function listWorkingLoginIds(logins: readonly BridgeLogin[] | null): string[] {
  return (logins ?? [])
    .filter(login => login.state !== "error")
    .map(login => login.loginId);
}

export function createLoginAttempt(
  dependencies: BridgeDependencies & {
    bot: BotClient;
    checkStatus: StatusChecker;
  },
  request: LoginRequest
): LoginAttempt {
  const { bot, checkStatus, store, logger } = dependencies;
  const { botUserId, network } = request;
  const progress = createObservable<LoginProgress>({
    step: WAITING_STEP,
    isSubmitting: false,
    flows: [],
    flowId: null,
    messages: [],
    isEncrypted: false
  });
  const updateProgress = (changes: Partial<LoginProgress>) =>
    progress.setValue({ ...progress.getValue(), ...changes });

  let taskController = new AbortController();
  const abortTask = () => taskController.abort();
  /** Null if the bridge cannot list its logins. */
  let initialLogins: BridgeLogin[] | null = null;
  let isOpenAtBot = false;

  async function runTask(performTask: LoginTask) {
    abortTask();
    taskController = new AbortController();
    const { signal } = taskController;
    dependencies.signal.addEventListener("abort", abortTask);
    const step = await performTask(signal).catch(
      (error: unknown): LoginStep => {
        if (!signal.aborted) logger.warn("bridges.loginFailed", error);
        const cause =
          error instanceof BridgeCommandError ? error.reason : "requestFailed";
        return { kind: "unavailable", cause };
      }
    );
    if (!signal.aborted) updateProgress({ step, isSubmitting: false });
  }

  function appendMessages(replies: BotMessage[]) {
    const messages = [...progress.getValue().messages, ...replies];
    updateProgress({
      messages: removeDuplicates(messages, message => message.eventId)
    });
  }

  async function checkLoggedIn() {
    // A bridge without `list-logins` would take that command for the pending input.
    if (!initialLogins) return false;
    const initialLoginIds = listWorkingLoginIds(initialLogins);
    return listWorkingLoginIds(await checkStatus(botUserId)).some(
      loginId => !initialLoginIds.includes(loginId)
    );
  }

  async function followReplies(
    sentText: SentText,
    answeredStep: LoginStep,
    signal: AbortSignal
  ) {
    const finalStep = await followLogin(
      { ...dependencies, signal },
      sentText,
      answeredStep,
      {
        onNewReplies: appendMessages,
        onStep: step => updateProgress({ step, isSubmitting: false }),
        checkLoggedIn
      }
    );
    if (!signal.aborted) isOpenAtBot = isBlockedByOngoingLogin(finalStep);
    if (finalStep.kind === "connected") {
      await store.write(transaction =>
        updateBridgeRecord(transaction, botUserId, { failedCheckCount: 0 })
      );
      // The login has succeeded either way, and the status monitor asks again.
      await checkStatus(botUserId).catch(error =>
        logger.warn("bridges.checkFailed", error)
      );
    }
    return finalStep;
  }

  async function cancelAtBot() {
    if (!isOpenAtBot) return;
    isOpenAtBot = false;
    await bot.runCommand("cancel", body => CANCEL_REPLY_PATTERN.test(body));
  }

  async function sendLoginCommand(command: string, signal: AbortSignal) {
    if (!signal.aborted) await cancelAtBot();
    if (signal.aborted) return WAITING_STEP;
    const { flowId } = progress.getValue();
    isOpenAtBot = true;
    const sentText = await bot.sendText(
      flowId ? `${command} ${flowId}` : command
    );
    return followReplies(sentText, WAITING_STEP, signal);
  }

  async function runFlow(signal: AbortSignal): Promise<LoginStep> {
    const command = selectLoginCommand(initialLogins ?? [], request);
    if (!command) return { kind: "connected" };

    let step = await sendLoginCommand(command, signal);
    if (isBlockedByOngoingLogin(step))
      step = await sendLoginCommand(command, signal);
    if (step.kind !== "chooseFlow" || signal.aborted) return step;

    const isFirstChoice = progress.getValue().flowId === null;
    const flowId = isFirstChoice
      ? selectDefaultFlowId(network, step.flows)
      : null;
    updateProgress({ flows: step.flows, flowId });
    return flowId ? sendLoginCommand(command, signal) : step;
  }

  return {
    progress,

    startLogin() {
      updateProgress({ step: WAITING_STEP });
      void runTask(async signal => {
        initialLogins = await checkStatus(botUserId);
        const room = await store.read(reader =>
          readManagementRoom(reader, botUserId)
        );
        updateProgress({ isEncrypted: Boolean(room?.encrypted) });
        return runFlow(signal);
      });
    },

    selectFlow(flowId) {
      updateProgress({ step: WAITING_STEP, flowId });
      void runTask(runFlow);
    },

    async submitInput(text) {
      const { step, isSubmitting } = progress.getValue();
      if (isSubmitting) return;
      const type = step.kind === "input" ? step.field.type : "text";
      const answeredTaskSignal = taskController.signal;
      updateProgress({ isSubmitting: true });
      try {
        const sentText = await bot.sendText(normalizeLoginInput(type, text), {
          isSecret: isSecretField(type)
        });
        if (!answeredTaskSignal.aborted)
          void runTask(signal => followReplies(sentText, step, signal));
      } catch (error) {
        updateProgress({ isSubmitting: false });
        throw error;
      }
    },

    cancelLogin() {
      abortTask();
      dependencies.signal.removeEventListener("abort", abortTask);
      if (!dependencies.signal.aborted)
        cancelAtBot().catch(error =>
          logger.warn("bridges.cancelFailed", error)
        );
    }
  };
}
