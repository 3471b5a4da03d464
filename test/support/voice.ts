import type { AudioPlatform } from "@sheaf/core/audio";
import type { Transcript, TranscriptStatus } from "@sheaf/core/transcription";
import type { SendOptions } from "../bridges/room-member";
import { sendVoiceMessage, type VoiceFile } from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { MIRA, startTestDeployment } from "./test-deployment";
import { TestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

/** A signed-in device and a WhatsApp chat. `caf` makes the device an iPhone. */
export async function startVoiceScenario(
  opusContainer: AudioPlatform["opusContainer"] = "ogg"
) {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const device = new TestDevice();
  device.platform.opusContainer = opusContainer;
  await device.signIn(deployment);

  async function receiveVoiceMessage(
    file: VoiceFile = { content: SPEECH_OGG },
    options?: SendOptions
  ) {
    const eventId = await sendVoiceMessage(
      chat.contact,
      deployment.user,
      file,
      options
    );
    return waitUntil(async () => {
      const message = await device.session.attachments.getMessage(
        chat.roomId,
        eventId
      );
      if (!message) throw new Error(`eventId ${eventId} is not stored`);
      return { ...message, eventId };
    });
  }

  return {
    ...deployment,
    ...device.platform,
    chat,
    device,
    receiveVoiceMessage
  };
}

export function waitForTranscript(
  device: TestDevice,
  eventId: string,
  expectedStatus: TranscriptStatus,
  timeoutMs?: number
): Promise<Transcript> {
  return waitUntil(async () => {
    const transcript =
      await device.session.transcription.getTranscript(eventId);
    if (transcript?.status !== expectedStatus)
      throw new Error(
        `status is ${transcript?.status}, expected ${expectedStatus}`
      );
    return transcript;
  }, timeoutMs);
}
