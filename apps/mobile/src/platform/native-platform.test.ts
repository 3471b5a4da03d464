import "../../../../test/phone-entry/mock-native-code";
import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { createNativePlatform } from "./native-platform";

test("excludes the documents directory from backups at startup", () => {
  createNativePlatform();

  expect(mkdir).toHaveBeenCalledWith(DocumentDirectoryPath, {
    NSURLIsExcludedFromBackupKey: true
  });
});

test("creates two hexadecimal digits per random byte", () => {
  expect(createNativePlatform().createRandomHex(32)).toMatch(/^[0-9a-f]{64}$/);
});

test("names the device by its model", () => {
  expect(createNativePlatform().getDeviceName()).toBe("Pixel 9");
});

test("keeps a setting until all values are deleted", () => {
  const { settingsStore } = createNativePlatform();

  settingsStore.setString("appearance", "dark");
  expect(settingsStore.getString("appearance")).toBe("dark");

  settingsStore.deleteAllValues();
  expect(settingsStore.getString("appearance")).toBeUndefined();
});
