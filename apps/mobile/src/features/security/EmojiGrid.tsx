import type { VerificationEmoji } from "@sheaf/core/crypto";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import { spacing } from "../../theme";

/** Seven emoji in rows of four and three. */
export function EmojiGrid({ emoji }: { emoji: VerificationEmoji[] }) {
  return (
    <View style={styles.grid}>
      {emoji.map(({ symbol, name }, index) => (
        <View key={index} accessible aria-label={name} style={styles.cell}>
          <Text
            testID="verification-emoji"
            maxFontSizeMultiplier={1.5}
            style={styles.symbol}
          >
            {symbol}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: spacing.lg,
    paddingVertical: spacing.md
  },
  cell: { width: "25%", alignItems: "center", gap: spacing.xxs },
  symbol: { fontSize: 36, lineHeight: 46 }
});
