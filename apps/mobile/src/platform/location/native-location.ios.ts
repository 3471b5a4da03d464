import { formatCoordinates } from "@sheaf/core/location";
import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { createElement } from "react";
import { Linking } from "react-native";
import { LocationMap } from "./LocationMap.ios";
import type { LocationCapabilities } from "./types";

export const nativeLocation: LocationCapabilities = {
  async getCurrentPosition() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High
    });
    const { latitude, longitude, accuracy } = coords;
    return { latitude, longitude, accuracyMeters: accuracy };
  },
  async openMapsApp(coordinates) {
    const point = formatCoordinates(coordinates, ",");
    await Linking.openURL(`maps://?ll=${point}&q=${point}`);
  },
  // The wrapper loads the maps library with the first map.
  LocationMap: props => createElement(LocationMap, props)
};
