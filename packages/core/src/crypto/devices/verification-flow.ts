import type {
  OutgoingRequest,
  Sas,
  VerificationRequest
} from "@matrix-org/matrix-sdk-crypto-wasm";
import type { MachineContext } from "../engine/crypto-engine";

export interface VerificationEmoji {
  symbol: string;
  /** The English name that the specification assigns. */
  name: string;
}

export type VerificationFailure =
  "mismatch" | "timeout" | "cancelled" | "requestFailed";

export type VerificationState =
  | { phase: "idle" }
  /** Another of the user's devices asks to verify. */
  | { phase: "incoming"; deviceName: string }
  /** This device has asked, and no other has accepted yet. */
  | { phase: "requested" }
  | { phase: "connecting" }
  /** `isConfirmed` while only the other device's answer is missing. */
  | { phase: "comparing"; emoji: VerificationEmoji[]; isConfirmed: boolean }
  | { phase: "done" }
  | { phase: "failed"; reason: VerificationFailure };

export interface VerificationFlow {
  request: VerificationRequest;
  /** Kept here because `request` drops it when the flow ends. */
  sas?: Sas;
  /** Kept here because `sas` drops them on confirmation, when the other device may still need comparing. */
  emoji?: VerificationEmoji[];
}

const FAILURES_BY_CANCEL_CODE = new Map<string, VerificationFailure>([
  ["m.mismatched_sas", "mismatch"],
  ["m.key_mismatch", "mismatch"],
  ["m.mismatched_commitment", "mismatch"],
  ["m.timeout", "timeout"]
]);

/** Asks `deviceId`, or without it all devices that the user's identity has signed. */
export async function requestVerification(
  { sdk, machine }: MachineContext,
  deviceId?: string
): Promise<[VerificationRequest, OutgoingRequest]> {
  const target = deviceId
    ? await machine.getDevice(machine.userId, new sdk.DeviceId(deviceId))
    : await machine.getIdentity(machine.userId);
  if (!target || target instanceof sdk.OtherUserIdentity) {
    throw new Error(
      `No keys are published for ${deviceId ?? "the user's identity"}`
    );
  }
  return target.requestVerification([sdk.VerificationMethod.SasV1]);
}

export function findIncomingFlow({
  sdk,
  machine
}: MachineContext): VerificationFlow | null {
  const request = machine
    .getVerificationRequests(machine.userId)
    .find(
      candidate => candidate.phase() === sdk.VerificationRequestPhase.Requested
    );
  return request ? { request } : null;
}

/** Takes the step that needs no answer from the user: the requesting device starts the comparison, and the other accepts. */
export async function advanceFlow(
  { sdk }: MachineContext,
  flow: VerificationFlow
): Promise<OutgoingRequest | undefined> {
  const { request } = flow;
  const verification = request.getVerification();
  if (verification instanceof sdk.Sas) {
    flow.sas = verification;
    return verification.accept();
  }
  if (!request.isReady() || !request.weStarted()) return undefined;
  const [sas, startRequest] = (await request.startSas()) ?? [];
  flow.sas = sas;
  return startRequest;
}

async function getOtherDeviceName(
  { machine }: MachineContext,
  { otherDeviceId }: VerificationRequest
) {
  const device =
    otherDeviceId && (await machine.getDevice(machine.userId, otherDeviceId));
  return device?.displayName ?? String(otherDeviceId);
}

export async function getFlowState(
  context: MachineContext,
  flow: VerificationFlow
): Promise<VerificationState> {
  const { request, sas } = flow;
  const cancelCode = (sas?.cancelInfo() ?? request.cancelInfo)?.cancelCode();
  if (cancelCode)
    return {
      phase: "failed",
      reason: FAILURES_BY_CANCEL_CODE.get(cancelCode) ?? "cancelled"
    };
  if (request.isPassive()) return { phase: "failed", reason: "cancelled" };
  // Not `request.isDone()`, which the other device can cause without a comparison.
  if (sas?.isDone()) return { phase: "done" };

  flow.emoji ??= sas
    ?.emoji()
    ?.map(({ symbol, description }) => ({ symbol, name: description }));
  if (sas && flow.emoji)
    return {
      phase: "comparing",
      emoji: flow.emoji,
      isConfirmed: sas.haveWeConfirmed()
    };

  switch (request.phase()) {
    case context.sdk.VerificationRequestPhase.Created:
      return { phase: "requested" };
    case context.sdk.VerificationRequestPhase.Requested:
      return {
        phase: "incoming",
        deviceName: await getOtherDeviceName(context, request)
      };
    default:
      return { phase: "connecting" };
  }
}
