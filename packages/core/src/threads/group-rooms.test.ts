import { groupRooms } from "./group-rooms";

const createRoom = (roomId, keys = {}) => ({
  roomId,
  mergeGroupId: null,
  separatedRoomIds: [],
  contactKey: null,
  normalizedPhone: null,
  ...keys
});

test("rooms without a match key stay apart", () => {
  expect(groupRooms([createRoom("!a"), createRoom("!b")])).toEqual([
    ["!a"],
    ["!b"]
  ]);
});

test("a chain of phone and contact matches forms one group", () => {
  const rooms = [
    createRoom("!c", { contactKey: "signal 1" }),
    createRoom("!b", {
      contactKey: "signal 1",
      normalizedPhone: "+4915550000001"
    }),
    createRoom("!a", {
      contactKey: "whatsapp 2",
      normalizedPhone: "+4915550000001"
    })
  ];

  expect(groupRooms(rooms)).toEqual([["!a", "!b", "!c"]]);
});
