import { createMatrixDirectChat, type Deployment } from "../../bridges";
import {
  createCalendarText,
  sendCalendarFile,
  sendLocation,
  sendPoll
} from "../../bridges/card-messages";
import { sendVoiceMessage } from "../../bridges/voice-messages";
import { SPEECH_OGG } from "../../fakes/fake-audio";

/** Part of every text in the tour, so that one search of the log covers them all. */
export const PRIVATE_TEXT = "Marzipan";

/** Jonas sends one message of each kind on Signal. */
export async function sendEveryMessageKind(
  { bridges, user }: Deployment,
  foreignUrl: string
) {
  const { roomId, contact } = await bridges.signal.createDirectChat({
    name: "Jonas"
  });
  await contact.sendEvent("m.room.message", {
    msgtype: "m.image",
    body: `${PRIVATE_TEXT}.png`,
    url: await user.uploadMedia(Buffer.from("image"), "image/png"),
    info: { mimetype: "image/png", size: 5 }
  });
  await sendLocation(
    contact,
    "geo:52.52,13.405",
    `${PRIVATE_TEXT}\n${foreignUrl}/map`
  );
  const inviteText = createCalendarText("REQUEST", [
    "UID:tasting",
    `SUMMARY:${PRIVATE_TEXT} tasting`,
    "DTSTART:20990326T180000Z",
    `ATTACH:${foreignUrl}/agenda.pdf`
  ]);
  return {
    roomId,
    voiceEventId: await sendVoiceMessage(contact, user, {
      content: SPEECH_OGG
    }),
    pollEventId: await sendPoll(contact, {
      question: `${PRIVATE_TEXT}?`,
      options: ["Yes", "No"]
    }),
    inviteEventId: await sendCalendarFile(user, contact, inviteText)
  };
}

export type ReceivedMessages = Awaited<ReturnType<typeof sendEveryMessageKind>>;

/** Ben puts `foreignUrl` wherever an event can hold a URL. */
export async function sendForeignUrls(
  deployment: Deployment,
  foreignUrl: string
) {
  const { contact } = await createMatrixDirectChat({
    user: deployment.user,
    contact: await deployment.createMatrixUser({
      username: "ben",
      displayName: "Ben",
      avatarUrl: `${foreignUrl}/avatar.png`
    })
  });
  const file = {
    body: PRIVATE_TEXT,
    url: `${foreignUrl}/file`,
    info: { size: 5, thumbnail_url: `${foreignUrl}/thumbnail.png` }
  };
  for (const msgtype of ["m.image", "m.video", "m.audio"])
    await contact.sendEvent("m.room.message", {
      ...file,
      msgtype,
      "org.matrix.msc3245.voice": {}
    });
  await contact.sendEvent("m.sticker", file);
  await contact.sendEvent("m.room.message", {
    msgtype: "m.text",
    body: `Look at ${foreignUrl}/page`,
    format: "org.matrix.custom.html",
    formatted_body: `Look at <a href="${foreignUrl}/page">this</a><img src="${foreignUrl}/pixel.gif">`,
    "com.beeper.linkpreviews": [
      {
        matched_url: `${foreignUrl}/page`,
        "og:image": `${foreignUrl}/preview.png`
      }
    ]
  });
}
