import { version } from "@sheaf/mobile/package.json";
import type { Deployment } from "../bridges";
import { buildEdit, buildReaction } from "../bridges/relations";
import { sendVoiceMessage } from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { clientPath, type ClientEvent } from "../homeserver";
import {
  MIRA,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import { sendFile } from "../support/attachments";
import { createBackedUpAccount } from "../support/encryption";
import { waitForTranscript } from "../support/voice";
import { saveRelease } from "./release-files";

const DUE_TS = Date.UTC(2100, 0, 1);

/** Merges with Mira's encrypted WhatsApp chat by phone number. */
async function addSignalChat({ bridges }: Deployment, device: TestDevice) {
  const { threads, reminders } = device.session;
  const { roomId, contact } = await bridges.signal.createDirectChat(MIRA);
  const eventId = await contact.sendText("Dinner on Thursday");
  await contact.sendEvent(
    "m.room.message",
    buildEdit(eventId, "Dinner on Friday")
  );
  await contact.sendEvent("m.reaction", buildReaction(eventId, "👍"));
  await waitUntil(async () => {
    const message = await device.session.timeline.getMessage(eventId);
    expect(message?.reactions).toHaveLength(1);
  });
  await threads.pinNetwork(roomId, "whatsapp");
  await threads.setThreadFlag(roomId, "pinned", true);
  await reminders.setReminder({
    eventId,
    roomId,
    network: "signal",
    remindAt: DUE_TS
  });
  return roomId;
}

/** Two people with one name, whom the user keeps separate. One sends a voice message. */
async function addNamesakes(deployment: Deployment, device: TestDevice) {
  const { contacts } = device.session;
  const firstChat = await deployment.bridges.whatsapp.createDirectChat({
    name: "Ana K.",
    phoneNumber: "+4915550000002"
  });
  const secondChat = await deployment.bridges.signal.createDirectChat({
    name: "Ana K.",
    phoneNumber: "+4915550000003"
  });
  await firstChat.contact.sendText("Hello");
  const voiceEventId = await sendVoiceMessage(
    secondChat.contact,
    deployment.user,
    { content: SPEECH_OGG }
  );
  await waitForTranscript(device, voiceEventId, "done");
  await contacts.keepThreadsSeparate(firstChat.roomId, secondChat.roomId);
}

async function addUnsentItems(device: TestDevice, roomId: string) {
  const { outbox, scheduledMessages, threads } = device.session;
  device.setConnected(false);
  await device.waitForSyncPhase("offline");
  await outbox.sendText(roomId, "See you there");
  await sendFile(device, roomId, "menu.txt", "Soup");
  await scheduledMessages.scheduleMessage({
    roomId,
    body: "Happy new year",
    sendAt: DUE_TS
  });
  await threads.saveDraft(roomId, "Shall I bring");
}

test(`records the data of version ${version}`, async () => {
  const deployment = await startTestDeployment();
  const { firstDevice: device, portal } =
    await createBackedUpAccount(deployment);
  const eventId = await portal.sendContactText("Ring twice");
  const signalRoomId = await addSignalChat(deployment, device);
  await addNamesakes(deployment, device);
  await device.session.contacts.setNickname(signalRoomId, "Mimi");
  device.session.preferences.updatePreferences({ sendsReadReceipts: false });
  await device.platform.runIdleTasks();
  await addUnsentItems(device, signalRoomId);
  await device.manager.closeSession();

  const encryptedEvent = await deployment.user.api.get<ClientEvent>(
    clientPath`/rooms/${portal.roomId}/event/${eventId}`
  );
  expect(encryptedEvent.type).toBe("m.room.encrypted");
  saveRelease(version, device.platform, encryptedEvent);
});
