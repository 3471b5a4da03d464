import { getSharingPolicy } from "./sharing-policy";

const members = ["join", "invite", "knock", "ban", "leave"].map(membership => ({
  type: "m.room.member",
  sender: "@admin:example.org",
  state_key: `@${membership}:example.org`,
  origin_server_ts: 0,
  content: { membership }
}));

test("joined and invited members receive the key", () => {
  expect(getSharingPolicy({ members }).recipientIds).toEqual([
    "@join:example.org",
    "@invite:example.org"
  ]);
});

test("invited members are left out when history starts at joining", () => {
  const visibility = { history_visibility: "joined" };

  expect(getSharingPolicy({ members, visibility }).recipientIds).toEqual([
    "@join:example.org"
  ]);
});

test.each([
  [10, 10],
  [1_000_000, 100],
  [-1, 100],
  ["10", 100],
  [undefined, 100]
])(
  "rotation_period_msgs %p replaces the key after %d messages",
  (setting, expectedCount) => {
    const encryption = { rotation_period_msgs: setting };

    expect(getSharingPolicy({ members, encryption }).rotationMessageCount).toBe(
      expectedCount
    );
  }
);

test.each([
  ["invited", "invited"],
  ["org.example.custom", "joined"],
  [undefined, "shared"]
])("history_visibility %p counts as %s", (setting, expectedVisibility) => {
  const visibility = { history_visibility: setting };

  expect(getSharingPolicy({ members, visibility }).historyVisibility).toBe(
    expectedVisibility
  );
});
