import { createMemorySettingsStore } from "../../../../../test/fakes/memory-settings-store";
import { setAppState } from "../../../../../test/screens/support/app-state";
import type { AuthenticationResult } from "../../platform/types";
import { createAppLock } from "./app-lock";

const MINUTE_MS = 60_000;

let nowTs = 0;

function createPlatform() {
  return {
    authenticateUser: jest.fn(
      async (): Promise<AuthenticationResult> => "authenticated"
    ),
    clock: { getTime: () => nowTs, waitFor: jest.fn() },
    setAppPreviewHidden: jest.fn(),
    settingsStore: createMemorySettingsStore(new Map())
  };
}

async function createEnabledLock(delayMinutes = 0) {
  const platform = createPlatform();
  const appLock = createAppLock(platform);
  await appLock.setEnabled(true);
  appLock.setDelay(delayMinutes);
  return { appLock, platform };
}

function leaveAppFor(durationMs: number) {
  setAppState("background");
  nowTs += durationMs;
  setAppState("active");
}

test("never locks by default", () => {
  const appLock = createAppLock(createPlatform());

  leaveAppFor(MINUTE_MS);

  expect(appLock.status.getValue()).toBe("unlocked");
});

test.each(["cancelled", "noScreenLock"] as const)(
  "stays off if the prompt's result is %s",
  async result => {
    const platform = createPlatform();
    platform.authenticateUser.mockResolvedValue(result);
    const appLock = createAppLock(platform);

    await appLock.setEnabled(true);

    expect(appLock.isEnabled.getValue()).toBe(false);
  }
);

test("stays on if the prompt for turning it off is cancelled", async () => {
  const { appLock, platform } = await createEnabledLock();
  platform.authenticateUser.mockResolvedValue("cancelled");

  await appLock.setEnabled(false);

  expect(appLock.isEnabled.getValue()).toBe(true);
});

test("hides the app switcher's preview while it is on", async () => {
  const { platform } = await createEnabledLock();

  expect(platform.setAppPreviewHidden).toHaveBeenLastCalledWith(true);
});

test.each([
  [0, 0, "locked"],
  [1, MINUTE_MS - 1, "unlocked"],
  [1, MINUTE_MS, "locked"],
  [60, -1, "locked"]
])(
  "with a delay of %i min, a return after %i ms is %s",
  async (delayMinutes, durationMs, expected) => {
    const { appLock } = await createEnabledLock(delayMinutes);

    leaveAppFor(durationMs);

    expect(appLock.status.getValue()).toBe(expected);
  }
);

test("a new process starts locked, whatever the delay", async () => {
  const { platform } = await createEnabledLock(60);

  expect(createAppLock(platform).status.getValue()).toBe("locked");
});

test("a short absence does not unlock a locked app", async () => {
  const { appLock } = await createEnabledLock(1);
  leaveAppFor(MINUTE_MS);

  leaveAppFor(1);

  expect(appLock.status.getValue()).toBe("locked");
});

test("an inactive app is covered, and returns without a prompt", async () => {
  const { appLock } = await createEnabledLock();
  const statuses: string[] = [];
  appLock.status.subscribe(status => statuses.push(status));

  setAppState("inactive");
  setAppState("active");

  expect(statuses).toEqual(["covered", "unlocked"]);
});

test.each([
  ["authenticated", "unlocked"],
  ["noScreenLock", "unlocked"],
  ["cancelled", "locked"]
] as const)("the result %s leaves the app %s", async (result, expected) => {
  const { appLock, platform } = await createEnabledLock();
  leaveAppFor(1);
  platform.authenticateUser.mockResolvedValue(result);

  await appLock.unlockApp();

  expect(appLock.status.getValue()).toBe(expected);
});

test.each([
  [100, "unlocked"],
  [MINUTE_MS, "locked"]
])(
  "after a success in the background, a return %i ms later is %s",
  async (durationMs, expected) => {
    const { appLock, platform } = await createEnabledLock();
    leaveAppFor(1);
    platform.authenticateUser.mockImplementation(async () => {
      setAppState("background");
      return "authenticated";
    });
    await appLock.unlockApp();

    nowTs += durationMs;
    setAppState("active");

    expect(appLock.status.getValue()).toBe(expected);
  }
);
