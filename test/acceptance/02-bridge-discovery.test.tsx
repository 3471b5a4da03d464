import { screen } from "@testing-library/react-native";
import {
  openTab,
  pressButton,
  renderApp,
  submitCredentials,
  submitServerAddress
} from "../screens/support";
import { startTestDeployment } from "../support";

test("a found WhatsApp bridge shows a QR code, and is connected once the bot confirms", async () => {
  const { homeserver, account, bridges } = await startTestDeployment();
  bridges.whatsapp.logins.loginsById.clear();
  await bridges.whatsapp.startBot();
  renderApp();
  await submitServerAddress(homeserver.baseUrl);
  await submitCredentials(account);
  await pressButton("Skip for now");

  // Without a connected network, the first run opens Bridges.
  expect(
    await screen.findByRole("button", { name: "WhatsApp" })
  ).toHaveTextContent(/Found/);
  await pressButton("WhatsApp");
  await screen.findByLabelText("QR code");
  await bridges.whatsapp.logins.getPendingLogin().completeStep();
  await pressButton("Go to inbox");
  await openTab("Bridges");

  expect(
    await screen.findByRole("button", { name: "Connected" })
  ).toHaveTextContent(/WhatsApp/);
});
