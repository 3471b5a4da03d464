import { findGhost, getDefaultGhostId, isDefaultGhostId } from "./ghost-id";

const BOT_ID = "@signalbot:example.org";

test("capitals, underscores and other bytes of a remote ID are escaped", () => {
  expect(getDefaultGhostId(BOT_ID, "A_b:ü")).toBe(
    "@signal__a__b=3a=c3=bc:example.org"
  );
});

test("a ghost is found under a custom prefix", () => {
  expect(findGhost(["@wa_149:example.org", "@wa_49:example.org"], "49")).toBe(
    "@wa_49:example.org"
  );
});

test("a user of another server is not a ghost", () => {
  expect(isDefaultGhostId(BOT_ID, "@signal_1:example.com")).toBe(false);
});
