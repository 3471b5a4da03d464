import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from "../../theme";
import type { Action } from "./action";
import { COLOR_PAIRS, STATUS_COLORS } from "./color-pairs";
import { Icon, type IconName } from "./Icon";
import { InlineButton } from "./InlineButton";
import { Text } from "./Text";
import { useLiveRegion } from "./useLiveRegion";

const TONE_COLORS = { ...STATUS_COLORS, info: COLOR_PAIRS.accent };

export interface BannerProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  message: string;
  /** Read by screen readers in place of a `message` that keeps changing, such as a countdown. */
  spokenMessage?: string;
  action?: Action;
}

export function Banner({
  tone,
  icon,
  message,
  spokenMessage = message,
  action
}: BannerProps) {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const liveRegionProps = useLiveRegion(spokenMessage);

  return (
    <View
      role="alert"
      {...liveRegionProps}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={content} />
      <Text
        aria-label={spokenMessage}
        variant="footnote"
        weight="500"
        color={content}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <InlineButton {...action} align="right" color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smPlus,
    paddingHorizontal: spacing.mdPlus,
    borderRadius: radii.banner
  },
  message: { flex: 1, paddingVertical: spacing.sm }
});
