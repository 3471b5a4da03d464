import type {
  LoginAttempt,
  LoginRequest,
  LoginStep,
  SetupFinding,
  SetupTopic
} from "@sheaf/core/bridge-management";
import type { Bridge } from "@sheaf/core/bridges";
import type { TestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

export async function findBridge(
  device: TestDevice,
  botUserId: string
): Promise<Bridge | undefined> {
  const bridges = await device.session.bridges.listBridges();
  return bridges.find(bridge => bridge.botUserId === botUserId);
}

/** Waits until the bridge has the `expected` properties. */
export function waitForBridge(
  device: TestDevice,
  botUserId: string,
  expected: object
): Promise<void> {
  return waitUntil(async () =>
    expect(await findBridge(device, botUserId)).toMatchObject(expected)
  );
}

export function startLogin(
  device: TestDevice,
  request: LoginRequest
): LoginAttempt {
  const attempt = device.session.bridges.createLoginAttempt(request);
  attempt.startLogin();
  return attempt;
}

/** Waits until the attempt is not submitting and its step has the `expected` properties. */
export function waitForLoginStep(
  attempt: LoginAttempt,
  expected: Pick<LoginStep, "kind"> & Record<string, unknown>
): Promise<void> {
  return waitUntil(() =>
    expect(attempt.progress.getValue()).toMatchObject({
      step: expected,
      isSubmitting: false
    })
  );
}

export async function answerLoginField(
  attempt: LoginAttempt,
  name: string,
  text: string
): Promise<void> {
  await waitForLoginStep(attempt, { kind: "input", field: { name } });
  await attempt.submitInput(text);
}

export function waitForSetupStatuses(
  device: TestDevice,
  botUserId: string,
  expectedStatuses: Partial<Record<SetupTopic, SetupFinding["status"]>>
): Promise<void> {
  return waitUntil(async () => {
    const findings = await device.session.bridges.getSetupFindings(botUserId);
    expect(
      Object.fromEntries(findings.map(({ topic, status }) => [topic, status]))
    ).toMatchObject(expectedStatuses);
  });
}
