import { readdirSync } from "node:fs";
import { darkTheme } from "@sheaf/mobile/src/theme";
import {
  fireEvent,
  screen,
  waitFor,
  within
} from "@testing-library/react-native";
import { startTestDeployment } from "../support/test-deployment";
import {
  ACCOUNT,
  closeApp,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  setAppState,
  startEmptyHomeserver,
  USER_ID
} from "./support";
import { openThread } from "./support/chat";

async function openSettings() {
  const server = await startEmptyHomeserver();
  const platform = await renderSignedInApp(server, ACCOUNT);
  await openTab("Settings");
  return { server, platform };
}

async function selectAppearance(name: string) {
  await pressButton("Appearance");
  fireEvent.press(screen.getByRole("radio", { name }));
}

async function confirmSignOut() {
  await pressButton("Sign out");
  fireEvent.press(
    within(screen.getByTestId("modal-sheet")).getByRole("button", {
      name: "Sign out"
    })
  );
}

test("Settings shows the account and the app version", async () => {
  await openSettings();

  expect(await screen.findByText("Ana Keller")).toBeOnTheScreen();
  expect(screen.getByText(USER_ID)).toBeOnTheScreen();
  expect(screen.getByText("Sheaf 1.2.3")).toBeOnTheScreen();
});

test("a profile that failed to load appears once the server is reachable", async () => {
  const server = await startEmptyHomeserver();
  server.faults.dropRequest({ path: `/profile/${USER_ID}`, times: Infinity });
  const platform = await renderSignedInApp(server, ACCOUNT);
  await openTab("Settings");
  await waitFor(() =>
    expect(platform.logEntries.map(entry => entry.event)).toContain(
      "ownProfile.failed"
    )
  );

  server.faults.clear();
  platform.clock.advanceTime(60_000);

  expect(await screen.findByText("Ana Keller")).toBeOnTheScreen();
});

test("a message's time follows a change to the device's 24-hour setting", async () => {
  const { homeserver, account, bridges } = await startTestDeployment();
  const chat = await bridges.signal.createDirectChat({ name: "Mira" });
  await chat.contact.sendText("Hello", {
    timestamp: Date.parse("2024-03-17T18:42")
  });
  const platform = await renderSignedInApp(homeserver, account);
  await openThread("Mira");
  await screen.findByLabelText(/^Mira, Hello.*6:42 PM/);
  setAppState("background");

  jest.mocked(platform.uses24HourClock).mockReturnValue(true);
  setAppState("active");

  await screen.findByLabelText(/^Mira, Hello.*18:42/);
  expect(
    screen.queryAllByText(/6:42 PM/, { includeHiddenElements: true })
  ).toEqual([]);
});

describe("Appearance", () => {
  const darkTextStyle = { color: darkTheme.colors.textPrimary };

  test("applies at once", async () => {
    await openSettings();

    await selectAppearance("Dark");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle(
      darkTextStyle
    );
  });

  test("also applies to native views", async () => {
    const { platform } = await openSettings();

    await selectAppearance("Dark");

    expect(platform.setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  test("is kept across a restart", async () => {
    const { platform } = await openSettings();
    await selectAppearance("Dark");

    await closeApp(platform);
    renderApp(platform);

    expect(await screen.findByRole("heading", { name: "Inbox" })).toHaveStyle(
      darkTextStyle
    );
  });
});

describe("Licenses", () => {
  test("a search leads to a component's license", async () => {
    await openSettings();
    await pressButton("Licenses");

    await fillField("Search by name or license", " sqlcipher");
    await pressButton("SQLCipher, BSD-3-Clause");

    expect(await screen.findByText("Copyright ZETETIC LLC")).toBeOnTheScreen();
    expect(screen.getByText(/^Redistribution and use/)).toBeOnTheScreen();
  });
});

describe("Diagnostic log", () => {
  async function openLogWithEntry() {
    const { platform } = await openSettings();
    platform.logger.warn("test.failed", new TypeError("Private"), { count: 2 });
    await pressButton("Diagnostic log");
    await screen.findByText("TypeError count=2");
    return platform;
  }

  test("shares nothing when it opens", async () => {
    const { sharing } = await openLogWithEntry();

    expect(sharing.shareFile).not.toHaveBeenCalled();
  });

  test("shares the versions and the entries that it shows", async () => {
    const { sharing, mediaStore } = await openLogWithEntry();

    await pressButton("Share log");

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    const [{ uri }] = jest.mocked(sharing.shareFile).mock.calls[0]!;
    expect(mediaStore.files.get(uri)?.toString()).toMatch(
      /^Sheaf 1\.2\.3, Android 15, Test phone\n.*Z warn test\.failed TypeError count=2/s
    );
  });
});

describe("Sign out", () => {
  test("wipes the database, media, secrets and settings", async () => {
    const { platform } = await openSettings();
    await selectAppearance("Dark");
    platform.mediaStore.files.set("file:///media/avatar", Buffer.from("image"));

    await confirmSignOut();

    await screen.findByLabelText("Server address");
    expect(readdirSync(platform.dataDirectory)).toEqual([]);
    expect(platform.mediaStore.files.size).toBe(0);
    expect(platform.secretStore.secrets.size).toBe(0);
    expect(platform.settings.size).toBe(0);
  });

  test("works without the server", async () => {
    const { server } = await openSettings();
    server.faults.setReachable(false);

    await confirmSignOut();

    expect(await screen.findByLabelText("Server address")).toBeOnTheScreen();
  });

  test("reports a wipe that failed", async () => {
    const { platform } = await openSettings();
    jest
      .spyOn(platform.mediaStore, "deleteAllFiles")
      .mockRejectedValue(new Error("The directory is read-only"));

    await confirmSignOut();

    expect(await screen.findByText("Storage not available")).toBeOnTheScreen();
  });

  test("does nothing if the user cancels", async () => {
    const { server } = await openSettings();
    await pressButton("Sign out");

    await pressButton("Cancel");

    expect(screen.queryByText("Sign out?")).toBeNull();
    expect(server.findRequests({ path: "/logout" })).toEqual([]);
  });
});
