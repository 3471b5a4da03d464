import { selectReplyNetwork } from "./reply-network";

function createRoom(network, overrides = {}) {
  return {
    roomId: `!${network}`,
    network,
    bridgeState: "connected",
    lastEventTs: 0,
    lastInboundTs: null,
    ...overrides
  };
}

test("the latest inbound message selects the network", () => {
  const rooms = [
    createRoom("whatsapp", { lastInboundTs: 1, lastEventTs: 3 }),
    createRoom("signal", { lastInboundTs: 2, lastEventTs: 2 })
  ];

  expect(selectReplyNetwork(rooms, null)).toEqual({
    status: "ready",
    mode: "auto",
    network: "signal",
    roomId: "!signal"
  });
});

test("a pin overrides the latest inbound message", () => {
  const rooms = [
    createRoom("signal", { lastInboundTs: 2 }),
    createRoom("telegram")
  ];

  expect(selectReplyNetwork(rooms, "telegram")).toMatchObject({
    mode: "pinned",
    roomId: "!telegram"
  });
});

test("without an inbound message the most recently active room is selected", () => {
  const rooms = [
    createRoom("signal", { lastEventTs: 1 }),
    createRoom("telegram", { lastEventTs: 2 })
  ];

  expect(selectReplyNetwork(rooms, null).roomId).toBe("!telegram");
});

test.each(["found", "connecting", "error"])(
  "a bridge in state %s blocks the reply instead of rerouting it",
  bridgeState => {
    const rooms = [
      createRoom("signal", { lastInboundTs: 2, bridgeState }),
      createRoom("telegram")
    ];

    expect(selectReplyNetwork(rooms, null)).toMatchObject({
      status: "blocked",
      network: "signal"
    });
  }
);

test("within a network, a room whose login is connected is preferred", () => {
  const rooms = [
    createRoom("sms", {
      roomId: "!old",
      lastInboundTs: 2,
      bridgeState: "error"
    }),
    createRoom("sms", { roomId: "!new", lastInboundTs: 1 })
  ];

  expect(selectReplyNetwork(rooms, "sms")).toMatchObject({
    status: "ready",
    roomId: "!new"
  });
});
