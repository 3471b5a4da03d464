import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";
import type { BubbleColors } from "../../thread/bubble-colors";
import { CardNote } from "../../thread/cards";
import { TranscriptText } from "./TranscriptText";

const NOTES_BY_STATUS = {
  deferred: {
    icon: "text-outline",
    textKey: "deferred",
    actionKey: "transcription.transcribe"
  },
  downloading: {
    icon: "arrow-down-circle-outline",
    textKey: "downloading",
    actionKey: null
  },
  pending: {
    icon: "phone-portrait-outline",
    textKey: "pending",
    actionKey: null
  },
  done: { icon: "volume-mute-outline", textKey: "noSpeech", actionKey: null },
  failed: {
    icon: "alert-circle-outline",
    textKey: "failed",
    actionKey: "common.retry"
  }
} as const;

interface TranscriptViewProps {
  roomId: string;
  eventId: string;
  bubbleColors: BubbleColors;
  /** False while the bubble explains a problem with the audio itself. */
  showsStatus: boolean;
}

/** The transcript of a voice message, or the reason why it has none. */
export function TranscriptView({
  roomId,
  eventId,
  bubbleColors,
  showsStatus
}: TranscriptViewProps) {
  const { t } = useTranslation();
  const { transcription } = useSession();
  const showSnackbar = useSnackbar();
  const { data: transcript, isError } = useQuery({
    queryKey: ["thread", roomId, "transcript", eventId],
    queryFn: () => transcription.getTranscript(eventId)
  });
  const requestMutation = useMutation({
    mutationFn: () => transcription.requestTranscript(eventId),
    onError: () => showSnackbar({ message: t("transcription.failed") })
  });

  if (transcript?.text)
    return (
      <TranscriptText text={transcript.text} linkColor={bubbleColors.link} />
    );
  const status = isError ? "failed" : transcript?.status;
  if (!status || !showsStatus) return null;
  const { icon, textKey, actionKey } = NOTES_BY_STATUS[status];
  return (
    <CardNote
      icon={icon}
      text={t(`transcription.${textKey}`)}
      bubbleColors={bubbleColors}
      action={
        actionKey
          ? { label: t(actionKey), onPress: () => requestMutation.mutate() }
          : undefined
      }
    />
  );
}
