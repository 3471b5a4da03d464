import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Text } from "./Text";

/** Starts a section of a flat list. */
export function SectionHeading({ title }: { title: string }) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="footnote"
        weight="700"
        color="textSecondary"
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs
  }
});
