import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
  useTheme
} from "../../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Spinner } from "./Spinner";

interface SearchFieldProps {
  /** Also read by screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
}

export function SearchField({ busy, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        {busy ? <Spinner /> : <Icon name="search" size={iconSizes.small} />}
      </View>
      <TextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.brandColor}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={iconSizes.row}
          label={t("common.clear")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  },
  icon: { width: iconSizes.small, alignItems: "center" },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: spacing.smPlus,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary
  }
}));
