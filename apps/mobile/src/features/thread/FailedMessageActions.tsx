import type { Network } from "@sheaf/core/bridges";
import type { FailedChange } from "@sheaf/core/messages";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../app/hooks";
import {
  Chip,
  ConfirmationSheet,
  Icon,
  IconButton,
  useSnackbar
} from "../../components/ui";
import { iconSizes, spacing } from "../../theme";
import { describeSendError } from "../composer/send-errors";

const DISCARD_BUTTON_SIZE = 32;

interface FailedMessageActionsProps {
  txnId: string;
  action: "send" | FailedChange["action"];
  network: Network;
}

export function FailedMessageActions({
  txnId,
  action,
  network
}: FailedMessageActionsProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showSnackbar = useSnackbar();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const retryMutation = useMutation({
    mutationFn: () => outbox.retryMessage(txnId),
    onError: error =>
      showSnackbar({ message: describeSendError(error, network) })
  });
  const discardMutation = useMutation({
    mutationFn: () => outbox.discardMessage(txnId),
    onError: () =>
      showSnackbar({ message: t("thread.failedMessage.discardFailed") })
  });

  const subject = action === "send" ? "message" : "change";

  function discardMessage() {
    setIsConfirmingDiscard(false);
    discardMutation.mutate();
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="trash-outline"
        label={t(`thread.failedMessage.${subject}.discard`)}
        variant="floating"
        size={DISCARD_BUTTON_SIZE}
        iconSize={iconSizes.small}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Chip
        tone="error"
        label={t(`thread.failedMessage.retry.${action}`)}
        leading={<Icon name="refresh" size={iconSizes.inline} color="error" />}
        disabled={retryMutation.isPending}
        onPress={() => retryMutation.mutate()}
      />
      <ConfirmationSheet
        visible={isConfirmingDiscard}
        title={t(`thread.failedMessage.${subject}.title`)}
        message={t("thread.deletion.unsent")}
        confirmLabel={t(`thread.failedMessage.${subject}.confirm`)}
        destructive
        onConfirm={discardMessage}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingVertical: spacing.xsPlus
  }
});
