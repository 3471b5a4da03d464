import { App } from "@sheaf/mobile/src/app/App";
import {
  startAppServices,
  type AppServices
} from "@sheaf/mobile/src/app/app-services";
import { render, screen } from "@testing-library/react-native";
import { createTestAppPlatform, type TestAppPlatform } from "./app-platform";

const servicesByPlatform = new Map<TestAppPlatform, AppServices>();

afterEach(async () => {
  for (const platform of servicesByPlatform.keys()) {
    await closeApp(platform);
    servicesByPlatform.delete(platform);
    platform.deleteDataDirectory();
  }
});

/** Starts the app's services on `platform`, and stops them after the test. */
export function startTestServices(platform: TestAppPlatform): AppServices {
  const services = startAppServices(platform);
  servicesByPlatform.set(platform, services);
  return services;
}

/** Renders the real app on `platform`, and closes it after the test. */
export function renderApp(
  platform = createTestAppPlatform(),
  services = startTestServices(platform)
): TestAppPlatform {
  render(<App services={services} />);
  return platform;
}

/** Resolves once the session has closed. Call `renderApp(platform)` next to simulate a restart. */
export async function closeApp(platform: TestAppPlatform): Promise<void> {
  if (!screen.isDetached) screen.unmount();
  await servicesByPlatform.get(platform)?.stopServices();
}
