import { parseResolvedRemoteId, parseStartedRoomId } from "./lookup-replies";

test("a room link in the contact's name is not the started chat", () => {
  const reply = {
    body: "Created chat with `1` / Ana: Ana",
    formattedBody:
      'Created chat with <code>1</code> / <a href="https://matrix.to/#/%21injected">Ana</a>: <a href="https://matrix.to/#/%21portal:example.org?via=example.org">Ana</a>'
  };

  expect(parseStartedRoomId(reply)).toBe("!portal:example.org");
});

test("a room link in any other reply is ignored", () => {
  const reply = {
    body: "Failed to resolve identifier",
    formattedBody: '<a href="https://matrix.to/#/%21other">Room</a>'
  };

  expect(parseStartedRoomId(reply)).toBeNull();
});

test("a code span in the contact's name is not the remote ID", () => {
  expect(parseResolvedRemoteId({ body: "Found `lid-1` / Found `lid-2`" })).toBe(
    "lid-1"
  );
});
