import { parseLocation } from "@sheaf/core/location";
import type { MessageKind } from "@sheaf/core/messages";
import { parsePoll } from "@sheaf/core/polls";
import {
  ContentHelpers,
  M_POLL_KIND_DISCLOSED,
  type TimelineEvents
} from "matrix-js-sdk";
import { PollEndEvent } from "matrix-js-sdk/lib/extensible_events_v1/PollEndEvent";
import { PollResponseEvent } from "matrix-js-sdk/lib/extensible_events_v1/PollResponseEvent";
import { PollStartEvent } from "matrix-js-sdk/lib/extensible_events_v1/PollStartEvent";
import { waitUntil, type TestDevice } from "../support";
import { signInWithKeys } from "../support/encryption";
import { createEncryptedChat } from "./js-sdk-deployment";
import { JsSdkDevice } from "./js-sdk-device";

let roomId: string;
let device: TestDevice;
let peer: JsSdkDevice;

beforeEach(async () => {
  const chat = await createEncryptedChat();
  roomId = chat.roomId;
  device = await signInWithKeys(chat.owner);
  peer = await JsSdkDevice.signIn(chat.contact);
  await device.syncNow();
});

async function sendFromPeer(
  event: PollStartEvent | PollResponseEvent | PollEndEvent
): Promise<string> {
  const { type, content } = event.serialize();
  const response = await peer.client.sendEvent(
    roomId,
    type as keyof TimelineEvents,
    content as TimelineEvents[keyof TimelineEvents]
  );
  return response.event_id;
}

function waitForValue<Value>(
  getValue: () => Value | undefined | Promise<Value | undefined>
): Promise<Value> {
  return waitUntil(async () => {
    const value = await getValue();
    if (value === undefined) throw new Error("getValue returned undefined");
    return value;
  });
}

function waitForMessage(kind: MessageKind) {
  return waitForValue(async () =>
    (await device.getMessages(roomId)).find(message => message.kind === kind)
  );
}

function waitForPeerPoll() {
  return waitForValue(
    () => [...(peer.client.getRoom(roomId)?.polls.values() ?? [])][0]
  );
}

async function createOwnPoll() {
  await device.session.polls.createPoll(
    { roomId },
    {
      question: "Lunch?",
      options: ["Soup", "Salad"],
      allowsMultipleSelections: true,
      hidesResults: false
    }
  );
  return waitForPeerPoll();
}

async function createPeerPoll() {
  const event = PollStartEvent.from(
    "Lunch?",
    ["Soup", "Salad"],
    M_POLL_KIND_DISCLOSED
  );
  const eventId = await sendFromPeer(event);
  return {
    eventId,
    optionId: event.answers[1]?.id ?? "",
    message: await waitForMessage("poll")
  };
}

test("matrix-js-sdk reads our poll, and we count its vote", async () => {
  const { pollId, pollEvent } = await createOwnPoll();
  expect(pollEvent).toMatchObject({
    question: { text: "Lunch?" },
    maxSelections: 2,
    answers: [{ text: "Soup" }, { text: "Salad" }]
  });

  await sendFromPeer(
    PollResponseEvent.from(
      pollEvent.answers.map(answer => answer.id),
      pollId
    )
  );

  await waitUntil(async () =>
    expect(await device.session.polls.getPollState(pollId)).toMatchObject({
      voteCounts: [1, 1]
    })
  );
});

test("we read its poll, and matrix-js-sdk counts our vote", async () => {
  const { eventId, optionId, message } = await createPeerPoll();
  expect(parsePoll(message.content)).toMatchObject({
    question: "Lunch?",
    hidesResults: false,
    options: [{ text: "Soup" }, { text: "Salad" }]
  });

  await device.session.polls.toggleVote(eventId, optionId);

  const responses = await (await waitForPeerPoll()).getResponses();
  const vote = await waitForValue(() => responses.getRelations()[0]);
  expect(vote.unstableExtensibleEvent).toMatchObject({
    answerIds: [optionId],
    spoiled: false
  });
});

test("matrix-js-sdk sees the end of our poll", async () => {
  const poll = await createOwnPoll();
  await device.syncNow();

  await device.session.polls.endPoll(poll.pollId);

  await waitUntil(() => expect(poll.isEnded).toBe(true));
});

test("we see the end of its poll", async () => {
  const { eventId } = await createPeerPoll();

  await sendFromPeer(PollEndEvent.from(eventId, "The poll has ended."));

  await waitUntil(async () =>
    expect(await device.session.polls.getPollState(eventId)).toMatchObject({
      closed: true
    })
  );
});

test("matrix-js-sdk reads our location", async () => {
  await device.session.location.sendLocation(
    { roomId },
    { latitude: 52.52, longitude: -13.405, accuracyMeters: 20 }
  );

  const event = await waitForValue(() =>
    peer.client
      .getRoom(roomId)
      ?.getLiveTimeline()
      .getEvents()
      .find(candidate => candidate.getContent().msgtype === "m.location")
  );
  expect(ContentHelpers.parseLocationEvent(event.getContent())).toMatchObject({
    geo_uri: "geo:52.52000,-13.40500;u=20",
    "org.matrix.msc3488.asset": { type: "m.self" }
  });
});

test("we read its location", async () => {
  const content = ContentHelpers.makeLocationContent(
    undefined,
    "geo:48.2,16.37;u=35",
    Date.now(),
    "Stephansplatz"
  );
  await peer.client.sendMessage(
    roomId,
    content as TimelineEvents["m.room.message"]
  );

  expect(parseLocation((await waitForMessage("location")).content)).toEqual({
    latitude: 48.2,
    longitude: 16.37,
    accuracyMeters: 35,
    description: "Stephansplatz"
  });
});
