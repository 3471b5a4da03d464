import { formatCoordinates } from "@sheaf/core/location";
import { systemClock } from "@sheaf/core/runtime";
import type { LocationCapabilities } from "@sheaf/mobile/src/platform/location/types";

const FIX_DURATION_MS = 1500;

/** A fixed position in Berlin and, as on Android, no map view. */
export const location: LocationCapabilities = {
  async getCurrentPosition() {
    await systemClock.waitFor(FIX_DURATION_MS);
    // Going offline in the browser's tools shows the failure state.
    if (!navigator.onLine)
      throw new Error("No position while navigator.onLine is false");
    return { latitude: 52.49871, longitude: 13.41852, accuracyMeters: 12 };
  },
  async openMapsApp(coordinates) {
    window.open(`geo:${formatCoordinates(coordinates, ",")}`);
  },
  LocationMap: null
};
