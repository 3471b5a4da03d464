import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, Text } from "../../components/ui";
import {
  createThemedStyles,
  pressedStyle,
  radii,
  spacing,
  useTheme
} from "../../theme";
import { THREAD_ACTIONS, type ThreadAction } from "./thread-actions";

const ACTION_WIDTH = 68;

interface SwipeActionsProps {
  actions: readonly ThreadAction[];
  /** While false, only the width is reserved, which the gesture measures. */
  isRevealed: boolean;
  onSelect: (action: ThreadAction) => void;
}

export function SwipeActions({
  actions,
  isRevealed,
  onSelect
}: SwipeActionsProps) {
  const { t } = useTranslation();
  const { tileColors } = useTheme();
  const styles = useStyles();

  function renderAction(action: ThreadAction) {
    const { icon, tint } = THREAD_ACTIONS[action];
    return (
      <Pressable
        key={action}
        role="button"
        onPress={() => onSelect(action)}
        style={({ pressed }) => [styles.action, pressed && pressedStyle]}
      >
        <View
          style={[styles.circle, { backgroundColor: tileColors[tint].glyph }]}
        >
          <Icon name={icon} color="onPrimary" />
        </View>
        <Text variant="micro" numberOfLines={1} adjustsFontSizeToFit>
          {t(`inbox.swipeActions.${action}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed && actions.map(renderAction)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: "row", backgroundColor: colors.controlBackground },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs
  },
  circle: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full
  }
}));
