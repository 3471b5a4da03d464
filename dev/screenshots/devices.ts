import type { CDPSession, Page } from "@playwright/test";

/** Viewport sizes and safe-area insets, in dp. */
const devices = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  "small-phone": { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  tablet: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } }
};

export type DeviceName = keyof typeof devices;

export async function emulateDevice(
  page: Page,
  cdpSession: CDPSession,
  deviceName: DeviceName
) {
  const { insets, ...viewport } = devices[deviceName];
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}
