import type { MatrixClient } from "../matrix";
import type { Clock } from "../runtime";

/**
 * The time after which an event counts as dated in the future. A slow device
 * clock alone would clamp recent events and lose their order across rooms.
 */
export function getMaxEventTs(clock: Clock, client: MatrixClient): number {
  return Math.max(clock.getTime(), client.getLatestServerTs());
}
