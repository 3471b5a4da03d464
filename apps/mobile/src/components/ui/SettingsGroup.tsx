import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "../../theme";
import { Separator } from "./Separator";
import { Text } from "./Text";

/** Where the title of a `SettingsRow` starts. */
const SEPARATOR_INSET = 64;

interface SettingsGroupProps {
  label?: string;
  /** A note below the card. */
  footer?: string;
  children: ReactNode;
}

/** A rounded card of rows, with separators between them. */
export function SettingsGroup({ label, footer, children }: SettingsGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Separator inset={SEPARATOR_INSET} />}
            {row}
          </>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.label}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  label: { marginHorizontal: spacing.lg },
  card: {
    overflow: "hidden",
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  }
}));
