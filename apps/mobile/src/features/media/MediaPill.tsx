import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "../../components/ui";
import { createThemedStyles, iconSizes, radii, spacing } from "../../theme";
import { formatPlaybackTime } from "./media-labels";

interface MediaPillProps {
  corner: "topLeft" | "bottomRight";
  children: ReactNode;
}

/** Keeps small text readable over any picture. */
export function MediaPill({ corner, children }: MediaPillProps) {
  const styles = useStyles();
  return <View style={[styles.pill, styles[corner]]}>{children}</View>;
}

export function VideoPill({ durationMs }: { durationMs: number | null }) {
  return (
    <MediaPill corner="topLeft">
      <Icon name="videocam" size={iconSizes.inline} color="onMedia" />
      {durationMs !== null && (
        <Text variant="micro" color="onMedia" tabular>
          {formatPlaybackTime(durationMs)}
        </Text>
      )}
    </MediaPill>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    position: "absolute",
    maxWidth: "92%",
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xsPlus,
    paddingVertical: spacing.xxs,
    borderRadius: radii.banner,
    backgroundColor: colors.mediaScrim
  },
  topLeft: { top: spacing.xsPlus, left: spacing.xsPlus },
  bottomRight: { right: spacing.xsPlus, bottom: spacing.xsPlus }
}));
