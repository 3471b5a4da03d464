import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LoginRequest } from "@sheaf/core/bridge-management";
import type { ContactListStatus } from "@sheaf/core/contacts";
import type { MessageReference } from "@sheaf/core/outbox";
import type { SharedLocation } from "@sheaf/core/location";
import type { ScheduledMessage } from "@sheaf/core/scheduling";
import type { Homeserver } from "@sheaf/core/session";
import type { AttachmentSelection } from "../features/media/compose/useAttachmentDrafts";
import type { IncomingShare } from "../platform/media/types";
import type { Destination } from "../features/composer/destination";

export type AuthParamList = {
  ServerSetup: undefined;
  SignIn: { homeserver: Homeserver };
};

export type TabParamList = {
  Inbox: undefined;
  Scheduled: undefined;
  Bridges: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Opens at the message `eventId`, at the latest one if that is null, and otherwise at the first unread one. */
  Thread: { threadId: string; eventId?: string | null };
  Forward: MessageReference;
  IncomingShare: IncomingShare;
  SendAttachments: AttachmentSelection;
  MediaViewer: { roomId: string; messageKey: string };
  SharedMedia: { threadId: string };
  Bridge: { botUserId: string };
  AddBridge: undefined;
  ConnectNetwork: LoginRequest;
  Requests: undefined;
  JoinQueue: undefined;
  Archived: undefined;
  Search: { threadId: string } | undefined;
  SearchIndex: undefined;
  AiSettings: undefined;
  Contact: { threadId: string };
  Nickname: { threadId: string; nickname: string | null };
  MergeWith: { threadId: string };
  MergeSuggestions: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  NotificationSettings: undefined;
  TranscriptionSettings: undefined;
  ContactSettings: undefined;
  ContactList: Pick<ContactListStatus, "botUserId" | "network" | "url">;
  NewPoll: { destination: Destination };
  ThreadSchedule: { threadId: string };
  NewScheduledMessage: { destination: Destination };
  EditScheduledMessage: { message: ScheduledMessage };
  LocationMap: { location: SharedLocation };
  VerifyDevice: undefined;
  EnterRecoveryKey: undefined;
  CreateRecoveryKey: { mode: "setUp" | "change" | "reset" };
  Devices: undefined;
  Device: { deviceId: string };
  KeyBackup: undefined;
  AppLock: undefined;
  DiagnosticLog: undefined;
  Licenses: undefined;
  License: { name: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Name>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<"Tabs">
  >;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation() through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
