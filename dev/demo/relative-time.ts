import type { RelativeTime } from "./data/types";

export const MINUTE_MS = 60_000;

export function resolveTimestamp(
  relativeTime: RelativeTime,
  now: number
): number {
  if ("minutesAgo" in relativeTime)
    return now - relativeTime.minutesAgo * MINUTE_MS;
  const [hours = 0, minutes = 0] = relativeTime.time.split(":").map(Number);
  const date = new Date(now);
  date.setDate(date.getDate() - relativeTime.daysAgo);
  return date.setHours(hours, minutes, 0, 0);
}
