import { formatCoordinates } from "@sheaf/core/location";
import { systemClock } from "@sheaf/core/runtime";
import type { LocationCapabilities } from "@sheaf/mobile/src/platform/location/types";

const FIX_DURATION_MS = 1000;

/** Set `sessionStorage.positionFix` to "pending", "failed" or "approximate" to preview that state. */
const readFixSetting = () => sessionStorage.getItem("positionFix");

/** A fixed position in Berlin and, as on Android, no map view. */
export const location: LocationCapabilities = {
  async getCurrentPosition() {
    do await systemClock.waitFor(FIX_DURATION_MS);
    while (readFixSetting() === "pending");
    if (readFixSetting() === "failed") throw new Error("positionFix is failed");
    const accuracyMeters = readFixSetting() === "approximate" ? 2000 : 12;
    return { latitude: 52.49871, longitude: 13.41852, accuracyMeters };
  },
  async openMapsApp(coordinates) {
    window.open(`geo:${formatCoordinates(coordinates, ",")}`);
  },
  LocationMap: null
};
