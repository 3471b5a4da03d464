import { act, render, waitFor } from "@testing-library/react-native";
import { AndroidCodeScanner } from "./AndroidCodeScanner";
import { IosCodeScanner } from "./IosCodeScanner";

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => "value" in object
}));

const { Camera, useObjectOutput } = jest.requireMock(
  "react-native-vision-camera"
);

/** The modules of a QR code for "12345", one row per number. */
const CODE_ROWS = [
  0x1fd97f, 0x104241, 0x17545d, 0x17455d, 0x17575d, 0x104d41, 0x1fd57f,
  0x001f00, 0x13ebd1, 0x06991f, 0x11c9f2, 0x1f65a5, 0x1070ee, 0x1c7300,
  0x0a317f, 0x0a9841, 0x1dc95d, 0x1a9c5d, 0x07cc5d, 0x0d6441, 0x1c737f
];
const MODULE_SIZE_PX = 16;
const MARGIN_MODULE_COUNT = 4;

function drawCode(sizePx: number) {
  const pixels = new Uint32Array(sizePx * sizePx).map((_, index) => {
    const [column, row] = [index % sizePx, index / sizePx].map(
      offset => Math.floor(offset / MODULE_SIZE_PX) - MARGIN_MODULE_COUNT
    );
    const isDark = column >= 0 && (CODE_ROWS[row] >> column) & 1;
    return isDark ? 0xff000000 : 0xffffffff;
  });
  return { buffer: pixels.buffer, width: sizePx, height: sizePx };
}

function createImage(width: number, height: number) {
  return {
    width,
    height,
    cropAsync: async (
      left: number,
      top: number,
      right: number,
      bottom: number
    ) => createImage(right - left, bottom - top),
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage(newWidth, newHeight),
    toRawPixelDataAsync: async () => drawCode(width),
    dispose() {}
  };
}

function startAndroidScanner(takeSnapshot: () => Promise<unknown>) {
  const props = { onCodeScanned: jest.fn(), onError: jest.fn() };
  render(<AndroidCodeScanner {...props} />);
  const [{ ref, onPreviewStarted }] = Camera.mock.lastCall;
  ref.current = { takeSnapshot };
  act(onPreviewStarted);
  return props;
}

test("Android decodes a QR code from a snapshot of the preview", async () => {
  const { onCodeScanned } = startAndroidScanner(async () =>
    createImage(1080, 2400)
  );

  await waitFor(() => expect(onCodeScanned).toHaveBeenCalledWith("12345"));
});

test("Android reports a snapshot that fails", async () => {
  const error = new Error("PreviewView isn't ready yet");

  const { onError } = startAndroidScanner(() => Promise.reject(error));

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

test("iOS reports the value of a detected code", () => {
  const onCodeScanned = jest.fn();
  render(<IosCodeScanner onCodeScanned={onCodeScanned} onError={jest.fn()} />);

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { type: "qr", value: "12345" }
  ]);

  expect(onCodeScanned).toHaveBeenCalledWith("12345");
});
