import { pick } from "@react-native-documents/picker";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { mediaPicker } from "./media-picker";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}));
jest.mock("@react-native-documents/picker", () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error: object) => "code" in error
}));

test("corrects the image/jpg type that the picker reports on iOS", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: "file:///a.jpg", fileName: "a.jpg", type: "image/jpg" }]
  });

  expect(await mediaPicker.pickFromLibrary()).toMatchObject([
    { mimeType: "image/jpeg" }
  ]);
});

test("converts a video's duration to milliseconds", async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ assets: [{ uri: "file:///a.mp4", duration: 2.5 }] });

  expect(await mediaPicker.captureMedia("video")).toMatchObject([
    { durationMs: 2500 }
  ]);
});

test("rejects if the camera is unavailable", async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: "camera_unavailable" });

  await expect(mediaPicker.captureMedia("photo")).rejects.toThrow(
    "camera_unavailable"
  );
});

test("a cancelled document picker gives no files", async () => {
  jest.mocked(pick).mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await mediaPicker.pickDocuments()).toEqual([]);
});
