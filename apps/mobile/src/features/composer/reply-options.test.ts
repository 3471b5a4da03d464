import type { ThreadRoom } from "@sheaf/core/threads";
import { listReplyOptions } from "./reply-options";

const ROOM: ThreadRoom = {
  roomId: "!room:example.org",
  network: "signal",
  handle: "+4915550000001",
  displayName: "Mira",
  botUserId: "@signalbot:example.org",
  bridgeState: "connected",
  encrypted: false,
  lastEventTs: 0,
  lastInboundTs: null
};

test("two logins on one network are one option, connected if either is", () => {
  expect(listReplyOptions([{ ...ROOM, bridgeState: "error" }, ROOM])).toEqual([
    { network: "signal", handle: "+49 15550 000001", isConnected: true }
  ]);
});

test("a network whose bridge is still connecting is not connected", () => {
  expect(
    listReplyOptions([{ ...ROOM, bridgeState: "connecting" }])
  ).toMatchObject([{ isConnected: false }]);
});

test("a Matrix ID that contains a phone number is shown unchanged", () => {
  const handle = "@+4915550000001:example.org";

  expect(listReplyOptions([{ ...ROOM, handle }])).toMatchObject([{ handle }]);
});

test("a room without a handle shows its name", () => {
  expect(listReplyOptions([{ ...ROOM, handle: null }])).toMatchObject([
    { handle: "Mira" }
  ]);
});

test("the order of the options does not depend on the order of the rooms", () => {
  const smsRoom: ThreadRoom = { ...ROOM, network: "sms" };

  expect(listReplyOptions([smsRoom, ROOM])).toEqual(
    listReplyOptions([ROOM, smsRoom])
  );
});
