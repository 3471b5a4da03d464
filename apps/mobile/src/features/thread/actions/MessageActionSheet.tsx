import {
  isActionApplicable,
  isForwardable,
  type Message,
  type RelationAction
} from "@sheaf/core/messages";
import { listLinks } from "@sheaf/core/rich-text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentTime } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import {
  Icon,
  ModalSheet,
  Separator,
  SheetOption
} from "../../../components/ui";
import { formatDayLabel, formatMessageTime } from "../../../i18n";
import { spacing } from "../../../theme";
import { describeRefusal } from "../../composer/send-errors";
import { QuoteCard } from "../QuoteCard";
import { QuickReactions } from "../reactions/QuickReactions";
import { useActionRefusalFinder } from "../useRoomFeatures";

const MAX_LINK_COUNT = 3;

const ACTION_ICONS = {
  react: "happy-outline",
  reply: "arrow-undo-outline",
  showOriginal: "arrow-up-outline",
  copy: "copy-outline",
  forward: "arrow-redo-outline",
  remind: "alarm-outline",
  share: "share-outline",
  edit: "create-outline",
  delete: "trash-outline"
} as const;

export type MessageAction = keyof typeof ACTION_ICONS;

interface MessageActionSheetProps {
  message: Message;
  /** Whether the bridge of the message's room is connected. */
  isConnected: boolean;
  onAction: (action: MessageAction) => void;
  onReact: (key: string) => void;
  onOpenUrl: (url: string) => void;
  onClose: () => void;
}

export function MessageActionSheet({
  message,
  isConnected,
  onAction,
  onReact,
  onOpenUrl,
  onClose
}: MessageActionSheetProps) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const findRefusal = useActionRefusalFinder(message.roomId);
  const network = getNetworkName(message.network);
  const isUnsent = message.eventId === null;
  const unsentReason = isUnsent
    ? t("composer.sendErrors.targetNotSent")
    : undefined;

  function getUnavailableReason(action: RelationAction) {
    // An unsent message is discarded on this device, whatever its network allows.
    if (action === "delete" && isUnsent) return undefined;
    const refusal = findRefusal(action, message);
    if (refusal) return describeRefusal(refusal, message.network);
    return isConnected ? undefined : t("composer.sheet.blocked", { network });
  }

  function renderOption(action: MessageAction, unavailableReason?: string) {
    const isDisabled = unavailableReason !== undefined;
    const color = action === "delete" ? "error" : "textPrimary";
    return (
      <SheetOption
        label={t(`thread.actions.${action}`)}
        description={unavailableReason}
        leading={
          <Icon
            name={ACTION_ICONS[action]}
            color={isDisabled ? "controlOutline" : color}
          />
        }
        destructive={action === "delete"}
        disabled={isDisabled}
        onPress={() => onAction(action)}
      />
    );
  }

  function renderRelationOption(action: RelationAction) {
    return (
      isActionApplicable(action, message) &&
      renderOption(action, getUnavailableReason(action))
    );
  }

  return (
    <ModalSheet
      visible
      title={t("thread.actions.title", {
        network,
        day: formatDayLabel(message.ts, nowTs),
        time: formatMessageTime(message.ts)
      })}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <QuoteCard message={message} />
      </View>
      {getUnavailableReason("react") === undefined ? (
        <>
          <QuickReactions
            message={message}
            onSelect={onReact}
            onOpenPicker={() => onAction("react")}
          />
          <Separator />
        </>
      ) : (
        renderRelationOption("react")
      )}
      {renderRelationOption("reply")}
      {message.replyTo && renderOption("showOriginal")}
      {listLinks(message)
        .slice(0, MAX_LINK_COUNT)
        .map(({ url }) => (
          <SheetOption
            key={url}
            label={t("thread.link.open")}
            description={url}
            leading={<Icon name="link-outline" color="textPrimary" />}
            onPress={() => onOpenUrl(url)}
          />
        ))}
      {message.body !== "" && renderOption("copy")}
      {isForwardable(message) && (
        <>
          {renderOption("forward", unsentReason)}
          {renderOption("share")}
        </>
      )}
      {message.kind !== "deleted" && renderOption("remind", unsentReason)}
      {renderRelationOption("edit")}
      {renderRelationOption("delete")}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: spacing.md }
});
