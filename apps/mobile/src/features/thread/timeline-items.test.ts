import type { MembershipChange, Message } from "@sheaf/core/messages";
import {
  buildTimelineItems,
  type MessageItem,
  type UnreadMarker
} from "./timeline-items";

const MONDAY_NIGHT_TS = new Date(2027, 0, 4, 23, 59).getTime();
const TUESDAY_MORNING_TS = new Date(2027, 0, 5, 0, 1).getTime();
const NO_UNREAD: UnreadMarker = { messageKey: null, unreadCount: 0 };

/** Takes and returns the oldest first, as the screen reads. The keys are "0", "1" and so on. */
function buildItems(
  overrides: Partial<Message>[],
  unreadMarker = NO_UNREAD,
  changes: MembershipChange[] = []
) {
  const messages = overrides.map((override, index): Message => ({
    key: String(index),
    eventId: `$${index}`,
    txnId: null,
    roomId: "!room:example.org",
    network: "signal",
    sender: "@mira:example.org",
    senderName: "Mira",
    senderAvatarUrl: null,
    direction: "inbound",
    ts: MONDAY_NIGHT_TS,
    kind: "text",
    body: "Hello",
    mediaUrl: null,
    content: {},
    details: null,
    editCount: 0,
    replyTo: null,
    reactions: [],
    sendState: "sent",
    isRead: false,
    failedChange: null,
    warning: null,
    ...override
  }));
  return buildTimelineItems(
    messages.reverse(),
    changes.reverse(),
    unreadMarker
  ).reverse();
}

function listField(overrides: Partial<Message>[], field: keyof MessageItem) {
  return buildItems(overrides).flatMap(item =>
    item.type === "message" ? [item[field]] : []
  );
}

test("each local day starts with a divider", () => {
  const items = buildItems([{}, {}, { ts: TUESDAY_MORNING_TS }]);

  expect(items.map(item => item.type)).toEqual([
    "date",
    "message",
    "message",
    "date",
    "message"
  ]);
});

test("an unsent message from an earlier day adds no divider", () => {
  const items = buildItems([
    { ts: TUESDAY_MORNING_TS },
    { sendState: "failed" }
  ]);

  expect(items.map(item => item.type)).toEqual(["date", "message", "message"]);
});

test("the unread marker precedes the first unread message", () => {
  const items = buildItems([{}, {}, {}], { messageKey: "1", unreadCount: 2 });

  expect(items.slice(1).map(item => item.key)).toEqual([
    "0",
    "unread:1",
    "1",
    "2"
  ]);
});

test("a reply removes the unread marker", () => {
  const items = buildItems([{}, { direction: "outbound" }], {
    messageKey: "0",
    unreadCount: 1
  });

  expect(items.map(item => item.type)).toEqual(["date", "message", "message"]);
});

test("the network is named on the first message of a day", () => {
  expect(
    listField([{}, {}, { ts: TUESDAY_MORNING_TS }], "showsNetworkName")
  ).toEqual([true, false, true]);
});

test("the network is named after it changes", () => {
  expect(
    listField([{}, { network: "sms" }, { network: "sms" }], "showsNetworkName")
  ).toEqual([true, true, false]);
});

test("a bridge notice from another network is not a network change", () => {
  expect(
    listField(
      [{}, { network: "sms", direction: "system" }, {}],
      "showsNetworkName"
    )
  ).toEqual([true, false]);
});

test("only adjacent messages are set apart by a network change", () => {
  expect(
    listField(
      [{}, { network: "sms" }, { ts: TUESDAY_MORNING_TS }],
      "followsNetworkChange"
    )
  ).toEqual([false, true, false]);
});

test("a sender's run ends at another sender and at a divider", () => {
  const sender = "@jo:example.org";

  expect(
    listField(
      [{}, {}, { sender }, { sender, ts: TUESDAY_MORNING_TS }],
      "startsSenderRun"
    )
  ).toEqual([true, false, true, true]);
});

test("membership changes between two messages share one line", () => {
  const changes = ["Jo", "Sam"].map((memberName): MembershipChange => ({
    eventId: `$${memberName}`,
    ts: MONDAY_NIGHT_TS + 1,
    action: "joined",
    memberName
  }));

  const items = buildItems(
    [{}, { ts: MONDAY_NIGHT_TS + 2 }],
    NO_UNREAD,
    changes
  );

  expect(items.map(item => item.type)).toEqual([
    "date",
    "message",
    "membership",
    "message"
  ]);
});

test("consecutive disappeared messages share one line", () => {
  const details = { type: "deletion", cause: "disappeared" } as const;

  expect(buildItems([{ details }, { details }]).slice(1)).toEqual([
    { type: "disappeared", key: "0", eventIds: ["$0", "$1"] }
  ]);
});
