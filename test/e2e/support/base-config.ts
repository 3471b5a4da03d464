import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true })
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found. Put one of ${CHROMIUM_COMMANDS.join(", ")} on PATH, or set CHROMIUM_PATH.`
    );
  }
  return executablePath;
}

/** The settings that the end-to-end tests and the screenshots share. */
export const baseConfig = defineConfig({
  globalSetup: require.resolve("./global-setup"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, emulating one costs more than software compositing.
      args: ["--disable-gpu"]
    },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB"
  }
});
