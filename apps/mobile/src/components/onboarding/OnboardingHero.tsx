import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createThemedStyles, radii, spacing, useTheme } from "../../theme";
import { NetworkGlyph } from "../network";
import { Logo, Text } from "../ui";

const HEIGHT = 216;
const LOGO_SIZE = 76;
const LOGO_CENTER_Y = 74;
const RING_SIZES = [150, 290];

/** Back to front, in a view box that is 100 wide and stretched across the screen. */
const ARCS = [
  { opacity: 0.2, path: "M0 0H100V172Q58 248 0 196Z" },
  { opacity: 0.42, path: "M0 0H100V184Q44 232 0 170Z" },
  { opacity: 1, path: "M0 0H100V160Q50 220 0 160Z" }
];

/** Each centre is an offset from the logo's centre, and lies on one of the rings. */
const NETWORK_BUBBLES = [
  { network: "whatsapp", size: 42, x: -142, y: -28 },
  { network: "signal", size: 34, x: -74, y: 10 },
  { network: "sms", size: 34, x: -133, y: 58 },
  { network: "telegram", size: 34, x: 72, y: -22 },
  { network: "mattermost", size: 34, x: 140, y: -38 },
  { network: "matrix", size: 42, x: 138, y: 46 }
] as const;

/** The brand artwork above an onboarding card: networks in orbit around the logo. */
export function OnboardingHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 100 ${HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {ARCS.map(({ opacity, path }) => (
          <Path
            key={path}
            d={path}
            fill={colors.brandBackground}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
      <View style={styles.origin}>
        {RING_SIZES.map(size => (
          <View key={size} style={[styles.ring, getCircleStyle(size, 0, 0)]} />
        ))}
        {NETWORK_BUBBLES.map(({ network, size, x, y }) => (
          <View
            key={network}
            style={[styles.bubble, getCircleStyle(size, x, y)]}
          >
            <NetworkGlyph network={network} size={size / 2} color="onBrand" />
          </View>
        ))}
      </View>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} inverted />
        <Text variant="headline" color="onBrand" allowFontScaling={false}>
          {t("common.appName")}
        </Text>
      </View>
    </View>
  );
}

function getCircleStyle(size: number, centerX: number, centerY: number) {
  return {
    position: "absolute",
    left: centerX - size / 2,
    top: centerY - size / 2,
    width: size,
    height: size,
    borderRadius: radii.full
  } as const;
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { height: HEIGHT, overflow: "hidden" },
  origin: { position: "absolute", left: "50%", top: LOGO_CENTER_Y },
  ring: { borderWidth: 1.5, borderColor: colors.brandInset },
  bubble: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brandInset
  },
  brand: {
    alignItems: "center",
    gap: spacing.sm,
    marginTop: LOGO_CENTER_Y - LOGO_SIZE / 2
  }
}));
