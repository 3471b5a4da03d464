import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSession } from "../../../app/hooks";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { getNetworkName } from "../../../components/network";
import { Banner, IconButton } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme";
import { useCommandWarning } from "../../bridges/thread/useCommandWarning";
import { getThreadTitle } from "../../thread/thread-title";
import { MediaScreen } from "../MediaScreen";
import { CaptionInput } from "./CaptionInput";
import { DraftPreview } from "./DraftPreview";
import { DraftStrip } from "./DraftStrip";
import { createShowThreadAction } from "./show-thread";
import { useAttachmentDrafts } from "./useAttachmentDrafts";
import { useTemporaryFiles } from "./useTemporaryFiles";

/** Shows the picked files with their recipient and network, and takes a caption for each. */
export function SendAttachmentsScreen({
  route,
  navigation
}: RootScreenProps<"SendAttachments">) {
  const { destination, files, sharedText } = route.params;
  const { t } = useTranslation();
  const { threads } = useSession();
  const { data: thread } = useQuery({
    queryKey: ["thread", destination.roomId, "recipient"],
    queryFn: () => threads.getThread(destination.roomId),
    gcTime: 0
  });
  const {
    drafts,
    problem,
    canSend,
    sendStatus,
    removeDraft,
    changeCaption,
    sendDrafts
  } = useAttachmentDrafts(route.params);
  const { guardText, warningSheet } = useCommandWarning(
    thread ?? { rooms: [] }
  );
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, drafts.length - 1);
  const draft = drafts[selectedIndex];
  const isSending = sendStatus === "pending";
  const isFinished = drafts.length === 0 && !isSending;
  const isIncomingShare = sharedText !== undefined;

  // The chat picker keeps a share's files, so that the user can go back and choose another chat.
  useTemporaryFiles(isIncomingShare ? null : files);

  const hasTypedCaption = drafts.some(
    ({ caption }) => caption.trim() !== "" && caption !== sharedText
  );

  const leaveScreen = useEffectEvent(() => {
    if (!isIncomingShare || sendStatus !== "success")
      return navigation.goBack();
    navigation.dispatch(createShowThreadAction(destination.roomId));
  });
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  /** Sends once each of the captions has passed the check for bridge commands. */
  function guardCaptions([caption, ...laterCaptions]: string[]) {
    if (caption === undefined) return sendDrafts();
    guardText(destination.roomId, caption, () => guardCaptions(laterCaptions));
  }

  return (
    <MediaScreen
      title={thread ? getThreadTitle(thread) : undefined}
      subtitle={t("media.compose.destination", {
        network: getNetworkName(destination.network)
      })}
      actions={
        draft && (
          <IconButton
            icon="trash-outline"
            color="onMedia"
            label={t("media.compose.remove")}
            disabled={isSending}
            onPress={() => removeDraft(draft)}
          />
        )
      }
      sheet={
        <>
          <DiscardGuard
            hasInput={hasTypedCaption}
            isBusy={isSending}
            title={t("media.compose.discardTitle")}
            message={t("media.compose.discardMessage")}
          />
          {warningSheet}
        </>
      }
      onClose={() => navigation.goBack()}
    >
      {draft && (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <DraftPreview key={draft.file.uri} draft={draft} />
          </View>
          <View style={styles.controls}>
            {problem && (
              <Banner
                tone="error"
                icon="alert-circle-outline"
                message={problem}
              />
            )}
            {drafts.length > 1 && (
              <DraftStrip
                drafts={drafts}
                selectedIndex={selectedIndex}
                onSelect={setRequestedIndex}
              />
            )}
            <CaptionInput
              caption={draft.caption}
              attachmentCount={drafts.length}
              canSend={canSend}
              isSending={isSending}
              onChangeCaption={caption => changeCaption(draft, caption)}
              onSend={() => guardCaptions(drafts.map(({ caption }) => caption))}
            />
          </View>
        </KeyboardAvoidingView>
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.smPlus, padding: spacing.sm }
});
