import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { IconButton } from "../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  typography,
  useTheme
} from "../../theme";

const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps {
  text: string;
  placeholder: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function MessageInput({
  text,
  placeholder,
  canSend,
  onChangeText,
  onSend
}: MessageInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <TextInput
          aria-label={t("composer.inputLabel")}
          multiline
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.linkText}
          keyboardAppearance={scheme}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="send"
        label={t("composer.send")}
        variant="primary"
        iconSize={iconSizes.row}
        disabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  pill: {
    flex: 1,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.bubble
  },
  input: {
    ...typography.field,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: (MIN_TOUCH_TARGET - typography.field.lineHeight) / 2,
    color: colors.textPrimary
  }
}));
