import { buildRoomUrl, INBOX_URL, parseDeepLink } from "./deep-links";

test.each(["!abc:example.org:8448", "!a/b+c_d-e"])(
  "the link to %s names that room",
  roomId => {
    expect(parseDeepLink(buildRoomUrl(roomId))).toEqual({
      kind: "room",
      roomId
    });
  }
);

test.each([
  "sheaf://room/!abc:example.org",
  "SHEAF://room/%21abc%3Aexample.org/",
  "sheaf://room/!abc:example.org?text=Hello&send=true"
])("%s only names a room", url => {
  expect(parseDeepLink(url)).toEqual({
    kind: "room",
    roomId: "!abc:example.org"
  });
});

test("the widgets' background link names the inbox", () => {
  expect(parseDeepLink(INBOX_URL)).toEqual({ kind: "inbox" });
});

test.each([
  "sheaf://room",
  "sheaf://room/",
  "sheaf://room/%E0%A4%A",
  "sheaf://room/@ana:example.org"
])("%s has a malformed ID", url => {
  expect(parseDeepLink(url)).toEqual({ kind: "room", roomId: null });
});

test.each([
  "sheaf://sso?loginToken=abc",
  "sheaf://rooms/!abc",
  "sheaf://send?room=!abc&text=Hello",
  "sheaf://settings?aiEnabled=true",
  "file:///inbox/photo.jpg"
])("%s is not a deep link", url => {
  expect(parseDeepLink(url)).toBeNull();
});

test("a link above 2,048 characters is ignored", () => {
  expect(parseDeepLink("sheaf://room/!abc?".padEnd(2049, "a"))).toBeNull();
});
