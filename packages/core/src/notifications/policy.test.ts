import { parsePushRules } from "../matrix";
import { shouldNotify, type NotificationCandidate } from "./policy";

const NOW_TS = 1_800_000_000_000;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const ROOM_ID = "!room";
const MENTION = { "m.mentions": { user_ids: ["@ana:example.org"] } };

function createRule(
  rule_id: string,
  actions: string[],
  ...conditions: object[]
) {
  return { rule_id, enabled: true, actions, conditions };
}

function matchProperty(key: string, pattern: string) {
  return { kind: "event_match", key, pattern };
}

const DEFAULT_RULES = {
  override: [
    createRule("notices", [], matchProperty("content.msgtype", "m.notice")),
    createRule("mention", ["notify"], {
      kind: "event_property_contains",
      key: "content.m\\.mentions.user_ids",
      value: "@ana:example.org"
    })
  ],
  underride: [
    createRule("message", ["notify"], matchProperty("type", "m.room.message"))
  ]
};

interface Scenario extends Partial<Omit<NotificationCandidate, "message">> {
  message?: Partial<NotificationCandidate["message"]>;
  rules?: object;
}

function applyPolicy({ message, rules, ...candidate }: Scenario): boolean {
  return shouldNotify(
    {
      message: {
        roomId: ROOM_ID,
        sender: "@mira:example.org",
        direction: "inbound",
        kind: "text",
        content: { msgtype: "m.text", body: "Ana (work), cake at 3?", size: 3 },
        ts: NOW_TS,
        ...message
      },
      roomCreatedTs: NOW_TS - 365 * DAY_MS,
      memberCount: 2,
      ownDisplayName: "Ana (work)",
      canSenderNotifyRoom: false,
      isThreadMuted: false,
      isThreadOpen: false,
      ...candidate
    },
    parsePushRules({ global: { ...DEFAULT_RULES, ...rules } }),
    NOW_TS
  );
}

test.each<[string, Scenario]>([
  ["a new message", {}],
  ["a message that waited for a day", { message: { ts: NOW_TS - DAY_MS } }],
  [
    "the message that made a bridge create its room",
    { message: { ts: NOW_TS - MINUTE_MS }, roomCreatedTs: NOW_TS }
  ],
  [
    "a bridge's call notice",
    {
      message: {
        content: {
          msgtype: "m.notice",
          "com.beeper.action_message": { type: "call" }
        }
      }
    }
  ],
  [
    "a mention under a silent room rule",
    {
      message: { content: MENTION },
      isThreadMuted: true,
      rules: { room: [createRule(ROOM_ID, [])] }
    }
  ],
  ["a message under a malformed rule", { rules: { room: [{ rule_id: 1 }] } }]
])("%s notifies", (_, scenario) => {
  expect(applyPolicy(scenario)).toBe(true);
});

test.each<[string, Scenario]>([
  ["the user's own message", { message: { direction: "outbound" } }],
  ["a message in the open thread", { isThreadOpen: true }],
  ["a message in a muted thread", { isThreadMuted: true }],
  ["a month-old message", { message: { ts: NOW_TS - 30 * DAY_MS } }],
  ["a notice", { message: { content: { msgtype: "m.notice" } } }],
  [
    "a silenced sender",
    { rules: { sender: [createRule("@mira:example.org", ["dont_notify"])] } }
  ],
  [
    "a mention under a silent override rule",
    {
      message: { content: MENTION },
      rules: {
        override: [
          createRule("mute", [], matchProperty("room_id", ROOM_ID)),
          ...DEFAULT_RULES.override
        ]
      }
    }
  ]
])("%s does not notify", (_, scenario) => {
  expect(applyPolicy(scenario)).toBe(false);
});

test.each([
  [matchProperty("content.body", "CAKE"), true],
  [matchProperty("content.body", "c?k*"), true],
  [matchProperty("content.body", "cak"), false],
  [matchProperty("content.body", "c.ke"), false],
  [matchProperty("sender", "@mira"), false],
  [matchProperty("content.missing.name", "*"), false],
  [{ kind: "event_property_is", key: "content.size", value: 3 }, true],
  [{ kind: "event_property_is", key: "content.size", value: "3" }, false],
  [{ kind: "contains_display_name" }, true],
  [{ kind: "room_member_count", is: "2" }, true],
  [{ kind: "room_member_count", is: "<=3" }, true],
  [{ kind: "room_member_count", is: ">2" }, false],
  [{ kind: "sender_notification_permission", key: "room" }, false],
  [{ kind: "unknown" }, false]
])("the condition %j is %s", (condition, expected) => {
  const rules = { underride: [createRule("test", ["notify"], condition)] };

  expect(applyPolicy({ rules })).toBe(expected);
});
