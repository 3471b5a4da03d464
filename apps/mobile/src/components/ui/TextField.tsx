import { useState, type ComponentProps, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import {
  createThemedStyles,
  iconSizes,
  MONOSPACE_FONT,
  radii,
  spacing,
  typography,
  useTheme
} from "../../theme";
import { useAnnouncement } from "./announce";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  "style" | "onFocus" | "onBlur"
> {
  /** Shown above the field, and read by screen readers. */
  label: string;
  icon: IconName;
  error?: string;
  trailing?: ReactNode;
  /** For keys and codes. */
  monospace?: boolean;
}

export function TextField({
  label,
  icon,
  error,
  trailing,
  monospace,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid
        ]}
      >
        <View style={inputProps.multiline && styles.firstLine}>
          <Icon name={icon} />
        </View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.brandColor}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            monospace && styles.monospace,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnly
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={iconSizes.small} color="error" />
          <Text
            variant="footnote"
            weight="600"
            color="error"
            style={styles.errorText}
          >
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xsPlus },
  box: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.mdPlus,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground
  },
  focused: { borderColor: colors.linkText },
  invalid: { borderColor: colors.error },
  // No line height: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: spacing.smPlus,
    fontSize: typography.field.fontSize,
    color: colors.textPrimary
  },
  monospace: { fontFamily: MONOSPACE_FONT },
  multiline: {
    minHeight: 3 * typography.field.lineHeight + 2 * spacing.smPlus,
    lineHeight: typography.field.lineHeight,
    verticalAlign: "top"
  },
  firstLine: {
    height: typography.field.lineHeight + 2 * spacing.smPlus,
    alignSelf: "flex-start",
    justifyContent: "center"
  },
  readOnly: { color: colors.textSecondary },
  error: { flexDirection: "row", alignItems: "center", gap: spacing.xsPlus },
  errorText: { flex: 1 }
}));
