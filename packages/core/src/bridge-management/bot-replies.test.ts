import { parseCommandPrefix, parseLoginList } from "./bot-replies";

describe("parseLoginList", () => {
  test("reads one login per line", () => {
    const body =
      "* `49155` (+49155) - `CONNECTED`\n* `74339` (Sam (work)) - `BAD_CREDENTIALS`";

    expect(parseLoginList(body)).toMatchObject([
      { loginId: "49155", name: "+49155", state: "connected" },
      { loginId: "74339", name: "Sam (work)", state: "error" }
    ]);
  });

  test("takes a login without a name or a state as connected", () => {
    expect(parseLoginList("* `49155` () - ``")).toMatchObject([
      { name: "49155", state: "connected" }
    ]);
  });

  test.each([
    "Usage: `!wa logout <login ID>`\n\nYour logins:\n\n* `49155` (+49155) - `CONNECTED`",
    "* `qr` - Scan a QR code",
    "Unknown command, use the `help` command for help."
  ])("finds no list in %j", body => {
    expect(parseLoginList(body)).toBeNull();
  });
});

test.each([
  [
    "This is your management room: prefixing commands with `!w` is not required.",
    "!w"
  ],
  ["Hello, I'm a WhatsApp bridge bot.\n\nUse `!wa help` for help.", "!wa"],
  ["Use `help` for help or `login` to log in.", null]
])("the prefix in %j is %j", (body, expected) => {
  expect(parseCommandPrefix(body)).toBe(expected);
});
