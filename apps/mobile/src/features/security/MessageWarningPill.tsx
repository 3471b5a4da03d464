import type { Message } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StatusPill } from "../../components/ui";
import { spacing } from "../../theme";

const WARNING_APPEARANCE = {
  senderMismatch: { icon: "warning", tone: "error" },
  unencrypted: { icon: "lock-open-outline", tone: "warning" }
} as const;

/** Goes below a bubble, and renders nothing for a message without a warning. */
export function MessageWarningPill({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { warning, direction } = message;
  if (!warning) return null;
  return (
    <View style={[styles.row, direction === "outbound" && styles.outboundRow]}>
      <StatusPill
        {...WARNING_APPEARANCE[warning]}
        label={t(`security.warnings.${warning}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: spacing.xs },
  outboundRow: { justifyContent: "flex-end" }
});
