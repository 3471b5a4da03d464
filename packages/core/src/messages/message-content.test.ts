import { parseMessageContent } from "./message-content";

const parseRoomMessage = content =>
  parseMessageContent("m.room.message", content);

test("the quoted fallback of a reply is removed", () => {
  const content = {
    msgtype: "m.text",
    body: "> <@mira:example.org> Lunch?\n\nYes",
    "m.relates_to": { "m.in_reply_to": { event_id: "$a" } }
  };

  expect(parseRoomMessage(content).body).toBe("Yes");
});

test("a quotation in a message that is not a reply is kept", () => {
  expect(
    parseRoomMessage({ msgtype: "m.text", body: "> To be\n\nHamlet" }).body
  ).toBe("> To be\n\nHamlet");
});

test.each([
  [{ body: "IMG_1.jpg" }, ""],
  [{ body: "Sunset", filename: "IMG_1.jpg" }, "Sunset"]
])("the photo %j has the caption %j", (content, expectedCaption) => {
  expect(parseRoomMessage({ msgtype: "m.image", ...content }).body).toBe(
    expectedCaption
  );
});
