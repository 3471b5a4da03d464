import { screen } from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import { sendVoiceMessage } from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import {
  pressButton,
  renderSignedInApp,
  type TestAppPlatform
} from "../screens/support";
import { openThread } from "../screens/support/chat";
import { startTestDeployment } from "../support";

let deployment: Deployment;
let platform: TestAppPlatform;

// The message arrives, and the network is gone before the model runs, which it does only in the foreground.
beforeEach(async () => {
  deployment = await startTestDeployment();
  const chat = await deployment.bridges.whatsapp.createDirectChat({
    name: "Mira"
  });
  await chat.contact.sendText("Easier to say it");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
  platform.isForeground.setValue(false);
  await sendVoiceMessage(chat.contact, deployment.user, {
    content: SPEECH_OGG
  });
  await screen.findByText("Transcribing on this device…");
  deployment.homeserver.faults.setReachable(false);
  platform.connectivity.setValue(false);
});

test("the transcript appears with networking off", async () => {
  platform.isForeground.setValue(true);

  expect(await screen.findByText("See you at the station")).toBeOnTheScreen();
});

test("a message without speech says so", async () => {
  jest.spyOn(platform.transcriber, "transcribeFile").mockResolvedValue("");

  platform.isForeground.setValue(true);

  expect(await screen.findByText("No speech detected")).toBeOnTheScreen();
});

test("a failed transcription can be retried with networking off", async () => {
  jest
    .spyOn(platform.transcriber, "loadModel")
    .mockRejectedValueOnce(new Error("Out of memory"));
  platform.isForeground.setValue(true);
  await screen.findByText("Couldn't transcribe");

  await pressButton("Retry");

  expect(await screen.findByText("See you at the station")).toBeOnTheScreen();
});
