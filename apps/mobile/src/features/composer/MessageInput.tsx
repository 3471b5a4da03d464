import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "../../components/ui";
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  typography,
  useTheme
} from "../../theme";
import type { ComposerTarget } from "./destination";
import { TargetPreview } from "./TargetPreview";
import { useEnterToSend } from "./useEnterToSend";

const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps {
  text: string;
  placeholder: string;
  target: ComposerTarget | null;
  /** A control inside the pill, after the text. */
  action: ReactNode;
  /** Replaces the text field and `action` while it is set. */
  recordingBar: ReactNode;
  canSend: boolean;
  onSend: () => void;
  onChangeText: (text: string) => void;
  onCursorChange: (cursorIndex: number) => void;
  onCancelTarget: () => void;
}

export function MessageInput({
  text,
  placeholder,
  target,
  action,
  recordingBar,
  canSend,
  onSend,
  onChangeText,
  onCursorChange,
  onCancelTarget
}: MessageInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const enterKeyProps = useEnterToSend(canSend, onSend);
  const isEmpty = text === "";

  useEffect(() => {
    if (target) inputRef.current?.focus();
  }, [target]);

  return (
    <View style={[styles.pill, target && styles.pillWithTarget]}>
      {target && <TargetPreview target={target} onCancel={onCancelTarget} />}
      {recordingBar}
      <View style={recordingBar ? styles.hidden : styles.row}>
        <View style={styles.field}>
          {/* The input's own placeholder is only for screen readers, because it would wrap. */}
          {isEmpty && (
            <View aria-hidden style={styles.textInsets}>
              <Text variant="field" color="textTertiary" numberOfLines={1}>
                {placeholder}
              </Text>
            </View>
          )}
          <TextInput
            {...enterKeyProps}
            ref={inputRef}
            aria-label={t("composer.inputLabel")}
            multiline
            value={text}
            placeholder={placeholder}
            placeholderTextColor="transparent"
            cursorColor={colors.linkText}
            keyboardAppearance={scheme}
            onChangeText={onChangeText}
            onSelectionChange={event =>
              onCursorChange(event.nativeEvent.selection.end)
            }
            style={[
              styles.input,
              styles.textInsets,
              isEmpty && StyleSheet.absoluteFill
            ]}
          />
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flex: 1,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.bubble
  },
  pillWithTarget: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card
  },
  row: { flexDirection: "row", alignItems: "flex-end" },
  hidden: { display: "none" },
  field: { flex: 1 },
  textInsets: {
    paddingLeft: spacing.lg,
    paddingVertical: (MIN_TOUCH_TARGET - typography.field.lineHeight) / 2
  },
  action: { minWidth: spacing.lg },
  input: {
    ...typography.field,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    color: colors.textPrimary
  }
}));
