import type { Position } from "@sheaf/core/location";
import { findPosition } from "./find-position";

const GPS_POSITION = { latitude: 52.52, longitude: 13.405, accuracyMeters: 5 };
const NETWORK_POSITION = { ...GPS_POSITION, accuracyMeters: 800 };

function createLocationModule(
  positionsByProvider: Record<string, Position | null>
) {
  return {
    getEnabledProviders: async () => Object.keys(positionsByProvider),
    getCurrentPosition: async (provider: string) =>
      positionsByProvider[provider] ?? null
  };
}

test("prefers GPS to the network provider", async () => {
  const locationModule = createLocationModule({
    network: NETWORK_POSITION,
    gps: GPS_POSITION
  });

  expect(await findPosition(locationModule)).toBe(GPS_POSITION);
});

test("uses the network provider when GPS has no fix", async () => {
  const locationModule = createLocationModule({
    gps: null,
    network: NETWORK_POSITION
  });

  expect(await findPosition(locationModule)).toBe(NETWORK_POSITION);
});

test("rejects when only the passive provider is enabled", async () => {
  const locationModule = createLocationModule({ passive: GPS_POSITION });

  await expect(findPosition(locationModule)).rejects.toThrow("No position");
});
