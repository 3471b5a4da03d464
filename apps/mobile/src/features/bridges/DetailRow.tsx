import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, RowButton, Text } from "../../components/ui";
import { spacing, type ColorToken } from "../../theme";

interface DetailRowProps {
  leading: ReactNode;
  title: string;
  detail?: string | null;
  detailColor?: ColorToken;
  maxDetailLineCount?: number;
  /** Shares the title's line, which leaves the full width to `detail`. */
  status?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a disclosure with a chevron. */
  expanded?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

/** A row of a `SettingsGroup` with a second line. */
export function DetailRow({
  leading,
  title,
  detail,
  detailColor = "textSecondary",
  maxDetailLineCount,
  status,
  trailing,
  expanded,
  selected,
  onPress
}: DetailRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {status}
        </View>
        {detail ? (
          <Text
            variant="footnote"
            color={detailColor}
            numberOfLines={maxDetailLineCount}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {expanded !== undefined && (
        <Icon
          name={expanded ? "chevron-up" : "chevron-down"}
          color="textTertiary"
        />
      )}
    </>
  );
  return onPress ? (
    <RowButton
      aria-expanded={expanded}
      selected={selected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </RowButton>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md
  },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xxs
  },
  title: { flexShrink: 1 }
});
