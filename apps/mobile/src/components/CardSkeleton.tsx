import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "../theme";
import { PageContent, SkeletonPulse } from "./ui";

interface CardSkeletonProps {
  cardCount: number;
  cardHeight: number;
}

/** The loading state of a page of cards. */
export function CardSkeleton({ cardCount, cardHeight }: CardSkeletonProps) {
  const styles = useStyles();
  return (
    <PageContent>
      <SkeletonPulse style={styles.cards}>
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={[styles.card, { height: cardHeight }]} />
        ))}
      </SkeletonPulse>
    </PageContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: spacing.sm },
  card: { borderRadius: radii.card, backgroundColor: colors.controlBackground }
}));
