import type { Answer, Invite } from "@sheaf/core/calendar";
import type { Deployment, GroupChat, RoomMember } from "../bridges";
import {
  createCalendarText,
  createWhatsAppEventContent,
  sendCalendarFile
} from "../bridges/card-messages";
import { declareFeatures } from "../bridges/relations";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  SEND_ROUTE,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";
import {
  DOWNLOAD_ROUTE,
  loadContent,
  waitForAttachments
} from "../support/attachments";

const CHOIR = [
  "SUMMARY:Choir",
  "DTSTART:20270326T180000Z",
  "RRULE:FREQ=WEEKLY"
];
const MOVED_CHOIR = ["SUMMARY:Choir", "DTSTART:20270326T190000Z", "SEQUENCE:1"];
const PICNIC = {
  titleHtml: "Fish &amp; chips",
  start: "2027-06-05T12:00:00+02:00"
};

let deployment: Deployment;
let chat: GroupChat;
let mira: RoomMember;
let jonas: RoomMember;
let device: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.whatsapp.createGroupChat({
    name: "Choir",
    members: [MIRA, { name: "Jonas" }]
  });
  mira = chat.getMember("Mira");
  jonas = chat.getMember("Jonas");
  device = await signInDevice(deployment);
});

function sendFile(sender: RoomMember, method: string, lines: string[]) {
  return sendCalendarFile(
    deployment.user,
    sender,
    createCalendarText(method, ["UID:choir", ...lines])
  );
}

async function getContent(eventId: string, { session } = device) {
  return (await session.calendar.getCalendarState(eventId)).content;
}

async function syncContent(eventId: string, observer = device) {
  await observer.syncNow();
  await observer.session.sync.fetchHistory(chat.roomId, 50);
  await observer.session.calendar.loadFiles(eventId);
  return getContent(eventId, observer);
}

async function syncInvite(eventId: string, observer = device): Promise<Invite> {
  const content = await syncContent(eventId, observer);
  if (content.type !== "invite")
    throw new Error(`The content type is ${content.type}`);
  return content.invite;
}

async function sendAnswer(
  eventId: string,
  answer: Answer = { response: "accepted" },
  invite?: Invite
) {
  await device.session.calendar.sendReply({
    eventId,
    answer,
    invite: invite ?? (await syncInvite(eventId)),
    text: "My answer"
  });
}

describe("answering", () => {
  test("sends a text reply and an iTIP file to the invite's room", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);

    await sendAnswer(eventId);

    const [, file] = await waitForAttachments(device, chat.roomId, 2);
    const reply = await chat.waitForUserText("My answer");
    expect(reply.content["m.relates_to"]).toEqual({
      "m.in_reply_to": { event_id: eventId }
    });
    expect(
      String(await loadContent(device, file?.details.source ?? null))
    ).toContain("METHOD:REPLY");
  });

  test("sends plain text where the network takes neither replies nor files", async () => {
    await declareFeatures(chat.creator, { reply: 0, file: {} });

    await sendAnswer(await sendFile(mira, "REQUEST", CHOIR));

    expect(await device.getMessages(chat.roomId)).toMatchObject([
      { kind: "file" },
      { body: "My answer", replyTo: null }
    ]);
  });

  test("is rebuilt on another device", async () => {
    const eventId = await mira.sendEvent(
      "m.room.message",
      createWhatsAppEventContent(PICNIC)
    );
    const answer: Answer = {
      response: "proposed",
      proposedStart: "2027-06-06T10:00:00Z"
    };
    await sendAnswer(eventId);
    await sendAnswer(eventId, answer);
    await chat.waitForEvent(event =>
      JSON.stringify(event).includes("proposedStart")
    );

    const invite = await syncInvite(eventId, await signInDevice(deployment));

    expect(invite.ownAnswer).toEqual({ ...answer, isPending: false });
  });

  test("offline leaves the answer pending", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    const invite = await syncInvite(eventId);
    device.setConnected(false);
    await device.waitForSyncPhase("offline");

    await sendAnswer(eventId, { response: "declined" }, invite);

    expect(await getContent(eventId)).toMatchObject({
      invite: { ownAnswer: { response: "declined", isPending: true } }
    });
  });

  test("is undone when the reply fails", async () => {
    const eventId = await mira.sendEvent(
      "m.room.message",
      createWhatsAppEventContent(PICNIC)
    );
    deployment.homeserver.faults.respond(
      { ...SEND_ROUTE, times: Infinity },
      errorResponses.internalError
    );

    await sendAnswer(eventId);

    await device.waitThroughBackoff(async () =>
      expect(await getContent(eventId)).toMatchObject({
        invite: { ownAnswer: null }
      })
    );
  });

  test("is refused if the event moved after the user saw it", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    const shownInvite = await syncInvite(eventId);
    await syncInvite(await sendFile(mira, "REQUEST", MOVED_CHOIR));

    await expect(
      sendAnswer(eventId, undefined, shownInvite)
    ).rejects.toMatchObject({ reason: "targetUnavailable" });
  });
});

