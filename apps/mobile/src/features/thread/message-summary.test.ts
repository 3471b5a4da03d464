import type { MessageKind } from "@sheaf/core/messages";
import { summarizeMessage } from "./message-summary";

test.each<[MessageKind, string, string]>([
  ["text", "Hello", "Hello"],
  ["emote", "waves", "Mira waves"],
  ["image", "", "Photo"],
  ["image", "The view", "Photo: The view"],
  ["voice", "recording.ogg", "Voice message"],
  ["file", "lease.pdf", "File: lease.pdf"],
  ["file", "invite.ics", "Calendar event"],
  ["text", "#### Picnic\n\nStart time: Sun, 10 Jan 2027", "Event: Picnic"],
  ["text", "Picnic\nStart time: noon", "Picnic\nStart time: noon"],
  ["poll", "Where to?", "Poll: Where to?"],
  ["location", "Location: Pier 4", "Location: Pier 4"],
  ["undecrypted", "", "Waiting for keys"],
  ["deleted", "", "Message deleted"],
  ["unsupported", "", "Unsupported message"]
])("kind %s with body %j reads %j", (kind, body, expectedText) => {
  expect(summarizeMessage({ kind, body, senderName: "Mira" }).text).toBe(
    expectedText
  );
});

test("translation syntax in a message stays text", () => {
  const body = "$t(inbox.title) {{label}} $& <b>";

  expect(
    summarizeMessage({ kind: "poll", body, senderName: "Mira" }).text
  ).toBe(`Poll: ${body}`);
});
