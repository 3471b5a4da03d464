import { FIRST_RUN_KEY } from "@sheaf/mobile/src/features/bridges/useFirstRunRedirect";
import { PROMPTED_DEVICE_KEY } from "@sheaf/mobile/src/features/security/useVerificationPrompt";
import { fireEvent, screen } from "@testing-library/react-native";
import type { Account, TestHomeserver } from "../../homeserver/types";
import { createTestAppPlatform, type TestAppPlatform } from "./app-platform";
import { renderApp, startTestServices } from "./render-app";

/** Waits until the button exists and is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function fillField(
  label: string | RegExp,
  text: string
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function submitServerAddress(address: string): Promise<void> {
  await fillField("Server address", address);
  await pressButton("Continue");
}

export async function submitCredentials({
  username,
  password
}: Account): Promise<void> {
  await fillField("Username", username);
  await fillField("Password", password);
  await pressButton("Sign in");
}

/** Starts the app, signs in through its screens, skips verification and stays on the inbox. */
export async function signInThroughScreens(
  server: TestHomeserver,
  account: Account
): Promise<TestAppPlatform> {
  const platform = createTestAppPlatform();
  platform.settingsStore.setString(FIRST_RUN_KEY, "true");
  renderApp(platform);
  await submitServerAddress(server.baseUrl);
  await submitCredentials(account);
  await pressButton("Skip for now");
  await screen.findByRole("tab", { name: "Inbox" });
  return platform;
}

/** Reaches the same state as `signInThroughScreens` without rendering the sign-in screens. */
export async function renderSignedInApp(
  server: TestHomeserver,
  account: Account,
  platform = createTestAppPlatform()
): Promise<TestAppPlatform> {
  const services = startTestServices(platform);
  const { sessionManager } = services;
  await sessionManager.signInWithPassword(
    await sessionManager.discoverHomeserver(server.baseUrl),
    account.username,
    account.password
  );
  const state = sessionManager.state.getValue();
  if (state.status !== "signedIn")
    throw new Error(`The session status is ${state.status}, not signedIn`);

  platform.settingsStore.setString(FIRST_RUN_KEY, "true");
  platform.settingsStore.setString(
    PROMPTED_DEVICE_KEY,
    state.session.account.deviceId
  );
  renderApp(platform, services);
  await screen.findByRole("tab", { name: "Inbox" });
  return platform;
}
