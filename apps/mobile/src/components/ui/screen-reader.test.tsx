import { render, renderHook, act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Banner } from "./Banner";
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

  test("reads a snackbar", () => {
    const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider });

    act(() => result.current({ message: "Copied" }));

    expect(listAnnouncements()).toEqual(["Copied"]);
  });
});
