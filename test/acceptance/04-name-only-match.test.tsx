import { screen } from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import { pressButton, renderSignedInApp } from "../screens/support";
import { findInboxRow } from "../screens/support/chat";
import { startTestDeployment } from "../support";

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const { telegram, whatsapp } = deployment.bridges;
  for (const [index, bridge] of [telegram, whatsapp].entries()) {
    const chat = await bridge.createDirectChat({ name: "Ana K." });
    await chat.contact.sendText("Hello", { timestamp: Date.now() + index });
  }
  await renderSignedInApp(deployment.homeserver, deployment.account);
});

test("two identities named Ana K. are suggested, and merged only once the user accepts", async () => {
  expect(await screen.findByText("1 possible match")).toBeOnTheScreen();
  expect(await findInboxRow("Ana K., Telegram")).toBeOnTheScreen();
  expect(await findInboxRow("Ana K., WhatsApp")).toBeOnTheScreen();

  await pressButton("Review");
  expect(await screen.findByText("Same name")).toBeOnTheScreen();
  await pressButton("Merge");
  await screen.findByText("No matches to review");
  await pressButton("Back");

  expect(await findInboxRow("Ana K., WhatsApp and Telegram")).toBeOnTheScreen();
});

test("Keep separate removes the suggestion and leaves two threads", async () => {
  await pressButton("Review");
  await pressButton("Keep separate");
  await screen.findByText("No matches to review");
  await pressButton("Back");

  expect(await findInboxRow("Ana K., Telegram")).toBeOnTheScreen();
  expect(await findInboxRow("Ana K., WhatsApp")).toBeOnTheScreen();
  expect(screen.queryByText("1 possible match")).toBeNull();
});
