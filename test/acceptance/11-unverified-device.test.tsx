import { screen } from "@testing-library/react-native";
import {
  fillField,
  pressButton,
  signInThroughScreens
} from "../screens/support";
import { openThread } from "../screens/support/chat";
import { startTestDeployment } from "../support";
import { BACKED_UP_TEXT, createBackedUpAccount } from "../support/encryption";

/** Signs in on a new device and skips verification. The only other device is gone. Returns the recovery key. */
async function signInUnverified(): Promise<string> {
  const deployment = await startTestDeployment();
  const { firstDevice, recoveryKey } = await createBackedUpAccount(deployment);
  await firstDevice.manager.signOut();
  await signInThroughScreens(deployment.homeserver, deployment.account);
  return recoveryKey;
}

async function verifyWithKey(recoveryKey: string) {
  await pressButton("Verify");
  await pressButton("Enter recovery key");
  await fillField("Recovery key", recoveryKey);
  await pressButton("Unlock");
  await pressButton("Continue");
}

test("old messages show Waiting for keys until the recovery key is entered", async () => {
  const recoveryKey = await signInUnverified();
  await openThread("Mira");
  expect(
    await screen.findByLabelText(/^Mira, Waiting for keys,/)
  ).toBeOnTheScreen();

  await verifyWithKey(recoveryKey);

  expect(
    await screen.findByLabelText(new RegExp(`^Mira, ${BACKED_UP_TEXT},`))
  ).toBeOnTheScreen();
});

test("the inbox shows the Unverified banner until the recovery key is entered", async () => {
  const recoveryKey = await signInUnverified();
  expect(await screen.findByText("Unverified")).toBeOnTheScreen();

  await verifyWithKey(recoveryKey.replaceAll(" ", " \n"));

  await screen.findByRole("heading", { name: "Inbox" });
  expect(screen.queryByText("Unverified")).not.toBeOnTheScreen();
});
