import { formatConversation } from "./conversation";

const QUESTION = {
  kind: "text",
  direction: "inbound",
  body: "Lunch?"
} as const;

test("each message is one line, oldest first", () => {
  expect(
    formatConversation([
      QUESTION,
      { ...QUESTION, direction: "outbound", body: "Hi\nthere" }
    ])
  ).toBe("Me: Hi there\nThem: Lunch?");
});

test.each([
  { kind: "voice" },
  { kind: "location" },
  { kind: "file" },
  { direction: "system" }
] as const)("a message with %j is left out", fields => {
  expect(formatConversation([QUESTION, { ...QUESTION, ...fields }])).toBe(
    "Them: Lunch?"
  );
});

test.each([
  "@signal_4915550000001:example.org",
  "@ana:localhost:8448",
  "!abc:example.org",
  "!31hneApxJ_1o-63DmFrpeqnkFfWppnzWso1JvH3ogLM",
  "$Rqnc-F-dvnEYJTyHq_iKxU2bZ1CI92-kuZq3a5lr5Zg",
  "%40ana%3Aexample.org",
  "#family:example.org",
  "https://matrix.to/#/%40ana%3Aexample.org",
  "matrix:u/ana:example.org"
])("%s is removed", id => {
  expect(
    formatConversation([{ ...QUESTION, body: `Ask ${id} at 12:30` }])
  ).toBe("Them: Ask [ID] at 12:30");
});

test("a time is not taken for a user ID", () => {
  expect(formatConversation([{ ...QUESTION, body: "Dinner @7:30?" }])).toBe(
    "Them: Dinner @7:30?"
  );
});

test("a thread that the user has answered needs no reply", () => {
  expect(
    formatConversation([{ ...QUESTION, direction: "outbound" }, QUESTION])
  ).toBeNull();
});
