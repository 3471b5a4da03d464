import type { AttachmentService } from "../attachments";
import type { VoiceService } from "../audio";
import type { BridgeService } from "../bridge-management";
import type { CalendarService } from "../calendar";
import type { CompanionService } from "../companion";
import type { ContactService, NewChatService } from "../contacts";
import type { SecurityServices } from "../crypto";
import type { InviteService } from "../invites";
import type { LocationService } from "../location";
import type { MediaService } from "../media";
import type { MentionService, TimelineService } from "../messages";
import type { NotificationService } from "../notifications";
import type { MessageActionService, OutboxService } from "../outbox";
import type { PollService } from "../polls";
import type { PreferenceService } from "../preferences";
import type { PushService } from "../push";
import type { ReplySuggestionService } from "../reply-suggestions";
import type { Observable, Subscribable } from "../runtime";
import type { ReminderService, ScheduledMessageService } from "../scheduling";
import type { SearchIndexService, SearchService } from "../search";
import type { ChangeSet } from "../storage";
import type { SyncService } from "../sync";
import type { ThreadService, TypingService } from "../threads";
import type { TranscriptionService } from "../transcription";
import type { SignOutRisks } from "./sign-out-risks";

export interface Homeserver {
  /** The address to show, such as "example.org". */
  name: string;
  baseUrl: string;
  supportsPassword: boolean;
  supportsSso: boolean;
}

export interface Account {
  homeserver: Homeserver;
  userId: string;
  deviceId: string;
}

export interface Profile {
  displayName: string | null;
  avatarUrl: string | null;
}

export interface Session {
  account: Account;
  /** Emits after each committed write. */
  changes: Subscribable<ChangeSet>;
  sync: SyncService;
  bridges: BridgeService;
  invites: InviteService;
  threads: ThreadService;
  contacts: ContactService;
  newChats: NewChatService;
  timeline: TimelineService;
  outbox: OutboxService;
  messageActions: MessageActionService;
  mentions: MentionService;
  typing: TypingService;
  preferences: PreferenceService;
  media: MediaService;
  attachments: AttachmentService;
  voice: VoiceService;
  transcription: TranscriptionService;
  polls: PollService;
  location: LocationService;
  calendar: CalendarService;
  scheduledMessages: ScheduledMessageService;
  reminders: ReminderService;
  notifications: NotificationService;
  push: PushService;
  companion: CompanionService;
  security: SecurityServices;
  search: SearchService;
  searchIndex: SearchIndexService;
  replySuggestions: ReplySuggestionService;
  profile: Observable<Profile>;
  /** Syncs without a long-poll, then waits up to 20 seconds for due and queued messages, receipts and joins. */
  finishPendingWork(): Promise<void>;
  /** Tries to back up pending keys first. */
  getSignOutRisks(): Promise<SignOutRisks>;
}

export type SessionState =
  | { status: "loading" }
  /** The keystore or database could not be opened. Nothing was deleted; call `restoreSession` again. */
  | { status: "unavailable" }
  | { status: "signedOut" }
  /** The homeserver rejected the access token. Unsent messages wait for the same user. */
  | { status: "expired"; account: Account }
  | { status: "signedIn"; session: Session };

export interface SessionManager {
  state: Observable<SessionState>;
  /** Opens the stored session without waiting for the network. Never rejects. */
  restoreSession(): Promise<void>;
  /** Rejects with `DiscoveryError`. */
  discoverHomeserver(
    address: string,
    options?: { allowPlainHttp: boolean }
  ): Promise<Homeserver>;
  /** Rejects with `SignInError`. */
  signInWithPassword(
    homeserver: Homeserver,
    username: string,
    password: string
  ): Promise<void>;
  /** Rejects with `SignInError`. */
  signInWithSso(homeserver: Homeserver): Promise<void>;
  /** Tries to back up pending keys, then wipes the settings, databases, media and secrets, in any state and also when offline. */
  signOut(): Promise<void>;
  /** Stops background work and closes the database, keeping all data. */
  closeSession(): Promise<void>;
}
