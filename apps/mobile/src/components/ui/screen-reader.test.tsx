import {
  act,
  fireEvent,
  render,
  renderHook,
  screen
} from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo, Platform } from "react-native";
import { i18n } from "../../i18n";
import { Banner } from "./Banner";
import { BusyLine } from "./BusyLine";
import { ModalSheet } from "./ModalSheet";
import { SheetHost } from "./SheetHost";
import { SnackbarProvider, useSnackbar } from "./Snackbar";
import { Text } from "./Text";

const announce = jest.spyOn(
  AccessibilityInfo,
  "announceForAccessibilityWithOptions"
);

describe("TalkBack", () => {
  const createScreen = (isSheetVisible: boolean) => (
    <SheetHost>
      <Text>Inbox</Text>
      <ModalSheet
        visible={isSheetVisible}
        title="Appearance"
        onClose={jest.fn()}
      >
        {null}
      </ModalSheet>
    </SheetHost>
  );

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("cannot reach the screen behind a sheet", () => {
    render(createScreen(true));

    expect(screen.queryByText("Inbox")).toBeNull();
  });

  test("reaches the screen again once the sheet has closed", () => {
    render(createScreen(true));

    screen.rerender(createScreen(false));

    expect(screen.getByText("Inbox")).toBeOnTheScreen();
  });
});

describe("VoiceOver", () => {
  const listAnnouncements = () =>
    announce.mock.calls.map(([message]) => message);

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
    announce.mockClear();
  });

  test("reads a banner", () => {
    render(<Banner tone="neutral" icon="time-outline" message="Offline" />);

    expect(listAnnouncements()).toEqual(["Offline"]);
  });

  test("reads a countdown once", () => {
    const createBanner = (message: string) => (
      <Banner
        tone="neutral"
        icon="time-outline"
        message={message}
        spokenMessage="Busy"
      />
    );
    render(createBanner("Retrying in 8 s"));

    screen.rerender(createBanner("Retrying in 7 s"));

    expect(listAnnouncements()).toEqual(["Busy"]);
  });

  test("reads what a spinner waits for", () => {
    render(
      <I18nextProvider i18n={i18n}>
        <BusyLine label="Asking the bridge" />
      </I18nextProvider>
    );

    expect(listAnnouncements()).toEqual(["Asking the bridge"]);
  });

  test("reads a snackbar", () => {
    const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider });

    act(() => result.current({ message: "Copied" }));

    expect(listAnnouncements()).toEqual(["Copied"]);
  });
});

describe("with a screen reader on", () => {
  const flushPromises = () => act(() => Promise.resolve());

  beforeEach(() => {
    jest
      .spyOn(AccessibilityInfo, "isScreenReaderEnabled")
      .mockResolvedValue(true);
  });

  afterEach(() => jest.useRealTimers());

  test("a sheet takes the focus once it has opened", async () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent");
    render(
      <ModalSheet visible title="Appearance" onClose={jest.fn()}>
        {null}
      </ModalSheet>
    );
    await flushPromises();

    fireEvent(screen.getByTestId("modal-sheet"), "change", 0);

    expect(sendEvent).toHaveBeenCalledWith(expect.anything(), "focus");
  });

  test("a snackbar's action is still offered after 20 seconds", async () => {
    const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider });
    await flushPromises();
    jest.useFakeTimers();
    const action = { label: "Undo", onPress: jest.fn() };
    act(() => result.current({ message: "Chat archived", action }));

    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });
});
