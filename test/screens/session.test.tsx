import { PROMPTED_DEVICE_KEY } from "@sheaf/mobile/src/features/security/useVerificationPrompt";
import { screen, waitFor } from "@testing-library/react-native";
import {
  ACCOUNT,
  closeApp,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  signInThroughScreens,
  startEmptyHomeserver,
  USER_ID
} from "./support";

describe("after a restart", () => {
  test("the inbox opens without the server", async () => {
    const server = await startEmptyHomeserver();
    const platform = await signInThroughScreens(server, ACCOUNT);
    await closeApp(platform);
    server.faults.setReachable(false);

    renderApp(platform);

    expect(await screen.findByRole("tab", { name: "Inbox" })).toBeSelected();
  });

  test("Retry opens the session after a keystore error", async () => {
    const platform = await renderSignedInApp(
      await startEmptyHomeserver(),
      ACCOUNT
    );
    await closeApp(platform);
    jest
      .spyOn(platform.secretStore, "getSecret")
      .mockRejectedValueOnce(new Error("The keystore is locked"));
    renderApp(platform);
    await screen.findByText("Storage not available");

    await pressButton("Retry");

    expect(await screen.findByRole("tab", { name: "Inbox" })).toBeSelected();
  });
});

test("the log can be shared after a rendering error", async () => {
  const platform = await renderSignedInApp(
    await startEmptyHomeserver(),
    ACCOUNT
  );
  await closeApp(platform);
  // React reports every caught error on the console.
  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(platform.settingsStore, "getString").mockImplementation(key => {
    if (key === PROMPTED_DEVICE_KEY) throw new Error(`Cannot read "${key}"`);
    return platform.settings.get(key);
  });
  renderApp(platform);
  await screen.findByText("Something went wrong");
  consoleSpy.mockRestore();

  await pressButton("Share log");

  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());
});

describe("after a 401", () => {
  async function expireSession(softLogout: boolean) {
    const server = await startEmptyHomeserver();
    await renderSignedInApp(server, ACCOUNT);
    server.expireTokens({ userId: USER_ID, softLogout });
    await screen.findByText("Your session ended. Sign in again.");
  }

  test("Sign-in opens with the user filled in", async () => {
    await expireSession(false);

    expect(screen.getByLabelText("Username")).toHaveDisplayValue(USER_ID);
  });

  test("the password reopens the inbox after a soft logout", async () => {
    await expireSession(true);

    await fillField("Password", ACCOUNT.password);
    await pressButton("Sign in");

    expect(await screen.findByRole("tab", { name: "Inbox" })).toBeSelected();
  });

  test("the password opens Verify device after a hard logout", async () => {
    await expireSession(false);

    await fillField("Password", ACCOUNT.password);
    await pressButton("Sign in");

    expect(
      await screen.findByRole("heading", { name: "Verify this device" })
    ).toBeOnTheScreen();
  });

  test("Sign-in offers SSO if the server has moved to it", async () => {
    const server = await startEmptyHomeserver();
    await renderSignedInApp(server, ACCOUNT);
    server.settings.loginMethods = ["sso"];

    server.expireTokens({ userId: USER_ID, softLogout: false });

    expect(
      await screen.findByRole("button", { name: "Continue with SSO" })
    ).toBeOnTheScreen();
  });

  test("signing out instead opens Server setup", async () => {
    await expireSession(false);

    await pressButton("Sign out instead");
    await pressButton("Sign out");

    expect(await screen.findByLabelText("Server address")).toBeOnTheScreen();
  });
});
