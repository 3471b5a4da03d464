import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { IconButton, Spinner } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
  useTheme
} from "../../../theme";
import { useEnterToSend } from "../../composer/useEnterToSend";

const MAX_VISIBLE_LINE_COUNT = 4;

interface CaptionInputProps {
  caption: string;
  attachmentCount: number;
  canSend: boolean;
  isSending: boolean;
  onChangeCaption: (caption: string) => void;
  onSend: () => void;
}

export function CaptionInput({
  caption,
  attachmentCount,
  canSend,
  isSending,
  onChangeCaption,
  onSend
}: CaptionInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const enterKeyProps = useEnterToSend(canSend && !isSending, onSend);
  return (
    <View style={styles.row}>
      <TextInput
        {...enterKeyProps}
        aria-label={t("media.compose.captionLabel")}
        multiline
        value={caption}
        readOnly={isSending}
        placeholder={t("media.compose.captionPlaceholder")}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.linkText}
        keyboardAppearance="dark"
        onChangeText={onChangeCaption}
        style={styles.input}
      />
      <View style={styles.action}>
        {isSending ? (
          <Spinner />
        ) : (
          <IconButton
            icon="send"
            label={t("media.compose.send", { count: attachmentCount })}
            variant="primary"
            iconSize={iconSizes.row}
            disabled={!canSend}
            onPress={onSend}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    ...typography.field,
    flex: 1,
    maxHeight: (MAX_VISIBLE_LINE_COUNT + 1) * typography.field.lineHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: (MIN_TOUCH_TARGET - typography.field.lineHeight) / 2,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground,
    color: colors.textPrimary
  },
  action: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    justifyContent: "center"
  }
}));
