import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { CountBadge, IconButton } from "../../components/ui";
import { durationsMs, getHitSlop, spacing } from "../../theme";

const BUTTON_SIZE = 40;

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  unreadCount,
  onPress
}: JumpToLatestButtonProps) {
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fade)}
      exiting={FadeOut.duration(durationsMs.fade)}
      style={styles.container}
    >
      <IconButton
        icon="chevron-down"
        label={t("thread.jumpToLatest")}
        variant="floating"
        size={BUTTON_SIZE}
        onPress={onPress}
      />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge compact count={unreadCount} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.sm - getHitSlop(BUTTON_SIZE),
    bottom: spacing.xs,
    alignItems: "center",
    padding: getHitSlop(BUTTON_SIZE)
  },
  badge: { position: "absolute", top: -spacing.sm, pointerEvents: "none" }
});
