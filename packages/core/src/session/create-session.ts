import {
  createAttachmentPreparer,
  createAttachmentService
} from "../attachments";
import { createVoiceService } from "../audio";
import { createBridgeService } from "../bridge-management";
import { createCalendarService } from "../calendar";
import { createCompanionService } from "../companion";
import { createContactService, createNewChatService } from "../contacts";
import { startEncryption, type CryptoEngine } from "../crypto";
import { createInviteService } from "../invites";
import { createLocationService } from "../location";
import { createMatrixClient, createOnlineJobFactory } from "../matrix";
import { createMediaService } from "../media";
import { createMentionService, createTimelineService } from "../messages";
import { createNotificationService } from "../notifications";
import { createMessageActionService, createOutboxService } from "../outbox";
import { createPollService } from "../polls";
import { createPreferenceService } from "../preferences";
import { createPushService } from "../push";
import { createReplySuggestionService } from "../reply-suggestions";
import { createObservable } from "../runtime";
import {
  createReminderService,
  createScheduledMessageService
} from "../scheduling";
import {
  createSearchIndexService,
  createSearchService,
  startKeywordJob
} from "../search";
import {
  applySyncResponse,
  createHistoryService,
  startSyncLoop
} from "../sync";
import {
  createThreadService,
  createTypingService,
  startProfilePhoneJob
} from "../threads";
import { createTranscriptionService } from "../transcription";
import type { StoredAccount } from "./account-storage";
import { trackOwnProfile } from "./own-profile";
import { finishPendingWork } from "./pending-work";
import type { CorePlatform } from "./platform";
import { getSignOutRisks } from "./sign-out-risks";
import type { Session } from "./types";

interface SessionOptions extends StoredAccount {
  accessToken: string;
  engine: CryptoEngine;
  /** Stops all of the session's requests and background work. */
  signal: AbortSignal;
  onTokenRejected: (isSoftLogout: boolean) => void;
}

/** The composition root. Each service declares the part of `dependencies` that it uses. */
export function createSession(
  platform: CorePlatform,
  options: SessionOptions
): Session {
  const { account, store, syncToken, accessToken, signal, onTokenRejected } =
    options;
  const { homeserver, userId, deviceId } = account;

  const client = createMatrixClient({
    baseUrl: homeserver.baseUrl,
    accessToken,
    signal,
    onTokenRejected
  });
  const isOnline = createObservable(false);
  const createJob = createOnlineJobFactory({ ...platform, isOnline, signal });
  const baseDependencies = {
    ...platform,
    store,
    client,
    userId,
    deviceId,
    isOnline,
    keepsConnection: createObservable(false),
    createJob,
    preferences: createPreferenceService(platform.settingsStore),
    signal
  };
  const { decryptor, sendEvent, security } = startEncryption({
    ...baseDependencies,
    engine: options.engine,
    ensureRecentSync: () => syncLoop.ensureRecentSync()
  });
  const dependencies = { ...baseDependencies, decryptor, sendEvent };
  // Creates the device's keys while the homeserver assembles the first sync.
  if (syncToken === null) {
    options.engine
      .runOperation(() => {})
      .catch((error: unknown) =>
        platform.logger.warn("crypto.startFailed", error)
      );
  }

  startProfilePhoneJob(dependencies);
  const syncLoop = startSyncLoop({
    ...dependencies,
    syncToken,
    applyResponse: (response, options) =>
      applySyncResponse(response, dependencies, options)
  });
  const { syncNow } = syncLoop;
  const media = createMediaService(dependencies);
  const bridges = createBridgeService({ ...dependencies, homeserver, syncNow });
  const invites = createInviteService({ ...dependencies, syncNow });
  const contactDependencies = { ...dependencies, bridges, invites, syncNow };
  const prepareContent = createAttachmentPreparer({ store, media });
  const outbox = createOutboxService({ ...dependencies, prepareContent });
  const scheduledMessages = createScheduledMessageService({
    ...dependencies,
    outbox,
    syncNow
  });
  const attachments = createAttachmentService({
    ...dependencies,
    media,
    outbox
  });
  const threads = createThreadService(dependencies);
  const timeline = createTimelineService(store);
  const { fetchHistory, historyDownload } = createHistoryService(dependencies);
  startKeywordJob({ ...dependencies, syncStatus: syncLoop.status });

  return {
    account,
    changes: store.changes,
    sync: { ...syncLoop, fetchHistory },
    bridges,
    invites,
    contacts: createContactService(contactDependencies),
    newChats: createNewChatService(contactDependencies),
    threads,
    timeline,
    search: createSearchService(dependencies),
    searchIndex: createSearchIndexService({ ...dependencies, historyDownload }),
    replySuggestions: createReplySuggestionService({
      ...dependencies,
      timeline
    }),
    outbox,
    messageActions: createMessageActionService({ store, outbox }),
    mentions: createMentionService(dependencies),
    typing: createTypingService(dependencies),
    preferences: dependencies.preferences,
    media,
    attachments,
    voice: createVoiceService({ ...dependencies, media, attachments }),
    transcription: createTranscriptionService({ ...dependencies, media }),
    polls: createPollService({ store, outbox }),
    location: createLocationService({ ...dependencies, outbox }),
    calendar: createCalendarService({
      ...dependencies,
      media,
      outbox,
      attachments
    }),
    scheduledMessages,
    reminders: createReminderService(dependencies),
    notifications: createNotificationService({ ...dependencies, outbox }),
    push: createPushService({ ...dependencies, syncNow }),
    companion: createCompanionService({
      ...dependencies,
      media,
      outbox,
      threads,
      syncNow,
      syncStatus: syncLoop.status
    }),
    security,
    finishPendingWork: () =>
      finishPendingWork({ ...dependencies, syncNow, scheduledMessages }),
    getSignOutRisks: () => getSignOutRisks(store, security.backup),
    profile: trackOwnProfile(options.profile, { ...dependencies, media })
  };
}
