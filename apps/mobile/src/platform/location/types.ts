import type { Coordinates, Position } from "@sheaf/core/location";
import type { ComponentType } from "react";

export interface LocationCapabilities {
  /** Needs the `location` permission. Rejects if the device has no fix. */
  getCurrentPosition: () => Promise<Position>;
  /** Rejects if no maps app is installed. */
  openMapsApp: (coordinates: Coordinates) => Promise<void>;
  /** Fills its parent and requests map tiles. Null on a platform without a map provider. */
  LocationMap: ComponentType<Coordinates> | null;
}
