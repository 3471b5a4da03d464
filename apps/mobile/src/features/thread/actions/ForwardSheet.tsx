import type { MessageReference } from "@sheaf/core/outbox";
import { selectReplyNetwork, type ThreadSummary } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../../app/hooks";
import { getNetworkName, NetworkTile } from "../../../components/network";
import {
  Banner,
  Button,
  ModalSheet,
  SheetOption,
  useSnackbar
} from "../../../components/ui";
import { spacing } from "../../../theme";
import { useCommandWarning } from "../../bridges/thread/useCommandWarning";
import { listReplyOptions } from "../../composer/reply-options";
import { describeSendError } from "../../composer/send-errors";
import { QuoteCard } from "../QuoteCard";
import { getThreadTitle } from "../thread-title";
import { useCurrentMessage } from "../useCurrentMessage";

interface ForwardSheetProps {
  source: MessageReference;
  recipient: ThreadSummary;
  onForwarded: () => void;
  onClose: () => void;
}

/** Confirms the recipient and network of a forwarded message. */
export function ForwardSheet({
  source,
  recipient,
  onForwarded,
  onClose
}: ForwardSheetProps) {
  const { t } = useTranslation();
  const { messageActions } = useSession();
  const showSnackbar = useSnackbar();
  const message = useCurrentMessage(source);
  const { guardText, warningSheet } = useCommandWarning(recipient);
  const [route, setRoute] = useState(recipient.replyRoute);
  const name = getThreadTitle(recipient);
  const network = getNetworkName(route.network);
  const mutation = useMutation({
    mutationFn: (roomId: string) =>
      messageActions.forwardMessage(source, roomId),
    onSuccess() {
      showSnackbar({ message: t("thread.forward.done", { name, network }) });
      onClose();
      onForwarded();
    }
  });

  if (warningSheet) return warningSheet;
  return (
    <ModalSheet
      visible
      title={t("thread.forward.confirmTitle", { name })}
      onClose={onClose}
    >
      <View style={styles.content}>
        {message && <QuoteCard message={message} />}
        <View>
          {listReplyOptions(recipient.rooms).map(option => (
            <SheetOption
              key={option.network}
              label={getNetworkName(option.network)}
              description={
                option.isConnected
                  ? option.handle
                  : t("composer.sheet.notConnected", { handle: option.handle })
              }
              leading={<NetworkTile network={option.network} />}
              selected={option.network === route.network}
              disabled={!option.isConnected}
              onPress={() => {
                mutation.reset();
                setRoute(selectReplyNetwork(recipient.rooms, option.network));
              }}
            />
          ))}
        </View>
        {mutation.error && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeSendError(mutation.error, route.network)}
          />
        )}
        <Button
          label={t("thread.forward.confirm", { network })}
          disabled={!message || route.status === "blocked"}
          busy={mutation.isPending}
          onPress={() =>
            guardText(route.roomId, message?.body ?? "", () =>
              mutation.mutate(route.roomId)
            )
          }
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md }
});
