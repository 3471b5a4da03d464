import { formatCoordinates } from "@sheaf/core/location";
import { Linking } from "react-native";
import NativeLocation from "../../../specs/NativeLocation";
import { findPosition } from "./find-position";
import type { LocationCapabilities } from "./types";

/** Android. Metro resolves native-location.ios.ts on iOS, whose libraries throw on import here. */
export const nativeLocation: LocationCapabilities = {
  getCurrentPosition: () => findPosition(NativeLocation),
  async openMapsApp(coordinates) {
    const point = formatCoordinates(coordinates, ",");
    // Without `q`, a maps app centres on the point but shows no marker.
    await Linking.openURL(`geo:${point}?q=${point}`);
  },
  LocationMap: null
};
