import { registerCleanup, startTestDeployment } from "../../test/support";
import {
  signInWithKeys,
  waitForDeviceVerified,
  waitForEmoji
} from "../../test/support/encryption";
import { answerVerifications, startSecondDevice } from "./second-device";

test("the second device reports its emoji and verifies a new device", async () => {
  const deployment = await startTestDeployment();
  const secondDevice = await startSecondDevice(deployment);
  registerCleanup(secondDevice.close);
  const reportedSymbols: string[] = [];
  answerVerifications(secondDevice.session, emoji =>
    reportedSymbols.push(...emoji.map(({ symbol }) => symbol))
  );
  const device = await signInWithKeys(deployment);
  const { verification } = device.session.security;

  await verification.startVerification();
  const symbols = await waitForEmoji(device);
  await verification.confirmMatch();

  await waitForDeviceVerified(device);
  expect(reportedSymbols).toEqual(symbols);
});
