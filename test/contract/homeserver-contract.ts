import { createDeployment, type Deployment } from "../bridges";
import type { AppserviceRegistration, TestHomeserver } from "../homeserver";
import { createFixtures } from "./fixtures";
import { defineAccountDataTests } from "./suites/account-data";
import { defineAppserviceTests } from "./suites/appservices";
import { defineAuthenticationTests } from "./suites/authentication";
import { defineCrossSigningTests } from "./suites/cross-signing";
import { defineDeviceKeyTests } from "./suites/device-keys";
import { defineDeviceTests } from "./suites/devices";
import { defineHistoryTests } from "./suites/history";
import { defineKeyBackupTests } from "./suites/key-backup";
import { defineLazyLoadingTests } from "./suites/lazy-loading";
import { defineMediaTests } from "./suites/media";
import { defineMembershipTests } from "./suites/membership";
import { defineNotificationTests } from "./suites/notifications";
import { defineProfileTests } from "./suites/profiles";
import { defineReceiptTests } from "./suites/receipts";
import { defineSendingTests } from "./suites/sending";
import { defineStateTests } from "./suites/state";
import { defineSyncTests } from "./suites/sync";
import { defineToDeviceTests } from "./suites/to-device";

/** The behavior that the fake homeserver must share with Synapse. */
export function defineHomeserverContract(
  startServer: (
    appservices: AppserviceRegistration[]
  ) => Promise<TestHomeserver>
): void {
  let deployment: Deployment<TestHomeserver>;
  const fixtures = createFixtures(() => deployment);

  beforeAll(async () => {
    deployment = await createDeployment(startServer, {
      phoneNumbersInProfiles: true
    });
  });
  afterAll(() => deployment?.close());

  describe("authentication", () => defineAuthenticationTests(fixtures));
  describe("sync", () => defineSyncTests(fixtures));
  describe("lazy-loaded members", () => defineLazyLoadingTests(fixtures));
  describe("history", () => defineHistoryTests(fixtures));
  describe("sending", () => defineSendingTests(fixtures));
  describe("room state", () => defineStateTests(fixtures));
  describe("membership", () => defineMembershipTests(fixtures));
  describe("receipts and typing", () => defineReceiptTests(fixtures));
  describe("notification counts and push rules", () =>
    defineNotificationTests(fixtures));
  describe("account data", () => defineAccountDataTests(fixtures));
  describe("profiles", () => defineProfileTests(fixtures));
  describe("media", () => defineMediaTests(fixtures));
  describe("appservices", () => defineAppserviceTests(fixtures));
  describe("devices", () => defineDeviceTests(fixtures));
  describe("to-device events", () => defineToDeviceTests(fixtures));
  describe("device keys", () => defineDeviceKeyTests(fixtures));
  describe("cross-signing", () => defineCrossSigningTests(fixtures));
  describe("key backup", () => defineKeyBackupTests(fixtures));
}
