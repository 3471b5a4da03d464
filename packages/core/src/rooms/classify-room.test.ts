import { classifyRoom } from "./classify-room";

const USER_ID = "@ana:example.org";
const BOT_ID = "@telegrambot:example.org";
const GHOST_ID = "@telegram_5550001:example.org";
const MIRA = {
  userId: "@mira:example.org",
  membership: "join",
  displayName: "Mira",
  avatarUrl: "mxc://example.org/mira"
};

const createMember = userId => ({
  userId,
  membership: "join",
  displayName: null,
  avatarUrl: null
});

const createState = (type, sender, content = {}, stateKey = "") => ({
  type,
  sender,
  content,
  state_key: stateKey,
  origin_server_ts: 1
});

function createBridgeState(botUserId, channelId, roomType) {
  return createState("m.bridge", botUserId, {
    bridgebot: botUserId,
    protocol: { id: "telegram" },
    channel: { id: channelId },
    "com.beeper.room_type.v2": roomType
  });
}

function classifyTestRoom({
  members = [],
  stateEvents = [],
  memberCount = null,
  isListedAsDirect = false
}) {
  return classifyRoom(
    {
      roomId: "!room",
      members: [createMember(USER_ID), ...members],
      stateEvents,
      memberCount
    },
    {
      userId: USER_ID,
      logins: [],
      trustedBotIds: new Set([BOT_ID]),
      directPeerIds: new Map(isListedAsDirect ? [["!room", [MIRA.userId]]] : [])
    }
  );
}

test("an unnamed room of the user, a contact and a bot is a direct chat with that contact", () => {
  expect(
    classifyTestRoom({ members: [MIRA, createMember(BOT_ID)] })
  ).toMatchObject({
    kind: "direct",
    displayName: "Mira",
    avatarUrl: MIRA.avatarUrl
  });
});

test("members omitted by lazy loading make a room a group", () => {
  expect(classifyTestRoom({ members: [MIRA], memberCount: 5 }).kind).toBe(
    "group"
  );
});

test.each([
  [MIRA.userId, `matrix ${MIRA.userId}`],
  ["@stranger:example.org", null]
])(
  "a Matrix direct chat created by %s has the contact key %s",
  (creatorId, expectedKey) => {
    const room = classifyTestRoom({
      members: [MIRA],
      stateEvents: [createState("m.room.create", creatorId)],
      isListedAsDirect: true
    });

    expect(room.peer.contactKey).toBe(expectedKey);
  }
);

test("the bot of another server is not believed", () => {
  const stateEvents = [
    createBridgeState("@telegrambot:example.com", "user:5550001", "dm")
  ];

  expect(classifyTestRoom({ stateEvents }).network).toBe("matrix");
});

test.each([
  ["dm", "direct"],
  ["group_dm", "group"],
  ["space", "hidden"],
  ["personal_filtering_space", "hidden"]
])("a portal of type %s is %s", (roomType, expectedKind) => {
  const stateEvents = [createBridgeState(BOT_ID, "user:5550001", roomType)];

  expect(
    classifyTestRoom({ members: [createMember(GHOST_ID)], stateEvents }).kind
  ).toBe(expectedKind);
});

test("a direct chat that a ghost of the Python Telegram bridge created is a portal", () => {
  const content = {
    bridgebot: BOT_ID,
    protocol: { id: "telegram" },
    channel: { id: 5550001 }
  };
  const stateEvents = [
    createState(
      "m.bridge",
      GHOST_ID,
      content,
      "net.maunium.telegram://telegram/5550001"
    )
  ];

  expect(classifyTestRoom({ stateEvents })).toMatchObject({
    kind: "direct",
    network: "telegram",
    peer: { userId: GHOST_ID }
  });
});
