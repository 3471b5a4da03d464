import {
  createEmitter,
  createObservable,
  createTaskQueue,
  type Clock,
  type MutableObservable,
  type Observable
} from "../runtime";
import { sendTestPush } from "./gateway";
import {
  registerChannel,
  tryDeletePusher,
  type RegistrationDependencies
} from "./registration";
import type { PushMode, PushService, PushStatus, PushStep } from "./types";

const TEST_PUSH_TIMEOUT_MS = 15_000;
const TEST_ID_BYTES = 16;

/** In the order in which the self-test checks them. */
const MODE_STEPS: Record<PushMode, PushStep[]> = {
  sync: ["permission", "background", "homeserver"],
  unifiedpush: [
    "permission",
    "distributor",
    "homeserver",
    "gateway",
    "pusher",
    "delivery"
  ]
};

interface PushDependencies extends RegistrationDependencies {
  isForeground: Observable<boolean>;
  keepsConnection: MutableObservable<boolean>;
  syncNow: () => Promise<void>;
  createRandomHex: (byteCount: number) => string;
  clock: Clock;
}

export function createPushService(dependencies: PushDependencies): PushService {
  const {
    preferences,
    isOnline,
    isForeground,
    keepsConnection,
    clock,
    logger,
    signal
  } = dependencies;
  const status = createObservable<PushStatus>({ phase: "registering" });
  const payloads = createEmitter<string>();
  const enqueueTask = createTaskQueue();

  const isInShortTask = () =>
    preferences.getValue().pushMode === "unifiedpush" &&
    !isForeground.getValue() &&
    !keepsConnection.getValue();

  async function applyRegistration() {
    // Only a sync updates `isOnline`.
    if (isInShortTask()) await dependencies.syncNow();
    if (signal.aborted) return;
    try {
      const result = await registerChannel(dependencies);
      keepsConnection.setValue(result.keepsConnection);
      const step = result.failedStep;
      status.setValue(step ? { phase: "failed", step } : { phase: "active" });
    } catch (error) {
      logger.error("push.registrationFailed", error);
      status.setValue({ phase: "failed", step: "background" });
    }
  }
  const updateRegistration = () => enqueueTask(applyRegistration);

  async function receivesTestPush(): Promise<boolean> {
    const { distributorEndpoint } = preferences.getValue();
    if (!distributorEndpoint) return false;
    const testId = dependencies.createRandomHex(TEST_ID_BYTES);
    const waitController = new AbortController();
    const unsubscribe = payloads.subscribe(payload => {
      if (payload.includes(testId)) waitController.abort();
    });
    try {
      await sendTestPush(distributorEndpoint, `$${testId}`, signal);
      await clock.waitFor(TEST_PUSH_TIMEOUT_MS, waitController.signal);
    } catch (error) {
      logger.warn("push.testFailed", error);
    }
    unsubscribe();
    return waitController.signal.aborted;
  }

  function hasFailedAt(step: PushStep): boolean {
    const currentStatus = status.getValue();
    return currentStatus.phase === "failed" && currentStatus.step === step;
  }

  async function passesStep(step: PushStep): Promise<boolean> {
    if (hasFailedAt(step)) return false;
    if (step === "homeserver") return isOnline.getValue();
    return step !== "delivery" || (await receivesTestPush());
  }

  /** A short task can end during the check, whose timeout would then start the sync connection. */
  function checkRegistration() {
    if (!isInShortTask()) void updateRegistration();
  }

  /** An unchanged endpoint also counts if it shows that the distributor works again. */
  function changesRegistration(endpoint: string | null): boolean {
    return (
      endpoint !== preferences.getValue().distributorEndpoint ||
      hasFailedAt("distributor")
    );
  }

  // The user can change the permission or the distributor while in another app.
  for (const trigger of [isOnline, isForeground]) {
    const unsubscribe = trigger.subscribe(isSet => {
      if (isSet) checkRegistration();
    });
    signal.addEventListener("abort", unsubscribe);
  }
  checkRegistration();

  return {
    status,
    keepsConnection,
    updateRegistration,

    async handleMessage(message) {
      if (message.kind === "wake") payloads.emit(message.payload);
      else if (changesRegistration(message.endpoint))
        await updateRegistration();
    },

    async runSelfTest() {
      await dependencies.syncNow();
      await updateRegistration();
      const passedSteps: PushStep[] = [];
      for (const step of MODE_STEPS[preferences.getValue().pushMode]) {
        if (!(await passesStep(step))) return { passedSteps, failedStep: step };
        passedSteps.push(step);
      }
      return { passedSteps, failedStep: null };
    },

    async removePusher() {
      await tryDeletePusher(dependencies);
    }
  };
}
