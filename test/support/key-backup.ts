import { createBackedUpAccount, signInWithKeys } from "./encryption";
import { startTestDeployment } from "./test-deployment";

export async function startBackedUpScenario() {
  const deployment = await startTestDeployment();
  return {
    deployment,
    ...deployment,
    ...(await createBackedUpAccount(deployment))
  };
}

/** Adds `device`, which is signed in and not yet verified. */
export async function startNewDeviceScenario() {
  const scenario = await startBackedUpScenario();
  const device = await signInWithKeys(scenario.deployment);
  return { ...scenario, device, security: device.session.security };
}
