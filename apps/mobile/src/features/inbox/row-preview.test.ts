import { parseAttachment } from "@sheaf/core/media";
import type { InboxThread, Snippet } from "@sheaf/core/threads";
import { buildRowPreview } from "./row-preview";

const SNIPPET: Snippet = {
  kind: "text",
  body: "Hello",
  details: null,
  direction: "inbound",
  senderName: "Mira",
  sendState: "sent"
};

function buildPreview(overrides: Partial<InboxThread>) {
  return buildRowPreview({
    kind: "direct",
    snippet: SNIPPET,
    draft: null,
    unread: 0,
    ...overrides
  });
}

test("a message of several lines becomes one", () => {
  const snippet = { ...SNIPPET, body: "\nMilk\n\nEggs" };

  expect(buildPreview({ snippet })).toEqual({ text: "Milk Eggs" });
});

test("a voice message has its duration", () => {
  const details = parseAttachment(
    { url: "mxc://example.org/voice", info: { duration: 14_000 } },
    null
  );
  const snippet: Snippet = { ...SNIPPET, kind: "voice", details };

  expect(buildPreview({ snippet }).text).toBe("Voice message 0:14");
});

test.each([
  ["Mira", "Mira"],
  ["Tomás Ribeiro", "Tomás"],
  ["Dr. Weber", "Dr. Weber"],
  ["+49 1555 0000001", "+49 1555 0000001"]
])("a group names the sender %s as %s", (senderName, expectedName) => {
  const snippet = { ...SNIPPET, senderName };

  expect(buildPreview({ kind: "group", snippet }).senderName).toBe(
    expectedName
  );
});

test("an own message has its send state instead of a sender", () => {
  const snippet: Snippet = {
    ...SNIPPET,
    direction: "outbound",
    sendState: "queued"
  };

  expect(buildPreview({ kind: "group", snippet })).toEqual({
    text: "Hello",
    sendState: "queued"
  });
});

test("a draft replaces a message that has been read", () => {
  expect(buildPreview({ draft: "See you" })).toEqual({
    text: "See you",
    isDraft: true
  });
});

test("a draft does not hide an unread message", () => {
  expect(buildPreview({ draft: "See you", unread: 1 })).toEqual({
    text: "Hello"
  });
});

test("a draft does not hide a failed message", () => {
  const snippet: Snippet = {
    ...SNIPPET,
    direction: "outbound",
    sendState: "failed"
  };

  expect(buildPreview({ draft: "See you", snippet })).toEqual({
    text: "Hello",
    sendState: "failed"
  });
});