describe("a later file", () => {
  test("moves the event and asks for a new answer", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    await sendAnswer(eventId);
    await sendFile(mira, "REQUEST", MOVED_CHOIR);

    expect(await syncInvite(eventId)).toMatchObject({
      schedule: { start: "2027-03-26T19:00:00Z" },
      isUpdated: true,
      ownAnswer: null
    });
  });

  test("with a lower SEQUENCE changes nothing", async () => {
    const eventId = await sendFile(mira, "REQUEST", MOVED_CHOIR);
    await sendFile(mira, "REQUEST", CHOIR);

    expect(await syncInvite(eventId)).toMatchObject({
      schedule: { start: "2027-03-26T19:00:00Z" },
      isUpdated: false
    });
  });

  test("cancels the event without repeating its title or time", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    await sendFile(mira, "CANCEL", ["SEQUENCE:1"]);

    expect(await syncInvite(eventId)).toMatchObject({
      title: "Choir",
      isCancelled: true
    });
  });

  test("with a RECURRENCE-ID cancels only that occurrence", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    await sendFile(mira, "CANCEL", [
      "SEQUENCE:1",
      "RECURRENCE-ID:20270402T180000Z"
    ]);

    expect(await syncInvite(eventId)).toMatchObject({
      isCancelled: false,
      changedOccurrences: [
        { recurrenceId: "2027-04-02T18:00:00Z", isCancelled: true }
      ]
    });
  });

  test("with an EXDATE cancels those occurrences", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    await sendFile(mira, "REQUEST", [
      ...CHOIR,
      "EXDATE;TZID=Europe/Berlin:20270402T200000,20270409T200000"
    ]);

    expect((await syncInvite(eventId)).changedOccurrences).toMatchObject([
      { recurrenceId: "2027-04-02T18:00:00Z", isCancelled: true },
      { recurrenceId: "2027-04-09T18:00:00Z", isCancelled: true }
    ]);
  });

  test("from another member cannot cancel the event", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    await sendFile(jonas, "CANCEL", ["SEQUENCE:1"]);

    expect((await syncInvite(eventId)).isCancelled).toBe(false);
  });

  test("stops counting once it is redacted", async () => {
    const eventId = await sendFile(mira, "REQUEST", CHOIR);
    const cancellationId = await sendFile(mira, "CANCEL", ["SEQUENCE:1"]);
    await syncInvite(eventId);

    await mira.redact(cancellationId);

    expect((await syncInvite(eventId)).isCancelled).toBe(false);
  });

  test("adds another member's answer", async () => {
    const eventId = await sendFile(chat.user, "REQUEST", CHOIR);
    await sendFile(jonas, "REPLY", [
      "ATTENDEE;PARTSTAT=DECLINED:mailto:jonas@example.org"
    ]);

    expect((await syncInvite(eventId)).otherAnswers).toMatchObject([
      { senderName: "Jonas", response: "declined" }
    ]);
  });
});

test.each([
  ["unreadable", "Not a calendar"],
  [
    "tooLarge",
    createCalendarText("REQUEST", [
      ...CHOIR,
      `DESCRIPTION:${"a".repeat(300_000)}`
    ])
  ],
  ["eventMissing", createCalendarText("CANCEL", ["UID:other"])]
])("a file can have the problem %s", async (problem, text) => {
  const eventId = await sendCalendarFile(deployment.user, mira, text);

  expect(await syncContent(eventId)).toEqual({ type: "problem", problem });
});

test("a failed download can be retried", async () => {
  const eventId = await sendFile(mira, "REQUEST", CHOIR);
  deployment.homeserver.faults.respond(
    { ...DOWNLOAD_ROUTE, times: 1 },
    errorResponses.internalError
  );
  await expect(syncInvite(eventId)).rejects.toThrow("500");

  expect((await syncInvite(eventId)).title).toBe("Choir");
});

describe("a WhatsApp event", () => {
  test("has its title, times, location and description", async () => {
    const content = createWhatsAppEventContent({
      ...PICNIC,
      end: "2027-06-05T15:00:00+02:00",
      paragraphsHtml: ["Location: Pier 4", "Bring<br>a blanket"]
    });

    expect(
      await syncInvite(await mira.sendEvent("m.room.message", content))
    ).toMatchObject({
      title: "Fish & chips",
      location: "Pier 4",
      description: "Bring\na blanket",
      schedule: { start: "2027-06-05T10:00:00Z", end: "2027-06-05T13:00:00Z" }
    });
  });

  test("is cancelled by an edit", async () => {
    const eventId = await mira.sendEvent(
      "m.room.message",
      createWhatsAppEventContent(PICNIC)
    );

    await mira.sendEvent("m.room.message", {
      msgtype: "m.text",
      body: "* Picnic (Canceled)",
      "m.relates_to": { rel_type: "m.replace", event_id: eventId },
      "m.new_content": createWhatsAppEventContent({
        ...PICNIC,
        titleHtml: "Picnic<span> (Canceled)</span>"
      })
    });

    expect(await syncInvite(eventId)).toMatchObject({
      title: "Picnic",
      isCancelled: true
    });
  });

  test("is exported as an .ics file", async () => {
    const eventId = await mira.sendEvent(
      "m.room.message",
      createWhatsAppEventContent(PICNIC)
    );
    await device.syncNow();

    const uri = await device.session.calendar.exportInvite(eventId);

    expect(String(device.platform.mediaStore.getContent(uri))).toContain(
      "DTSTART:20270605T100000Z"
    );
  });
});
