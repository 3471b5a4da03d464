import { Platform } from "react-native";
import { permissions } from "./permissions";

jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock")
);

const { request, requestMultiple } = jest.requireMock(
  "react-native-permissions"
);

test.each([
  ["granted", true],
  ["limited", true],
  ["denied", false],
  ["blocked", false],
  ["unavailable", false]
])("the status %s resolves with %s", async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await permissions.requestPermission("camera")).toBe(expected);
});

test.each([
  ["ios", "ios.permission.CAMERA"],
  ["android", "android.permission.CAMERA"]
] as const)("on %s the camera is %s", async (os, expectedPermission) => {
  jest.replaceProperty(Platform, "OS", os);

  await permissions.requestPermission("camera");

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

test("on Android the approximate location is enough", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  requestMultiple.mockResolvedValueOnce({
    "android.permission.ACCESS_COARSE_LOCATION": "granted",
    "android.permission.ACCESS_FINE_LOCATION": "denied"
  });
  request.mockResolvedValue("denied");

  expect(await permissions.requestPermission("location")).toBe(true);
});
