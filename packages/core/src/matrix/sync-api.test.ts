import { parseSyncedRoom } from "./sync-api";

const VALID_EVENT = {
  event_id: "$a",
  type: "m.room.message",
  sender: "@ana:example.org",
  origin_server_ts: 1,
  content: {}
};

test("malformed events are dropped and valid ones kept", () => {
  const events = [null, "text", { ...VALID_EVENT, content: [] }, VALID_EVENT];

  expect(
    parseSyncedRoom("!room", "join", { timeline: { events } }).timeline.events
  ).toEqual([VALID_EVENT]);
});

test.each([null, {}, { state: 7, timeline: "text" }])(
  "the room data %j yields empty sections",
  data => {
    expect(parseSyncedRoom("!room", "join", data)).toMatchObject({
      state: [],
      timeline: { events: [] }
    });
  }
);
