import {
  AudioFormatError,
  type PlayableMessage,
  type Playback
} from "@sheaf/core/audio";
import { getSourceId } from "@sheaf/core/media";
import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useObservable, usePlatform, useSession } from "../../../app/hooks";
import {
  useDownloadProblem,
  type MediaProblem
} from "../../media/useDownloadProblem";

/** Null unless `messageKey` is the player's message, so that playback renders one bubble only. */
export function usePlayback(messageKey: string): Playback | null {
  const { playback } = useSession().voice;
  return useSyncExternalStore(playback.subscribe, () =>
    playback.getValue()?.messageKey === messageKey ? playback.getValue() : null
  );
}

/** Why the message cannot be played, given the `error` of the last attempt. */
export function usePlaybackProblem(
  { details }: PlayableMessage,
  error: Error | null
): MediaProblem | null {
  const { media } = useSession();
  const isConnected = useObservable(usePlatform().connectivity);
  const downloadProblem = useDownloadProblem(error);
  const { data: localUri } = useQuery({
    queryKey: ["media", getSourceId(details.source), "local"],
    queryFn: () => media.findFile(details.source),
    enabled: !isConnected,
    staleTime: 0
  });
  if (!isConnected && localUri === null) return "offline";
  return error instanceof AudioFormatError ? "undecodable" : downloadProblem;
}
