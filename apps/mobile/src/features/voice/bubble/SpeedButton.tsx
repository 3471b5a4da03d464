import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useObservable, useSession } from "../../../app/hooks";
import { Text } from "../../../components/ui";
import {
  getHitSlop,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  spacing,
  useTheme
} from "../../../theme";
import type { BubbleColors } from "../../thread/bubble-colors";

export const TIME_COLUMN_WIDTH = 36;

interface SpeedButtonProps {
  bubbleColors: BubbleColors;
  /** The playback time, which shares the touch target. */
  children: ReactNode;
}

export function SpeedButton({ bubbleColors, children }: SpeedButtonProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { voice } = useSession();
  const speed = useObservable(voice.speed).toLocaleString(i18n.language);
  return (
    <Pressable
      role="button"
      aria-label={t("voice.player.changeSpeed", { speed })}
      hitSlop={getHitSlop(TIME_COLUMN_WIDTH)}
      onPress={voice.selectNextSpeed}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      {children}
      <View
        style={[styles.pill, { backgroundColor: colors[bubbleColors.inset] }]}
      >
        <Text
          variant="micro"
          weight="700"
          align="center"
          color={bubbleColors.link}
        >
          {t("voice.player.speed", { speed })}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    gap: spacing.xxs
  },
  pill: { paddingVertical: spacing.xxs, borderRadius: radii.full }
});
