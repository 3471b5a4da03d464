import type { Coordinates } from "@sheaf/core/location";
import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { useTheme } from "../../theme";

/** About one kilometre of latitude. */
const SPAN_DEGREES = 0.01;

export function LocationMap({ latitude, longitude }: Coordinates) {
  const { colors } = useTheme();
  return (
    <MapView
      initialRegion={{
        latitude,
        longitude,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES
      }}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={{ latitude, longitude }} pinColor={colors.primary} />
    </MapView>
  );
}
