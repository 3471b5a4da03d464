import type { Snapshot } from "@sheaf/core/companion";
import { createAndroidWidgets } from "@sheaf/mobile/src/platform/companion/android-widgets";
import { AppRegistry, NativeModules, PixelRatio } from "react-native";
import { listProjectFiles } from "../phone-project/project-files";
import { SAMPLE_SNAPSHOTS } from "./sample-snapshots";

// The real library runs, down to its native module.
jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  reactNative.Platform.OS = "android";
  reactNative.NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn()
  };
  return reactNative;
});

interface NativeView {
  props: {
    text?: string;
    fontFamily?: string;
    clickActionData?: { uri: string };
    accessibilityLabel?: string;
  };
  children?: NativeView[];
}

const SMALL = { width: 160, height: 160 };
const MEDIUM = { width: 340, height: 160 };
const LARGE = { width: 340, height: 340 };

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget as Record<
  "getWidgetInfo" | "drawWidgetById",
  jest.Mock
>;
const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockReturnValue();
const getFontScale = jest.spyOn(PixelRatio, "getFontScale");

beforeEach(() => {
  jest.clearAllMocks();
  getFontScale.mockReturnValue(1);
  getWidgetInfo.mockResolvedValue([]);
});

function listViewProps({
  props,
  children = []
}: NativeView): NativeView["props"][] {
  return [props, ...children.flatMap(listViewProps)];
}

const listDrawnProps = () =>
  listViewProps(drawWidgetById.mock.lastCall[0].light);

/** Leaves out the glyphs of the icon font. */
const listDrawnTexts = () =>
  listDrawnProps().flatMap(({ text, fontFamily }) =>
    text && !fontFamily ? text : []
  );

const listDrawnLinks = () =>
  listDrawnProps().flatMap(props => props.clickActionData?.uri ?? []);

async function drawWidget(snapshot: Snapshot, size: typeof SMALL) {
  const drawing = new Promise(resolve =>
    drawWidgetById.mockImplementationOnce(resolve)
  );
  getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, ...size }]);
  await createAndroidWidgets().showSnapshot(snapshot);
  await drawing;
}

test("the small widget shows the total over three avatars", async () => {
  await drawWidget(SAMPLE_SNAPSHOTS.ready, SMALL);

  // The second avatar is a group's icon.
  expect(listDrawnTexts()).toEqual(["8", "unread chats", "M", "J"]);
});

test("a cached avatar replaces the initial", async () => {
  const { ready } = SAMPLE_SNAPSHOTS;
  const row = { ...ready.unreadThreads[0]!, avatarUri: "file:///mira.png" };

  await drawWidget({ ...ready, unreadThreads: [row] }, MEDIUM);

  expect(listDrawnTexts()).not.toContain(row.initial);
  expect(listDrawnProps()).toContainEqual(
    expect.objectContaining({ image: { uri: row.avatarUri } })
  );
});

test("a row shows the name, the snippet and the count", async () => {
  await drawWidget(SAMPLE_SNAPSHOTS.ready, MEDIUM);

  expect(listDrawnTexts().slice(0, 5)).toEqual([
    "Unread · 8",
    "M",
    "Mira Okafor",
    "Are we still on for Friday?",
    "2"
  ]);
});

test("the medium widget links to the inbox and to two threads", async () => {
  await drawWidget(SAMPLE_SNAPSHOTS.ready, MEDIUM);

  expect(listDrawnLinks()).toEqual([
    "sheaf://inbox",
    "sheaf://room/!mira-signal%3Aexample.org",
    "sheaf://room/!climbing%3Aexample.org"
  ]);
});

test("the large widget counts the threads beyond its five rows", async () => {
  await drawWidget(SAMPLE_SNAPSHOTS.ready, LARGE);

  expect(listDrawnTexts().at(-1)).toBe("+3 more");
});

test("large text leaves room for fewer rows", async () => {
  getFontScale.mockReturnValue(2);

  await drawWidget(SAMPLE_SNAPSHOTS.ready, MEDIUM);

  expect(listDrawnLinks()).toHaveLength(2);
});

test("a row has a label for screen readers, which cannot read the bitmap", async () => {
  await drawWidget(SAMPLE_SNAPSHOTS.ready, MEDIUM);

  expect(listDrawnProps().map(props => props.accessibilityLabel)).toContain(
    "Mira Okafor, Signal, 2 unread, Are we still on for Friday?"
  );
});

describe.each([
  ["small", SMALL],
  ["medium", MEDIUM],
  ["large", LARGE]
])("the %s widget", (_sizeName, size) => {
  test.each([
    ["loading", "Unread"],
    ["empty", "All caught up"],
    ["locked", "8 unread chats"],
    ["signedOut", "Sign in to see your chats"],
    ["error", "Open the app to refresh"]
  ] as const)("in the %s state reads %j", async (state, expectedText) => {
    await drawWidget(SAMPLE_SNAPSHOTS[state], size);

    expect(listDrawnTexts().join(" ")).toBe(expectedText);
  });

  test("shows the time of the last update while offline", async () => {
    await drawWidget(SAMPLE_SNAPSHOTS.offline, size);

    expect(listDrawnTexts()).toContainEqual(
      expect.stringMatching(/^Updated \S/)
    );
  });
});

test("a snapshot updates the widgets of every provider class", async () => {
  await createAndroidWidgets().showSnapshot(SAMPLE_SNAPSHOTS.ready);

  const providerPaths = getWidgetInfo.mock.calls.map(
    ([name]) => `android/app/src/main/java/app/sheaf/widget/${name}.kt`
  );
  expect(providerPaths.sort()).toEqual(
    listProjectFiles(/\/widget\/\w+\.kt$/).sort()
  );
});

test("the headless task draws the snapshot that it has asked for", async () => {
  const widgets = createAndroidWidgets();
  widgets.onRefreshRequest(() => widgets.showSnapshot(SAMPLE_SNAPSHOTS.empty));
  const [, getTask] = registerHeadlessTask.mock.lastCall!;

  await getTask()({ widgetAction: "WIDGET_ADDED", widgetId: 1, ...MEDIUM });

  expect(listDrawnTexts()).toEqual(["All caught up"]);
});
