import type { ReactNode } from "react";
import { StatusBar, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  shadows,
  spacing
} from "../../theme";
import { Text, useAnnouncement, useIsBesideList } from "../ui";
import { OnboardingHero } from "./OnboardingHero";

/** Keeps the error and the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 128;
/** In a shorter window the card overlaps the artwork, to keep its buttons in view. */
const SHORT_WINDOW_HEIGHT = 800;

interface OnboardingLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
  /** Shown below the card. */
  footer?: ReactNode;
}

/** The frame of the screens before the inbox: artwork above a card with a form. */
export function OnboardingLayout({
  title,
  description,
  children,
  footer
}: OnboardingLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  // Beside a list, the status bar also spans that list's background.
  const isBesideList = useIsBesideList();
  useAnnouncement(title);
  return (
    <View style={styles.screen}>
      {!isBesideList && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <OnboardingHero />
        <View
          style={[
            styles.content,
            isShortWindow && styles.overlapping,
            { paddingBottom: insets.bottom + spacing.xxxl }
          ]}
        >
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text role="heading" variant="headline">
                {title}
              </Text>
              {description !== undefined && (
                <Text variant="footnote" color="textSecondary">
                  {description}
                </Text>
              )}
            </View>
            {children}
          </View>
          {footer}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  // Overlaps the artwork, so that pixel rounding leaves no seam.
  statusBarBackground: {
    marginBottom: -1,
    backgroundColor: colors.brandBackground
  },
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.xl,
    alignSelf: "center",
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md
  },
  overlapping: { marginTop: -56, gap: spacing.sm },
  heading: { gap: spacing.xs },
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.onboardingCard,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.onboardingCard
  }
}));
