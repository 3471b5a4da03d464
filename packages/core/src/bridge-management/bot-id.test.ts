import { parseBotUserId } from "./bot-id";

const OWN_USER_ID = "@ana:example.org";

test.each([
  "@wabot:example.org",
  " @WaBot:Example.ORG\n",
  "wabot",
  "wabot@example.org",
  "\u200e@wabot:example.org",
  "https://matrix.to/#/@wabot:example.org"
])("%j is the bot's ID", text => {
  expect(parseBotUserId(text, OWN_USER_ID)).toBe("@wabot:example.org");
});

test.each([
  ["WhatsApp bridge bot", "invalidId"],
  ["@wabot:example.com", "otherServer"],
  ["@wabot:example.org.example.com", "otherServer"],
  ["ana", "ownAccount"]
])("%j is refused as %s", (text, reason) => {
  expect(() => parseBotUserId(text, OWN_USER_ID)).toThrow(reason);
});
