import { screen } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  startEmptyHomeserver,
  submitServerAddress
} from "../screens/support";

test("a valid server opens Sign-in", async () => {
  const server = await startEmptyHomeserver();
  renderApp();

  await submitServerAddress(server.baseUrl);

  expect(
    await screen.findByRole("heading", { name: "Sign in" })
  ).toBeOnTheScreen();
});

test('an invalid host shows "Server not reachable"', async () => {
  renderApp();

  await submitServerAddress("no-such-host.invalid");

  expect(await screen.findByText("Server not reachable")).toBeOnTheScreen();
});

test("Retry opens Sign-in once the server is reachable", async () => {
  const server = await startEmptyHomeserver();
  server.faults.setReachable(false);
  renderApp();
  await submitServerAddress(server.baseUrl);
  await screen.findByText("Server not reachable");

  server.faults.setReachable(true);
  await pressButton("Retry");

  expect(
    await screen.findByRole("heading", { name: "Sign in" })
  ).toBeOnTheScreen();
});
