import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createThemedStyles, radii, spacing, useTheme } from "../../theme";
import { NetworkGlyph } from "../network";
import { Logo, Text } from "../ui";

const HEIGHT = 208;
const DIAGRAM_WIDTH = 320;
const LOGO = { size: 76, x: DIAGRAM_WIDTH / 2, y: 74 };

/** Back to front, in a view box that is 100 wide and stretched across the screen. */
const ARCS = [
  { opacity: 0.2, path: "M0 0H100V168Q56 232 0 188Z" },
  { opacity: 0.42, path: "M0 0H100V180Q44 224 0 168Z" },
  { opacity: 1, path: "M0 0H100V158Q50 216 0 158Z" }
];

/** `x` and `y` are the centre of the node within the diagram. */
const NETWORK_NODES = [
  { network: "signal", size: 36, x: 64, y: 28 },
  { network: "whatsapp", size: 44, x: 24, y: 74 },
  { network: "sms", size: 36, x: 64, y: 120 },
  { network: "mattermost", size: 36, x: 256, y: 28 },
  { network: "telegram", size: 44, x: 296, y: 74 },
  { network: "matrix", size: 36, x: 256, y: 120 }
] as const;

const LINKS_PATH = NETWORK_NODES.map(
  ({ x, y }) => `M${x} ${y}Q${x} ${LOGO.y} ${LOGO.x} ${LOGO.y}`
).join("");

/** The artwork above an onboarding card: networks linked to the logo. */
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
      <View style={styles.diagram}>
        <Svg
          aria-hidden
          width={DIAGRAM_WIDTH}
          height={HEIGHT}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={LINKS_PATH}
            fill="none"
            stroke={colors.brandInset}
            strokeWidth={2}
          />
        </Svg>
        {NETWORK_NODES.map(({ network, size, x, y }) => (
          <View
            key={network}
            style={[
              styles.node,
              {
                left: x - size / 2,
                top: y - size / 2,
                width: size,
                height: size
              }
            ]}
          >
            <NetworkGlyph network={network} size={size / 2} color="onBrand" />
          </View>
        ))}
        <View style={styles.brand}>
          <Logo size={LOGO.size} inverted />
          <Text variant="headline" color="onBrand" allowFontScaling={false}>
            {t("common.appName")}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { alignItems: "center" },
  diagram: { width: DIAGRAM_WIDTH, height: HEIGHT },
  node: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.brandInset
  },
  brand: {
    alignItems: "center",
    gap: spacing.sm,
    marginTop: LOGO.y - LOGO.size / 2
  }
}));
