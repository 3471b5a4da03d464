import { useEffect, useState } from "react";
import { usePlatform } from "./useAppServices";
import { useForegroundEffect } from "./useForegroundEffect";

/** The platform clock's time, refreshed every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { clock } = usePlatform();
  const [nowTs, setNowTs] = useState(() => clock.getTime());
  useForegroundEffect(() => setNowTs(clock.getTime()));
  useEffect(() => {
    const timer = setInterval(() => setNowTs(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowTs;
}
