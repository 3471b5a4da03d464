import { replyRequestSchema, type IncomingReply } from "@sheaf/core/companion";
import type { Observable, Unsubscribe } from "@sheaf/core/runtime";
import type { CorePlatform, SessionManager } from "@sheaf/core/session";
import type { BackgroundTaskRunner } from "../../app/process-services";
import type { SnapshotPublisher } from "./snapshot-publisher";

interface RequestDependencies {
  sessionManager: SessionManager;
  runBackgroundTask: BackgroundTaskRunner;
  publisher: SnapshotPublisher;
  isAppLockEnabled: Observable<boolean>;
}

async function handleReply(
  { request, sendResult }: IncomingReply,
  { runBackgroundTask, isAppLockEnabled }: RequestDependencies
) {
  const { data: replyRequest } = replyRequestSchema.safeParse(request);
  if (!replyRequest || isAppLockEnabled.getValue())
    return sendResult({ status: "failed" });

  let hasSentResult = false;
  await runBackgroundTask(async ({ companion }) => {
    // The watch must not wait for the rest of the background task.
    sendResult(await companion.sendReply(replyRequest));
    hasSentResult = true;
  });
  if (!hasSentResult) sendResult({ status: "failed" });
}

/** Any of these requests can be the event that starts the process. */
export function subscribeToCompanionRequests(
  { widgets, watch }: CorePlatform,
  dependencies: RequestDependencies
): Unsubscribe {
  const { sessionManager, runBackgroundTask, publisher } = dependencies;
  const subscriptions = [
    widgets.onRefreshRequest(async () => {
      await sessionManager.restoreSession();
      await publisher.publishSnapshot();
    }),
    watch?.onRefreshRequest(async () => {
      await sessionManager.restoreSession();
      await publisher.resendToWatch();
      // Even an empty task syncs, and publishes what has arrived.
      await runBackgroundTask(async () => {});
    }),
    watch?.onReply(reply => handleReply(reply, dependencies))
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}
