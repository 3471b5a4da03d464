import type { BridgeLogin } from "../bridges";
import { getCheckIntervalMs } from "./status-schedule";

const DAY_MS = 24 * 60 * 60 * 1000;

function countChecksInFirstDay(state: BridgeLogin["state"]) {
  const bridge = {
    state,
    isResponding: true,
    logins: [{ loginId: "1", name: "Ana", state, lastError: null }]
  };
  let checkCount = 0;
  for (
    let elapsedMs = 0;
    elapsedMs < DAY_MS;
    elapsedMs += getCheckIntervalMs(bridge, checkCount)
  )
    checkCount += 1;
  return checkCount;
}

test.each([
  ["connected", 2],
  ["error", 6],
  ["connecting", 8]
] as const)(
  "a bridge that stays %s is asked %i times in a day",
  (state, expected) => {
    expect(countChecksInFirstDay(state)).toBe(expected);
  }
);
