import path from "node:path";
import { test as baseTest } from "../../test/e2e/support";
import { captureColorSchemes } from "./capture";
import { emulateDevice } from "./devices";

/** Files are named after the spec, then the state: `thread-offline-dark.png`. */
interface Screenshots {
  captureState(stateName: string): Promise<void>;
  captureStateOnAllDevices(stateName: string): Promise<void>;
}

export const test = baseTest.extend<{ screenshots: Screenshots }>({
  demoOptions: { contactsReply: false },
  screenshots: async ({ page, context }, provideFixture, testInfo) => {
    const featureName = path.basename(testInfo.file, ".spec.ts");
    const cdpSession = await context.newCDPSession(page);
    await emulateDevice(page, cdpSession, "phone");

    function captureState(stateName: string) {
      return captureColorSchemes(page, `${featureName}-${stateName}`);
    }

    async function captureStateOnAllDevices(stateName: string) {
      await captureState(stateName);
      for (const deviceName of ["small-phone", "tablet"] as const) {
        await emulateDevice(page, cdpSession, deviceName);
        await captureState(`${stateName}-${deviceName}`);
      }
      await emulateDevice(page, cdpSession, "phone");
    }

    await provideFixture({ captureState, captureStateOnAllDevices });
  }
});
