import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Button } from "./Button";
import { ModalSheet } from "./ModalSheet";
import { Text } from "./Text";

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onClose,
  children
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet visible={visible} title={title} onClose={onClose}>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>
        {children}
        <Button
          label={confirmLabel}
          variant={destructive ? "destructive" : "primary"}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t("common.cancel")}
          variant="secondary"
          disabled={busy}
          onPress={onClose}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.lg, marginBottom: spacing.xxl },
  buttons: { gap: spacing.md }
});
