import { act, fireEvent, screen } from "@testing-library/react-native";
import { startTestDeployment } from "../support";
import {
  acceptVerification,
  createBackedUpAccount,
  createEncryptedPortal
} from "../support/encryption";
import { fillField, openTab, pressButton, renderSignedInApp } from "./support";
import { findOwnMessage, openThread, sendMessage } from "./support/chat";

async function renderNewAccount() {
  const deployment = await startTestDeployment();
  await createEncryptedPortal(deployment);
  return renderSignedInApp(deployment.homeserver, deployment.account);
}

async function renderSecondDevice() {
  const deployment = await startTestDeployment();
  const backedUpAccount = await createBackedUpAccount(deployment);
  await renderSignedInApp(deployment.homeserver, deployment.account);
  return { ...deployment, ...backedUpAccount };
}

async function toggleCheckbox(name: string) {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
}

test("a new account is verified once its recovery key is saved", async () => {
  const { clipboard } = await renderNewAccount();
  await pressButton("Verify");
  await pressButton("Set up key backup");
  await pressButton("Create recovery key");
  await pressButton("Copy");
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();

  await toggleCheckbox("I've saved it");
  await pressButton("Done");

  expect(await screen.findByText("Device verified")).toBeOnTheScreen();
  expect(await clipboard.readText()).toMatch(/^Es\w\w( \w{4}){11}$/);
});

test("matching emoji verify the device", async () => {
  const { firstDevice } = await renderSecondDevice();
  await pressButton("Verify");
  await pressButton("Compare emoji");
  const otherSymbols = await acceptVerification(firstDevice);
  const shownEmoji = await screen.findAllByTestId("verification-emoji");
  expect(shownEmoji.map(element => element.props.children)).toEqual(
    otherSymbols
  );

  await firstDevice.session.security.verification.confirmMatch();
  await pressButton("They match");

  expect(await screen.findByText("Device verified")).toBeOnTheScreen();
});

test("a mistyped recovery key is explained and stays in the field", async () => {
  const { recoveryKey } = await renderSecondDevice();
  await pressButton("Verify");
  await pressButton("Enter recovery key");

  await fillField("Recovery key", recoveryKey.slice(1));
  await pressButton("Unlock");

  expect(
    await screen.findByText(/missing or mistyped characters/)
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Recovery key")).toHaveDisplayValue(
    recoveryKey.slice(1)
  );
});

describe("an identity reset", () => {
  async function openIdentityReset() {
    const { account } = await renderSecondDevice();
    await pressButton("Verify");
    await pressButton("Lost your key and devices?");
    return account;
  }

  test("is disabled without an acknowledgement", async () => {
    await openIdentityReset();

    expect(
      await screen.findByRole("button", { name: "Reset identity" })
    ).toBeDisabled();
  });

  test("shows a new recovery key after the password is entered", async () => {
    const account = await openIdentityReset();
    await toggleCheckbox("I understand this can't be undone");
    await pressButton("Reset identity");

    await fillField("Account password", account.password);
    await pressButton("Reset identity");

    expect(await screen.findByText("Save your recovery key")).toBeOnTheScreen();
  });
});

describe("Devices", () => {
  async function openOtherDevice() {
    const scenario = await renderSecondDevice();
    await openTab("Settings");
    await pressButton("Devices");
    await pressButton(/Last seen/);
    return scenario;
  }

  test("the list shows a device's new name", async () => {
    await openOtherDevice();

    await fillField("Device name", " Old phone ");
    await pressButton("Save name");
    await pressButton("Back");

    expect(await screen.findByText("Old phone")).toBeOnTheScreen();
  });

  test("only the right password signs another device out", async () => {
    const { account } = await openOtherDevice();
    await pressButton("Sign out device");
    await pressButton("Sign out");
    await fillField("Account password", "wrong");
    await pressButton("Sign out device");
    await screen.findByText("Wrong password");

    await fillField("Account password", account.password);
    await pressButton("Sign out device");

    expect(await screen.findByText("No other devices")).toBeOnTheScreen();
  });
});

test("a thread says that its encryption ends at the bridge", async () => {
  await renderNewAccount();
  await openThread("Mira");

  await pressButton(/^Encryption/);

  expect(
    await screen.findByText("Encrypted up to your bridge")
  ).toBeOnTheScreen();
});

describe("Sign out warns about", () => {
  async function pressSignOut() {
    await pressButton("Back");
    await openTab("Settings");
    await pressButton("Sign out");
  }

  test("keys without a backup", async () => {
    await renderNewAccount();
    await openThread("Mira");
    await sendMessage("Hello");
    await findOwnMessage("Hello", "Sent");

    await pressSignOut();

    expect(
      await screen.findByText(/^1 message key isn't backed up/)
    ).toBeOnTheScreen();
  });

  test("unsent messages", async () => {
    const { connectivity } = await renderNewAccount();
    await openThread("Mira");
    act(() => connectivity.setValue(false));
    await sendMessage("Hello");
    await findOwnMessage("Hello", "Queued");

    await pressSignOut();

    expect(
      await screen.findByText("1 message hasn't been sent.")
    ).toBeOnTheScreen();
  });
});
