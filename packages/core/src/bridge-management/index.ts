export type { BotMessage } from "./bot-messages";
export { createBridgeService } from "./bridge-service";
export * from "./errors";
export { isSecretField, SKIP_INPUT, type LoginField } from "./login-fields";
export {
  isDisplayStep,
  isOngoingStep,
  type DisplayStep,
  type InputStep,
  type LoginFlow,
  type LoginStep
} from "./login-steps";
export type { SetupFinding, SetupTopic } from "./setup-check";
export * from "./types";
