import "./mock-native-code";
import { render, screen } from "@testing-library/react-native";
import {
  pressButton,
  submitCredentials,
  submitServerAddress
} from "../screens/support";
import { MIRA, startTestDeployment } from "../support";
import { startProcess } from "./start-process";

test("a first launch leads through sign-in to the synced inbox", async () => {
  const { homeserver, account, bridges } = await startTestDeployment();
  const chat = await bridges.whatsapp.createDirectChat(MIRA);
  await chat.contact.sendText("Lunch?");
  const { Root } = startProcess();

  render(<Root />);
  await submitServerAddress(homeserver.baseUrl);
  await submitCredentials(account);
  await pressButton("Skip for now");

  expect(await screen.findByLabelText(/^Mira.*Lunch\?/)).toBeOnTheScreen();
});
