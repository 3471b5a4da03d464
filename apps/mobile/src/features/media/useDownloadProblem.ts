import { getDownloadFailure, type DownloadFailure } from "@sheaf/core/media";
import { useObservable, usePlatform } from "../../app/hooks";

export type MediaProblem =
  DownloadFailure | "offline" | "failed" | "undecodable";

/** Why a download ended in `error`. */
export function useDownloadProblem(error: Error | null): MediaProblem | null {
  const isConnected = useObservable(usePlatform().connectivity);
  if (!error) return null;
  return getDownloadFailure(error) ?? (isConnected ? "failed" : "offline");
}
