import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import type { Deployment, DirectPortal } from "../bridges";
import { sendVoiceMessage } from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { MIRA, startTestDeployment } from "../support";
import {
  closeApp,
  renderApp,
  renderSignedInApp,
  pressButton,
  type TestAppPlatform
} from "./support";
import { findInboxRow, findOwnMessage, openThread } from "./support/chat";

let deployment: Deployment;
let platform: TestAppPlatform;
let chat: DirectPortal;

async function waitForMicrophone(isCapturing: boolean) {
  await waitFor(() =>
    expect(platform.audioRecorder.isCapturing).toBe(isCapturing)
  );
}

async function recordThreeSeconds() {
  await waitForMicrophone(true);
  platform.audioRecorder.reportProgress(3000);
  await screen.findByText("0:03");
}

async function recordHandsFree() {
  await pressButton("Record a voice message");
  await recordThreeSeconds();
}

async function holdMicrophone() {
  const gesture = createGestureController("record-hold");
  act(() => {
    gesture.begin();
    gesture.activate();
  });
  await recordThreeSeconds();
  return gesture;
}

async function playReceivedMessage() {
  await sendVoiceMessage(chat.contact, deployment.user, {
    content: SPEECH_OGG,
    durationMs: 14_000
  });
  await pressButton("Play voice message");
}

beforeEach(async () => {
  deployment = await startTestDeployment({ phoneNumbersInProfiles: true });
  chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await chat.contact.sendText("Tell me everything");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
});

test("a hands-free recording is sent with its button", async () => {
  await recordHandsFree();

  await pressButton("Send voice message");

  expect(await findOwnMessage("Voice message", "Sent")).toBeOnTheScreen();
});

test("releasing the held microphone sends the recording", async () => {
  const gesture = await holdMicrophone();

  act(() => gesture.end());

  expect(await findOwnMessage("Voice message", "Sent")).toBeOnTheScreen();
});

test("a hold that ends before the next render continues hands-free", async () => {
  const gesture = createGestureController("record-hold");

  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.end();
  });

  expect(
    await screen.findByRole("button", { name: "Stop recording" })
  ).toBeEnabled();
});

test("sliding left discards the recording", async () => {
  const gesture = await holdMicrophone();

  act(() => {
    gesture.update({ translationX: -130 });
    gesture.end();
  });

  await waitFor(() => expect(platform.mediaStore.files.size).toBe(0));
  expect(platform.hapticEffects).toEqual(["medium", "warning"]);
});

test("a refused microphone permission leads to the settings", async () => {
  platform.refusedPermissions.add("microphone");

  await pressButton("Record a voice message");
  await screen.findByText("Microphone access is off");
  await pressButton("Open settings");

  await waitFor(() =>
    expect(platform.permissions.openSettings).toHaveBeenCalled()
  );
  expect(platform.audioRecorder.isCapturing).toBe(false);
});

test("leaving during a recording asks before it is discarded", async () => {
  await recordHandsFree();

  await pressButton("Back");
  await screen.findByText("Discard your recording?");
  await pressButton("Discard");

  await waitFor(() => expect(platform.mediaStore.files.size).toBe(0));
});

test("a recording is back in the composer after a restart", async () => {
  await recordHandsFree();
  await pressButton("Stop recording");
  await waitForMicrophone(false);
  await closeApp(platform);

  renderApp(platform);
  fireEvent.press(await findInboxRow("Mira"));
  await pressButton("Send voice message");

  expect(await findOwnMessage("Voice message", "Sent")).toBeOnTheScreen();
});

test("a recording outlasts an automatic merge of its thread", async () => {
  await recordHandsFree();

  await deployment.bridges.signal.createDirectChat(MIRA);
  await waitForMicrophone(false);
  await pressButton("Send voice message");

  expect(await findOwnMessage("Voice message", "Sent")).toBeOnTheScreen();
});

test("the speed button cycles through 1×, 1.5× and 2×", async () => {
  await playReceivedMessage();

  await pressButton("Playback speed: 1×");
  await pressButton("Playback speed: 1.5×");

  await waitFor(() => expect(platform.audioPlayer.speed).toBe(2));
});

test("a screen reader seeks in steps of five seconds", async () => {
  await playReceivedMessage();
  await screen.findByRole("button", { name: "Pause voice message" });

  fireEvent(screen.getByLabelText("Playback position"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" }
  });

  await waitFor(() => expect(platform.audioPlayer.positionMs).toBe(5000));
});

test("VoiceOver reaches the menu of a bubble that has its own controls", async () => {
  await playReceivedMessage();

  fireEvent(
    screen.getByRole("button", {
      name: "Message actions",
      value: { text: /^Mira, Voice message, WhatsApp/ }
    }),
    "accessibilityTap"
  );

  expect(await screen.findByRole("button", { name: "Forward" })).toBeEnabled();
});

test("leaving the thread stops playback", async () => {
  await playReceivedMessage();
  await waitFor(() => expect(platform.audioPlayer.isPlaying).toBe(true));

  await pressButton("Back");

  await waitFor(() => expect(platform.audioPlayer.isPlaying).toBe(false));
});
