import type { ThreadSummary } from "@sheaf/core/threads";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, type Action, type IconName } from "../../../components/ui";
import { avatarSizes, pressedStyle, spacing } from "../../../theme";
import { getThreadTitle } from "../../thread/thread-title";
import { IconCircle } from "../IconCircle";
import { ThreadAvatar } from "../../../components/ThreadAvatar";

/** Fits five actions on a small phone. With larger text, they wrap. */
const MIN_ACTION_WIDTH = 64;

interface ProfileHeaderProps {
  thread: ThreadSummary;
  subtitle: string;
  actions: readonly (Action & { icon: IconName })[];
}

export function ProfileHeader({
  thread,
  subtitle,
  actions
}: ProfileHeaderProps) {
  const minWidth = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.header}>
      <ThreadAvatar thread={thread} size={avatarSizes.profile} />
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={4}
        style={styles.name}
      >
        {getThreadTitle(thread)}
      </Text>
      <Text variant="snippet" color="textSecondary" align="center">
        {subtitle}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [
              styles.action,
              { minWidth },
              pressed && pressedStyle
            ]}
          >
            <IconCircle large icon={icon} />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xxs, paddingBottom: spacing.xs },
  name: { marginTop: spacing.smPlus },
  actions: {
    flexDirection: "row",
    alignSelf: "stretch",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    justifyContent: "center",
    marginTop: spacing.lg
  },
  action: { flex: 1, maxWidth: 88, alignItems: "center", gap: spacing.xsPlus }
});
