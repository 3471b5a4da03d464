import type { AttachmentMessage } from "@sheaf/core/attachments";
import { parseVoiceMetadata } from "@sheaf/core/audio";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../../app/hooks";
import { Text } from "../../../components/ui";
import { spacing } from "../../../theme";
import { UploadLimitNote } from "../../media/bubbles/UploadControls";
import { formatPlaybackTime } from "../../media/media-labels";
import { getBubbleColors } from "../../thread/bubble-colors";
import { CardFrame, CardNote } from "../../thread/cards";
import type { MessageBodyProps } from "../../thread/MessageBody";
import { PlayButton } from "./PlayButton";
import { SeekableWaveform } from "./SeekableWaveform";
import { SpeedButton, TIME_COLUMN_WIDTH } from "./SpeedButton";
import { TranscriptView } from "./TranscriptView";
import { usePlayback, usePlaybackProblem } from "./usePlayback";

const BAR_COUNT = 28;

export function VoiceCard(
  props: MessageBodyProps & { message: AttachmentMessage }
) {
  const { message } = props;
  const { t } = useTranslation();
  const { voice } = useSession();
  const playback = usePlayback(message.key);
  const problem = usePlaybackProblem(message, playback?.error ?? null);
  const metadata = useMemo(
    () => parseVoiceMetadata(message.content, BAR_COUNT),
    [message.content]
  );
  const bubbleColors = getBubbleColors(message.direction);
  const durationMs =
    playback?.durationMs ??
    message.details.durationMs ??
    metadata.durationMs ??
    0;
  const isActive = playback !== null && playback.error === null;

  const time = (
    <Text
      variant="footnote"
      weight="700"
      align="center"
      tabular
      color={bubbleColors.secondary}
      style={styles.time}
    >
      {formatPlaybackTime(isActive ? playback.positionMs : durationMs)}
    </Text>
  );
  const retryAction = {
    label: t("common.retry"),
    onPress: () => voice.playMessage(message)
  };

  return (
    <CardFrame {...props}>
      <View style={styles.controls}>
        <PlayButton message={message} status={playback?.status ?? "paused"} />
        <SeekableWaveform
          levels={metadata.levels}
          bubbleColors={bubbleColors}
          positionMs={playback?.positionMs ?? 0}
          durationMs={durationMs}
          onSeek={positionMs => voice.seekMessage(message, positionMs)}
        />
        {isActive ? (
          <SpeedButton bubbleColors={bubbleColors}>{time}</SpeedButton>
        ) : (
          durationMs > 0 && time
        )}
      </View>
      <UploadLimitNote message={message} />
      {problem && (
        <CardNote
          icon={
            problem === "offline"
              ? "cloud-offline-outline"
              : "alert-circle-outline"
          }
          text={t(`voice.player.problems.${problem}`)}
          bubbleColors={bubbleColors}
          action={problem === "failed" ? retryAction : undefined}
        />
      )}
      {message.eventId && (
        <TranscriptView
          roomId={message.roomId}
          eventId={message.eventId}
          bubbleColors={bubbleColors}
          showsStatus={!problem}
        />
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { minWidth: TIME_COLUMN_WIDTH }
});
