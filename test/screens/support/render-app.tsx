import { createSessionManager } from "@sheaf/core/session";
import { App } from "@sheaf/mobile/src/app/App";
import { render, screen, waitFor } from "@testing-library/react-native";
import { createTestAppPlatform, type TestAppPlatform } from "./app-platform";

const usedPlatforms = new Set<TestAppPlatform>();

afterEach(async () => {
  for (const platform of usedPlatforms) {
    usedPlatforms.delete(platform);
    await closeApp(platform);
    platform.deleteDataDirectory();
  }
});

/** Starts the real app on `platform`, and closes it after the test. */
export function renderApp(platform = createTestAppPlatform()): TestAppPlatform {
  usedPlatforms.add(platform);
  render(
    <App platform={platform} sessionManager={createSessionManager(platform)} />
  );
  return platform;
}

/** Resolves once the session has closed. Call `renderApp(platform)` next to simulate a restart. */
export async function closeApp(platform: TestAppPlatform): Promise<void> {
  screen.unmount();
  await waitFor(() => expect(platform.openDatabases.size).toBe(0));
}
