import { formatCoordinates, type SharedLocation } from "@sheaf/core/location";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import { spacing, type ColorToken } from "../../theme";
import { describeAccuracy } from "./location-labels";

interface LocationSummaryProps {
  location: SharedLocation;
  secondaryColor?: ColorToken;
}

/** The name, address, coordinates and accuracy. The first that is known is the heading. */
export function LocationSummary({
  location,
  secondaryColor = "textSecondary"
}: LocationSummaryProps) {
  const { description, accuracyMeters } = location;
  const [heading, ...details] = [
    ...description.split("\n"),
    formatCoordinates(location),
    accuracyMeters ? describeAccuracy(accuracyMeters) : ""
  ].filter(line => line !== "");
  return (
    <View style={styles.summary}>
      <Text variant="label" numberOfLines={4}>
        {heading}
      </Text>
      {details.length > 0 && (
        <Text variant="footnote" color={secondaryColor} numberOfLines={6}>
          {details.join("\n")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, paddingTop: spacing.sm }
});
