import type { PushStep } from "@sheaf/core/push";
import { useObservable, useSession } from "../../app/hooks";

/** The step at which the latest registration failed, or null. */
export function useFailedPushStep(): PushStep | null {
  const status = useObservable(useSession().push.status);
  return status.phase === "failed" ? status.step : null;
}
