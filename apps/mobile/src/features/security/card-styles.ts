import { createThemedStyles, radii, spacing } from "../../theme";

/** A card with a `StatusIcon` tile beside a column of text. */
export const useCardStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.mdPlus
  },
  text: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  footer: { paddingHorizontal: spacing.mdPlus, paddingBottom: spacing.mdPlus }
}));
