import path from "node:path";
import { test as baseTest } from "../../test/e2e/support";
import { captureColorSchemes, waitForIdleDom } from "./capture";
import { emulateDevice, type DeviceName } from "./devices";

const DEFAULT_DEVICE_NAMES: DeviceName[] = ["phone", "small-phone", "tablet"];

interface Screenshots {
  /**
   * Writes files named after the spec, the state and the device, such as
   * `thread-offline-tablet-dark.png`, and then emulates the phone again.
   */
  captureState(stateName: string, deviceNames?: DeviceName[]): Promise<void>;
}

export const test = baseTest.extend<{ screenshots: Screenshots }>({
  demoOptions: { contactsReply: false },
  screenshots: async ({ page, context }, provideFixture, testInfo) => {
    const featureName = path.basename(testInfo.file, ".spec.ts");
    const cdpSession = await context.newCDPSession(page);
    await emulateDevice(page, cdpSession, "phone");

    await provideFixture({
      async captureState(stateName, deviceNames = DEFAULT_DEVICE_NAMES) {
        for (const deviceName of deviceNames) {
          await emulateDevice(page, cdpSession, deviceName);
          await captureColorSchemes(
            page,
            `${featureName}-${stateName}-${deviceName}`
          );
        }
        await emulateDevice(page, cdpSession, "phone");
        await waitForIdleDom(page);
      }
    });
  }
});
