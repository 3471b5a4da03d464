import { screen, waitFor } from "@testing-library/react-native";
import { errorResponses } from "../homeserver";
import {
  fillField,
  LAN_HOSTNAME,
  pressButton,
  renderApp,
  startEmptyHomeserver,
  submitServerAddress
} from "./support";
import { startSelfSignedServer } from "./support/self-signed-server";

test("Continue is disabled while the address is blank", async () => {
  renderApp();

  await fillField("Server address", "  ");

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("discovery shows its progress", async () => {
  const server = await startEmptyHomeserver();
  server.faults.holdResponse({ path: "/versions" });
  renderApp();

  await submitServerAddress(server.baseUrl);

  expect(await screen.findByText("Looking for your server…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();
});

test("Change returns from Sign-in with the address kept", async () => {
  const server = await startEmptyHomeserver();
  renderApp();
  await submitServerAddress(server.baseUrl);

  await pressButton(/Change server/);

  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(
    server.baseUrl
  );
});

test("editing the address clears the error", async () => {
  renderApp();
  await submitServerAddress("no-such-host.invalid");
  await screen.findByText("Server not reachable");

  await fillField("Server address", "another-host.invalid");

  await screen.findByRole("button", { name: "Continue" });
  expect(screen.queryByText("Server not reachable")).toBeNull();
});

describe("the error names its cause", () => {
  test("for text that is not an address", async () => {
    renderApp();

    await submitServerAddress("my home server");

    expect(
      await screen.findByText(/That isn't a server address/)
    ).toBeOnTheScreen();
  });

  test("for an unknown host", async () => {
    renderApp();

    await submitServerAddress("no-such-host.invalid");

    expect(
      await screen.findByText(/No server has this name/)
    ).toBeOnTheScreen();
  });

  test("for a device without a connection", async () => {
    renderApp().connectivity.setValue(false);

    await submitServerAddress("no-such-host.invalid");

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  test("for a certificate from an unknown authority", async () => {
    const baseUrl = await startSelfSignedServer();
    renderApp();

    await submitServerAddress(baseUrl);

    expect(await screen.findByText("Server not reachable")).toBeOnTheScreen();
    expect(
      screen.getByText(/doesn't trust the server's certificate/)
    ).toBeOnTheScreen();
  });

  test("for an unsupported Matrix version", async () => {
    const server = await startEmptyHomeserver({ versions: ["r0.6.1"] });
    renderApp();

    await submitServerAddress(server.baseUrl);

    expect(await screen.findByText("This server is too old")).toBeOnTheScreen();
  });
});

test("Details shows the technical text of the error", async () => {
  const server = await startEmptyHomeserver();
  server.faults.respond({ times: Infinity }, errorResponses.badGateway);
  renderApp();
  await submitServerAddress(server.baseUrl);

  await pressButton("Details");

  expect(screen.getByText(/\b502\b/)).toBeOnTheScreen();
});

describe("an http:// address on the local network", () => {
  async function submitPlainHttpAddress() {
    const server = await startEmptyHomeserver();
    renderApp();
    await submitServerAddress(
      `http://${LAN_HOSTNAME}:${new URL(server.baseUrl).port}`
    );
    await screen.findByText("Connect without encryption?");
    return server;
  }

  test("opens Sign-in after the confirmation", async () => {
    await submitPlainHttpAddress();

    await pressButton("Connect anyway");

    expect(await screen.findByLabelText("Username")).toBeOnTheScreen();
  });

  test("receives no request if the user cancels", async () => {
    const server = await submitPlainHttpAddress();

    await pressButton("Cancel");

    await waitFor(() =>
      expect(
        screen.queryByText("Connect without encryption?")
      ).not.toBeOnTheScreen()
    );
    expect(server.findRequests()).toEqual([]);
  });
});
