import { useNavigation } from "@react-navigation/native";
import type { Message } from "@sheaf/core/messages";
import type { Thread } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { ConfirmationSheet, useSnackbar } from "../../../components/ui";
import {
  isRoomConnected,
  type ComposerTarget
} from "../../composer/destination";
import { useShareMessage } from "../../media/useShareMessage";
import { ReminderTimeSheet } from "../../scheduled/ReminderTimeSheet";
import { useMessageHandlers } from "../message-handlers";
import { EmojiPickerSheet } from "../reactions/EmojiPickerSheet";
import { ReactionsSheet } from "../reactions/ReactionsSheet";
import { useCurrentMessage } from "../useCurrentMessage";
import { usePreloadedRoomFeatures } from "../useRoomFeatures";
import { MessageActionSheet, type MessageAction } from "./MessageActionSheet";
import { useMessageMutations } from "./useMessageMutations";

export interface MessageSheet {
  type: "actions" | "reactions" | "emojiPicker" | "reminder" | "deletion";
  message: Message;
}

interface MessageSheetsProps {
  thread: Thread;
  sheet: MessageSheet | null;
  onSheetChange: (sheet: MessageSheet | null) => void;
  onCompose: (target: ComposerTarget) => void;
}

/** The one open sheet about a message, and what its choices do. */
export function MessageSheets({
  thread,
  sheet,
  onSheetChange,
  onCompose
}: MessageSheetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = usePlatform();
  const shareMessage = useShareMessage();
  const showSnackbar = useSnackbar();
  const { jumpToMessage, openLink } = useMessageHandlers();
  const { toggleReaction, deleteMessage } = useMessageMutations();
  const currentMessage = useCurrentMessage(sheet?.message);
  usePreloadedRoomFeatures(thread.rooms);
  if (!sheet) return null;

  const message = currentMessage ?? sheet.message;
  const { roomId, eventId, replyTo } = message;
  const closeSheet = () => onSheetChange(null);

  const actionHandlers: Record<MessageAction, () => void> = {
    react: () => onSheetChange({ type: "emojiPicker", message }),
    reply: () => onCompose({ action: "reply", message }),
    showOriginal: () => replyTo && jumpToMessage(replyTo.eventId),
    copy() {
      clipboard.writeText(message.body);
      showSnackbar({ message: t("thread.actions.copied") });
    },
    forward: () => navigation.navigate("Forward", { roomId, eventId }),
    remind: () => onSheetChange({ type: "reminder", message }),
    share: () => shareMessage(message),
    edit: () => onCompose({ action: "edit", message }),
    delete: () => onSheetChange({ type: "deletion", message })
  };

  function selectReaction(key: string) {
    closeSheet();
    toggleReaction({ message, key });
  }

  const reactionSheetProps = {
    message,
    onSelect: selectReaction,
    onClose: closeSheet
  };

  switch (sheet.type) {
    case "actions":
      return (
        <MessageActionSheet
          message={message}
          isConnected={isRoomConnected(thread, roomId)}
          onAction={action => {
            closeSheet();
            actionHandlers[action]();
          }}
          onReact={selectReaction}
          onOpenUrl={url => {
            closeSheet();
            openLink({ url, isDisguised: false });
          }}
          onClose={closeSheet}
        />
      );
    case "reactions":
      return <ReactionsSheet {...reactionSheetProps} />;
    case "emojiPicker":
      return <EmojiPickerSheet {...reactionSheetProps} />;
    case "reminder":
      return (
        eventId !== null && (
          <ReminderTimeSheet
            target={{ eventId, roomId, network: message.network }}
            onClose={closeSheet}
          />
        )
      );
    case "deletion":
      return (
        <ConfirmationSheet
          visible
          title={t("thread.deletion.title")}
          message={t(
            eventId ? "thread.deletion.sent" : "thread.deletion.unsent",
            { network: getNetworkName(message.network) }
          )}
          confirmLabel={t("thread.actions.delete")}
          destructive
          onConfirm={() => {
            closeSheet();
            deleteMessage(message);
          }}
          onClose={closeSheet}
        />
      );
  }
}
