import {
  selectReplyNetwork,
  type ReplyRoute,
  type ThreadSummary
} from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkTile } from "../../../components/network";
import {
  Banner,
  Button,
  ModalSheet,
  SheetOption
} from "../../../components/ui";
import { spacing } from "../../../theme";
import { useCommandWarning } from "../../bridges/thread/useCommandWarning";
import { listReplyOptions } from "../../composer/reply-options";
import { describeSendError } from "../../composer/send-errors";

interface DestinationSheetProps {
  title: string;
  recipient: ThreadSummary;
  /** What would be sent, checked for a bridge command. Null while there is nothing to send. */
  text: string | null;
  getConfirmLabel: (networkName: string) => string;
  /** A rejection is shown in the sheet. */
  onConfirm: (route: ReplyRoute) => Promise<void>;
  onClose: () => void;
  /** A preview of the content. */
  children: ReactNode;
}

/** Confirms the recipient and network for content that comes from outside their thread. */
export function DestinationSheet({
  title,
  recipient,
  text,
  getConfirmLabel,
  onConfirm,
  onClose,
  children
}: DestinationSheetProps) {
  const { t } = useTranslation();
  const { guardText, warningSheet } = useCommandWarning(recipient);
  const [route, setRoute] = useState(recipient.replyRoute);
  const mutation = useMutation({ mutationFn: onConfirm, onSuccess: onClose });

  if (warningSheet) return warningSheet;
  return (
    <ModalSheet visible title={title} onClose={onClose}>
      <View style={styles.content}>
        {children}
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
          label={getConfirmLabel(getNetworkName(route.network))}
          disabled={text === null || route.status === "blocked"}
          busy={mutation.isPending}
          onPress={() =>
            guardText(route.roomId, text ?? "", () => mutation.mutate(route))
          }
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md }
});
