import type { Network } from "@sheaf/core/bridges";
import type { ReplyRoute, Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform, useSession } from "../../app/hooks";
import { getNetworkName } from "../../components/network";
import { useSnackbar } from "../../components/ui";
import { spacing } from "../../theme";
import { MessageInput } from "./MessageInput";
import { ReplyNetworkChip } from "./ReplyNetworkChip";
import { ReplyNetworkSheet } from "./ReplyNetworkSheet";
import { describeSendError } from "./send-errors";
import { useDraft } from "./useDraft";

interface ComposerProps {
  thread: Thread;
  initialDraft: string;
  onMessageQueued: () => void;
}

/** Announces a change of `network` that redirects text which is already typed. */
function useNetworkChangeNotice(network: Network, hasText: boolean) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const previousNetworkRef = useRef(network);

  useEffect(() => {
    if (hasText && network !== previousNetworkRef.current) {
      showSnackbar({
        message: t("composer.networkChanged", {
          network: getNetworkName(network)
        })
      });
    }
    previousNetworkRef.current = network;
  }, [network, hasText, showSnackbar, t]);
}

export function Composer({
  thread,
  initialDraft,
  onMessageQueued
}: ComposerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const platform = usePlatform();
  const { outbox } = useSession();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { replyRoute } = thread;
  const draft = useDraft(replyRoute.roomId, initialDraft);
  const hasText = draft.text.trim() !== "";
  useNetworkChangeNotice(replyRoute.network, hasText);

  // The route is a variable of the mutation, so that a later render cannot redirect the message.
  const sendMutation = useMutation({
    mutationFn: ({ route, text }: { route: ReplyRoute; text: string }) =>
      outbox.sendText(route.roomId, text),
    onSuccess: onMessageQueued,
    onError: (error, { route, text }) => {
      draft.restoreText(text);
      platform.triggerHaptic("error");
      showSnackbar({ message: describeSendError(error, route.network) });
    }
  });

  function sendMessage() {
    if (replyRoute.status === "blocked") {
      platform.triggerHaptic("error");
      setIsSheetVisible(true);
      return;
    }
    // The second tap of a double tap finds the input empty.
    const text = draft.takeText();
    if (text !== "") sendMutation.mutate({ route: replyRoute, text });
  }

  return (
    <View style={[styles.composer, { marginBottom: insets.bottom }]}>
      <View style={styles.chipRow}>
        <ReplyNetworkChip
          route={replyRoute}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <MessageInput
        text={draft.text}
        placeholder={t("composer.placeholder", {
          network: getNetworkName(replyRoute.network)
        })}
        canSend={hasText}
        onChangeText={draft.changeText}
        onSend={sendMessage}
      />
      <ReplyNetworkSheet
        thread={thread}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  chipRow: { flexDirection: "row", paddingVertical: spacing.xsPlus }
});
