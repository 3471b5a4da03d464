import type { Network } from "@sheaf/core/bridges";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatNetworkNames, NetworkBadges } from "./network";
import { Icon, RowButton, Text } from "./ui";
import { disabledStyle, iconSizes, spacing } from "../theme";

export interface CompactRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown as badges after the title. */
  networks?: readonly Network[];
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Shown below the title. */
  children?: ReactNode;
}

export function CompactRow({
  leading,
  title,
  subtitle,
  networks,
  trailing,
  selected,
  disabled,
  onPress,
  children
}: CompactRowProps) {
  const content = (
    <>
      {leading}
      <View accessible={!onPress} style={styles.lines}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            numberOfLines={networks ? 1 : 2}
            style={styles.title}
          >
            {title}
          </Text>
          {networks && <NetworkBadges networks={networks} />}
        </View>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <RowButton
      role={selected === undefined ? "button" : "radio"}
      aria-label={[title, networks && formatNetworkNames(networks), subtitle]
        .filter(Boolean)
        .join(", ")}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && disabledStyle]}
    >
      {content}
      {selected !== undefined && (
        <Icon
          name={selected ? "radio-button-on" : "radio-button-off"}
          size={iconSizes.bar}
          color={selected ? "linkText" : "controlOutline"}
        />
      )}
    </RowButton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  lines: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus
  },
  title: { flexShrink: 1 }
});
