import type { Transcript } from "@sheaf/core/transcription";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";
import type { BubbleColors } from "../../thread/bubble-colors";
import { CardNote } from "../../thread/cards";
import { TranscriptText } from "./TranscriptText";

const NOTES = {
  deferred: { icon: "text-outline", actionKey: "transcription.transcribe" },
  downloading: { icon: "arrow-down-circle-outline", actionKey: null },
  pending: { icon: "phone-portrait-outline", actionKey: null },
  noSpeech: { icon: "volume-mute-outline", actionKey: null },
  outdated: { icon: "language-outline", actionKey: "transcription.redo" },
  failed: { icon: "alert-circle-outline", actionKey: "common.retry" }
} as const;

function getNoteKey(
  { status, text, modelId }: Transcript,
  selectedModelId: string | null
): keyof typeof NOTES | null {
  if (status !== "done") return status;
  if (modelId !== selectedModelId) return "outdated";
  return text === "" ? "noSpeech" : null;
}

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
  const { transcription, preferences } = useSession();
  const { speechModel } = useObservable(preferences);
  const showSnackbar = useSnackbar();
  const { data: transcript, isError } = useQuery({
    queryKey: ["thread", roomId, "transcript", eventId],
    queryFn: () => transcription.getTranscript(eventId)
  });
  const requestMutation = useMutation({
    mutationFn: () => transcription.requestTranscript(eventId),
    onError: () => showSnackbar({ message: t("transcription.failed") })
  });

  function renderNote() {
    const noteKey = isError
      ? "failed"
      : transcript && getNoteKey(transcript, speechModel?.id ?? null);
    if (!noteKey) return null;
    const { icon, actionKey } = NOTES[noteKey];
    return (
      <CardNote
        icon={icon}
        text={t(`transcription.${noteKey}`)}
        bubbleColors={bubbleColors}
        action={
          actionKey
            ? { label: t(actionKey), onPress: () => requestMutation.mutate() }
            : undefined
        }
      />
    );
  }

  return (
    <>
      {transcript && transcript.text !== "" && (
        <TranscriptText text={transcript.text} linkColor={bubbleColors.link} />
      )}
      {showsStatus && renderNote()}
    </>
  );
}
