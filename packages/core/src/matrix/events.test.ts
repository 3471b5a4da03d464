import { parseSyncedRoom } from ".";

test("a deeply nested field does not hide a change of membership", () => {
  const event = {
    type: "m.room.member",
    sender: "@eve:example.org",
    state_key: "@eve:example.org",
    content: {
      membership: "leave",
      extra: JSON.parse("[".repeat(64) + "]".repeat(64)) as unknown
    }
  };

  const room = parseSyncedRoom("!room", "join", { state: { events: [event] } });

  expect(room.state.map(({ content }) => content)).toEqual([
    { membership: "leave" }
  ]);
});
