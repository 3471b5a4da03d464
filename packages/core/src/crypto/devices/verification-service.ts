import type { OutgoingRequest } from "@matrix-org/matrix-sdk-crypto-wasm";
import {
  createObservable,
  createTaskQueue,
  type Observable
} from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import type { MachineContext } from "../engine/crypto-engine";
import type { TrustUpdater } from "./own-trust";
import {
  advanceFlow,
  findIncomingFlow,
  getFlowState,
  requestVerification,
  type VerificationFlow,
  type VerificationState
} from "./verification-flow";

/** Emoji comparison with one of the user's other devices. No method rejects: a failure becomes the `failed` state. */
export interface VerificationService {
  state: Observable<VerificationState>;
  /** Asks `deviceId`, or without it all of the user's verified devices. */
  startVerification(deviceId?: string): Promise<void>;
  /** Asks the device of the last verification again. */
  retryVerification(): Promise<void>;
  acceptRequest(): Promise<void>;
  confirmMatch(): Promise<void>;
  reportMismatch(): Promise<void>;
  /** Declines or cancels an unfinished verification, and returns to `idle`. */
  closeVerification(): Promise<void>;
}

type FlowStep = (
  flow: VerificationFlow,
  context: MachineContext
) => Promise<OutgoingRequest[] | OutgoingRequest | undefined>;

const IDLE: VerificationState = { phase: "idle" };

export function createVerificationService(
  { engine, keyExchange, userId, logger }: CryptoDependencies,
  updateTrust: TrustUpdater
): VerificationService & { processEvents(): Promise<void> } {
  const state = createObservable<VerificationState>(IDLE);
  const enqueueTask = createTaskQueue();
  let activeFlow: VerificationFlow | null = null;
  let otherDeviceId: string | undefined;

  async function runStep(step: FlowStep) {
    const flow = activeFlow;
    if (!flow) return;
    const requests = await engine.runOperation(context => step(flow, context));
    await keyExchange.sendRequests([requests ?? []].flat());
  }

  async function cancelFlow() {
    try {
      await runStep(async ({ request }) => request.cancel());
    } catch (error) {
      // The other device times out instead.
      logger.warn("verification.cancelFailed", error);
    }
    activeFlow = null;
  }

  async function publishState() {
    activeFlow ??= await engine.runOperation(findIncomingFlow);
    const flow = activeFlow;
    if (!flow) return;
    otherDeviceId = flow.request.otherDeviceId?.toString() ?? otherDeviceId;
    // The SDK queues some of its replies, and advances only once they are sent.
    await keyExchange.flushRequests();
    const nextState = await engine.runOperation(context =>
      getFlowState(context, flow)
    );
    if (nextState.phase === "done") {
      await keyExchange.queryOwnKeys();
      await updateTrust();
    }
    if (nextState.phase === "done" || nextState.phase === "failed")
      activeFlow = null;

    const isRequestWithdrawn =
      nextState.phase === "failed" && state.getValue().phase === "incoming";
    state.setValue(isRequestWithdrawn ? IDLE : nextState);
  }

  function enqueueAction(action: () => Promise<void>) {
    return enqueueTask(async () => {
      try {
        await action();
        await publishState();
      } catch (error) {
        logger.warn("verification.failed", error);
        await cancelFlow();
        if (state.getValue() !== IDLE)
          state.setValue({ phase: "failed", reason: "requestFailed" });
      }
    });
  }

  const enqueueStep = (step: FlowStep) => enqueueAction(() => runStep(step));

  /** Publishes this device's keys, and creates the Olm sessions that carry the secrets afterwards. */
  async function prepareDevices() {
    await keyExchange.flushRequests();
    await keyExchange.queryOwnKeys();
    await keyExchange.establishSessions([userId]);
  }

  function startVerification(deviceId?: string) {
    return enqueueAction(async () => {
      otherDeviceId = deviceId;
      state.setValue({ phase: "requested" });
      await cancelFlow();
      await prepareDevices();
      const [request, outgoingRequest] = await engine.runOperation(context =>
        requestVerification(context, deviceId)
      );
      activeFlow = { request };
      await keyExchange.sendRequests([outgoingRequest]);
    });
  }

  return {
    state,
    startVerification,
    retryVerification: () => startVerification(otherDeviceId),
    processEvents: () =>
      enqueueStep((flow, context) => advanceFlow(context, flow)),
    confirmMatch: () => enqueueStep(async ({ sas }) => sas?.confirm()),
    reportMismatch: () =>
      enqueueStep(async ({ sas }) => sas?.cancelWithCode("m.mismatched_sas")),

    acceptRequest: () =>
      enqueueAction(async () => {
        if (state.getValue().phase !== "incoming") return;
        state.setValue({ phase: "connecting" });
        await prepareDevices();
        await runStep(async ({ request }, { sdk }) =>
          request.acceptWithMethods([sdk.VerificationMethod.SasV1])
        );
      }),

    closeVerification: () =>
      enqueueTask(async () => {
        state.setValue(IDLE);
        await cancelFlow();
      })
  };
}
