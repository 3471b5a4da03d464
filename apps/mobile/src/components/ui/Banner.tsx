import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from "../../theme";
import type { Action } from "./action";
import { announceOnIos } from "./announce";
import { Icon, type IconName } from "./Icon";
import { InlineButton } from "./InlineButton";
import { Text } from "./Text";

const TONE_COLORS = {
  info: { background: "primaryContainer", content: "linkText" },
  warning: { background: "warningContainer", content: "warning" },
  error: { background: "errorContainer", content: "error" },
  neutral: { background: "controlBackground", content: "textSecondary" }
} as const;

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
  // Undefined in a sheet and outside the navigators.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (navigation?.isFocused() ?? true) announceOnIos(spokenMessage);
  }, [navigation, spokenMessage]);

  return (
    <View
      role="alert"
      aria-live="polite"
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
      {action && <InlineButton {...action} color={content} />}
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
