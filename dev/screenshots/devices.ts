import type { CDPSession, Page } from "@playwright/test";

/** Viewport sizes and safe-area insets in dp, and the system's text size. */
const devices = {
  phone: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 1
  },
  "small-phone": {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 16 },
    fontScale: 1.3
  },
  tablet: {
    viewport: { width: 1024, height: 768 },
    insets: { top: 24, bottom: 20 },
    fontScale: 1
  },
  "tablet-portrait": {
    viewport: { width: 768, height: 1024 },
    insets: { top: 24, bottom: 20 },
    fontScale: 1
  }
};

export type DeviceName = keyof typeof devices;

export async function emulateDevice(
  page: Page,
  cdpSession: CDPSession,
  deviceName: DeviceName
) {
  const { viewport, insets, fontScale } = devices[deviceName];
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.evaluate(
    scale => document.documentElement.style.setProperty("--font-scale", scale),
    String(fontScale)
  );
  await page.setViewportSize(viewport);
}
