import type { PollState } from "@sheaf/core/polls";
import type { Deployment, GroupChat, RoomMember } from "../bridges";
import {
  POLL_START_TYPE,
  POLL_VOTE_TYPE,
  sendPoll,
  sendPollEnd,
  sendUndecryptableVote,
  sendVote
} from "../bridges/card-messages";
import { declareFeatures } from "../bridges/relations";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

const LUNCH = { question: "Lunch?", options: ["Soup", "Salad"] };
const DRAFT = {
  ...LUNCH,
  allowsMultipleSelections: false,
  hidesResults: false
};

let deployment: Deployment;
let chat: GroupChat;
let mira: RoomMember;
let jonas: RoomMember;
let device: TestDevice;
let pollId: string;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.whatsapp.createGroupChat({
    name: "Team",
    members: [MIRA, { name: "Jonas" }]
  });
  mira = chat.getMember("Mira");
  jonas = chat.getMember("Jonas");
  pollId = await sendPoll(mira, { ...LUNCH, maxSelections: 2 });
  device = await signInDevice(deployment);
});

function waitForState(expected: Partial<PollState>, observer = device) {
  return waitUntil(async () =>
    expect(await observer.session.polls.getPollState(pollId)).toMatchObject(
      expected
    )
  );
}

async function failVote(optionId: string) {
  deployment.homeserver.faults.respond(
    { method: "PUT", path: `/send/${POLL_VOTE_TYPE}/`, times: 3 },
    errorResponses.internalError
  );
  await device.session.polls.toggleVote(pollId, optionId);
  await device.waitThroughBackoff(async () =>
    expect(await device.session.polls.getPollState(pollId)).toMatchObject({
      failedAction: { action: "vote" }
    })
  );
}

test("a poll inside m.room.message accepts a vote", async () => {
  await device.session.polls.toggleVote(pollId, "Salad");

  const vote = await chat.waitForEvent(event => event.type === POLL_VOTE_TYPE);
  expect(vote.content).toEqual({
    "m.relates_to": { rel_type: "m.reference", event_id: pollId },
    [POLL_VOTE_TYPE]: { answers: ["Salad"] }
  });
});

test("two simultaneous taps select both options", async () => {
  await Promise.all(
    LUNCH.options.map(id => device.session.polls.toggleVote(pollId, id))
  );

  await waitForState({
    ownOptionIds: ["Soup", "Salad"],
    voterCount: 1,
    isOwnVotePending: false
  });
});

test("a vote cast offline counts at once and is pending", async () => {
  device.setConnected(false);
  await device.waitForSyncPhase("offline");

  await device.session.polls.toggleVote(pollId, "Soup");

  await waitForState({ voteCounts: [1, 0], isOwnVotePending: true });
});

test("a vote that fails is reverted", async () => {
  await failVote("Soup");

  await waitForState({ voteCounts: [0, 0], ownOptionIds: [] });
});

test("a new vote replaces a failed one", async () => {
  await failVote("Soup");

  await device.session.polls.toggleVote(pollId, "Salad");

  await waitForState({ ownOptionIds: ["Salad"], failedAction: null });
});

test("votes count by their time, not their arrival", async () => {
  await sendVote(jonas, pollId, ["Salad"]);
  await sendVote(jonas, pollId, ["Soup"], { timestamp: Date.now() - 60_000 });
  await sendVote(mira, pollId, ["Salad"]);

  await waitForState({ voteCounts: [0, 2] });
});

test("redacting a vote restores the previous one", async () => {
  await sendVote(jonas, pollId, ["Soup"]);
  const voteId = await sendVote(jonas, pollId, ["Salad"]);
  await waitForState({ voteCounts: [0, 1] });

  await jonas.redact(voteId);

  await waitForState({ voteCounts: [1, 0] });
});

test("a vote from another room does not count", async () => {
  const otherChat = await deployment.bridges.signal.createDirectChat({
    name: "Noor"
  });
  await sendVote(otherChat.contact, pollId, ["Soup"]);
  await sendVote(mira, pollId, ["Salad"]);

  await waitForState({ voteCounts: [0, 1] });
});

test("a vote that cannot be decrypted is reported", async () => {
  await sendUndecryptableVote(jonas, pollId);

  await waitForState({ voterCount: 0, hasUndecryptedVotes: true });
});

test("another member cannot end the poll", async () => {
  await sendPollEnd(jonas, pollId);
  await sendVote(mira, pollId, ["Soup"]);

  await waitForState({ voteCounts: [1, 0], closed: false });
});

test("a moderator can end the poll", async () => {
  await sendPollEnd(chat.creator, pollId);

  await waitForState({ closed: true });
});

test("a poll that its creator has ended refuses a vote", async () => {
  await sendPollEnd(mira, pollId);
  await waitForState({ closed: true });

  await expect(
    device.session.polls.toggleVote(pollId, "Soup")
  ).rejects.toMatchObject({ reason: "targetUnavailable" });
});

test("another device shows the user's vote", async () => {
  await device.session.polls.toggleVote(pollId, "Soup");

  await waitForState(
    { ownOptionIds: ["Soup"] },
    await signInDevice(deployment)
  );
});

test("a new poll is sent under the unstable event type, with a text fallback", async () => {
  await device.session.polls.createPoll(chat, DRAFT);

  const event = await chat.waitForEvent(({ type }) => type === POLL_START_TYPE);
  expect(event.content["org.matrix.msc1767.text"]).toBe(
    "Lunch?\n1. Soup\n2. Salad"
  );
});

test("a room whose network rejects polls refuses a new one", async () => {
  await declareFeatures(chat.creator, { poll: -2 });
  await device.syncNow();

  await expect(
    device.session.polls.createPoll(chat, DRAFT)
  ).rejects.toMatchObject({ reason: "pollUnsupported" });
});
