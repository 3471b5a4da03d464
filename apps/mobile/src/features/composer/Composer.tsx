import type { VoiceRecorder } from "@sheaf/core/audio";
import type { Thread } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../../app/hooks";
import { getNetworkName } from "../../components/network";
import { IconButton, useSnackbar } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";
import { useBlockedRouteCheck } from "../bridges/thread/useBlockedRouteCheck";
import { useCommandWarning } from "../bridges/thread/useCommandWarning";
import { AttachButton } from "../media/compose/AttachButton";
import { SuggestionChips } from "../reply-suggestions/SuggestionChips";
import { ScheduleButton } from "../scheduled/thread/ScheduleButton";
import { RecordButton } from "../voice/recorder/RecordButton";
import { RecordingBar } from "../voice/recorder/RecordingBar";
import { useVoiceRecorder } from "../voice/recorder/useVoiceRecorder";
import { getDestination, type ComposerTarget } from "./destination";
import { completeMention, findMentionQuery } from "./mention-completion";
import { MentionSuggestions } from "./MentionSuggestions";
import { MessageInput } from "./MessageInput";
import { RefusalBanner } from "./RefusalBanner";
import { ReplyNetworkChip } from "./ReplyNetworkChip";
import { ReplyNetworkSheet } from "./ReplyNetworkSheet";
import { useComposerRefusal } from "./useComposerRefusal";
import { useComposerText } from "./useComposerText";
import { useDestinationNotice } from "./useDestinationNotice";

const EMPTY_COMPOSER_HEIGHT = 96;

interface ComposerProps {
  thread: Thread;
  initialDraft: string;
  voiceRecorder: VoiceRecorder;
  target: ComposerTarget | null;
  onTargetChange: (target: ComposerTarget | null) => void;
  onMessageQueued: () => void;
}

/** Keeps the composer's space free while the thread or its draft loads. */
export function ComposerPlaceholder() {
  const insets = useSafeAreaInsets();
  return <View style={{ height: EMPTY_COMPOSER_HEIGHT + insets.bottom }} />;
}

export function Composer({
  thread,
  initialDraft,
  voiceRecorder,
  target,
  onTargetChange,
  onMessageQueued
}: ComposerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Infinity keeps the cursor at the end when text arrives without a selection event.
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const { guardText, warningSheet } = useCommandWarning(thread);
  useBlockedRouteCheck(thread);

  const destination = getDestination(thread, target);
  const { roomId, network } = destination;
  const networkName = getNetworkName(network);
  const clearTarget = () => onTargetChange(null);

  function handleQueued() {
    clearTarget();
    onMessageQueued();
  }

  const { text, draft, changeText, submitText } = useComposerText({
    initialDraft,
    destination,
    target,
    onMessageQueued: handleQueued,
    onEditQueued: clearTarget
  });
  const hasText = text.trim() !== "";
  const isEditing = target?.action === "edit";
  const refusal = useComposerRefusal(roomId, target, text);
  const mentionQuery =
    thread.kind === "group" ? findMentionQuery(text, cursorIndex) : null;

  function offerNetworkChoice() {
    if (!target) return setIsSheetVisible(true);
    showSnackbar({
      message: t(`composer.fixedNetwork.${destination.status}`, {
        network: networkName
      }),
      action: {
        label: t(`composer.cancel.${target.action}`),
        onPress: clearTarget
      }
    });
  }

  function handleBlocked() {
    platform.triggerHaptic("error");
    offerNetworkChoice();
  }

  function handleSend() {
    if (destination.status === "blocked") handleBlocked();
    else guardText(roomId, text, submitText);
  }

  const actionProps = {
    destination,
    onBlocked: handleBlocked,
    onQueued: handleQueued
  };
  const recorder = useVoiceRecorder(voiceRecorder, actionProps);
  const isRecording = recorder.mode !== null;
  const canSend = hasText && refusal === null && !isRecording;
  useDestinationNotice(thread, destination, hasText || isRecording);

  function renderInputAction() {
    if (!draft) return null;
    if (hasText)
      return <ScheduleButton {...actionProps} thread={thread} draft={draft} />;
    return <AttachButton {...actionProps} />;
  }

  return (
    <View style={[styles.composer, { marginBottom: insets.bottom }]}>
      {mentionQuery && (
        <MentionSuggestions
          roomId={roomId}
          query={mentionQuery}
          onSelect={candidate => {
            changeText(completeMention(text, mentionQuery, candidate));
            setCursorIndex(Infinity);
          }}
        />
      )}
      {refusal && (
        <RefusalBanner refusal={refusal} network={network} text={text} />
      )}
      <View style={styles.chipRow}>
        <ReplyNetworkChip route={destination} onPress={offerNetworkChoice} />
        <SuggestionChips
          threadId={thread.id}
          hidden={text !== "" || target !== null}
          onSelect={changeText}
        />
      </View>
      <View style={styles.inputRow}>
        <MessageInput
          text={text}
          placeholder={t("composer.placeholder", { network: networkName })}
          target={target}
          action={renderInputAction()}
          recordingBar={isRecording && <RecordingBar controls={recorder} />}
          canSend={canSend}
          onSend={handleSend}
          onChangeText={changeText}
          onCursorChange={index =>
            setCursorIndex(index < text.length ? index : Infinity)
          }
          onCancelTarget={clearTarget}
        />
        {isRecording || (!hasText && !isEditing) ? (
          <RecordButton controls={recorder} />
        ) : (
          <IconButton
            icon={isEditing ? "checkmark" : "send"}
            label={t(isEditing ? "composer.saveEdit" : "composer.send")}
            variant="primary"
            iconSize={isEditing ? iconSizes.bar : iconSizes.row}
            disabled={!canSend}
            onPress={handleSend}
          />
        )}
      </View>
      <ReplyNetworkSheet
        thread={thread}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
      {warningSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    gap: spacing.xsPlus,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xsPlus,
    paddingBottom: spacing.sm
  },
  chipRow: { flexDirection: "row", gap: spacing.xsPlus },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm }
});
