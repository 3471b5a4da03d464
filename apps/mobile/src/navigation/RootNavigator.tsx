import { useReducedMotion } from "react-native-reanimated";
import { AppLockScreen } from "../features/app-lock/AppLockScreen";
import { AddBridgeScreen } from "../features/bridges/AddBridgeScreen";
import { BridgeScreen } from "../features/bridges/BridgeScreen";
import { ConnectNetworkScreen } from "../features/bridges/connect/ConnectNetworkScreen";
import { JoinQueueScreen } from "../features/bridges/invites/JoinQueueScreen";
import { RequestsScreen } from "../features/bridges/invites/RequestsScreen";
import { ContactScreen } from "../features/contacts/detail/ContactScreen";
import { MergeWithScreen } from "../features/contacts/detail/MergeWithScreen";
import { NicknameScreen } from "../features/contacts/detail/NicknameScreen";
import { NewChatScreen } from "../features/contacts/new-chat/NewChatScreen";
import { NewGroupScreen } from "../features/contacts/new-chat/NewGroupScreen";
import { ContactListScreen } from "../features/contacts/settings/ContactListScreen";
import { ContactSettingsScreen } from "../features/contacts/settings/ContactSettingsScreen";
import { useAddressBookRefresh } from "../features/contacts/settings/useAddressBook";
import { MergeSuggestionsScreen } from "../features/contacts/suggestions/MergeSuggestionsScreen";
import { DiagnosticLogScreen } from "../features/diagnostics/DiagnosticLogScreen";
import { ArchivedScreen } from "../features/inbox/ArchivedScreen";
import { LicenseScreen } from "../features/licenses/LicenseScreen";
import { LicensesScreen } from "../features/licenses/LicensesScreen";
import { IncomingShareScreen } from "../features/media/compose/IncomingShareScreen";
import { SendAttachmentsScreen } from "../features/media/compose/SendAttachmentsScreen";
import { SharedMediaScreen } from "../features/media/shared/SharedMediaScreen";
import { MediaViewerScreen } from "../features/media/viewer/MediaViewerScreen";
import { LocationMapScreen } from "../features/location/LocationMapScreen";
import { NewPollScreen } from "../features/polls/NewPollScreen";
import { MessageBanners } from "../features/notifications/MessageBanners";
import { NotificationSettingsScreen } from "../features/notifications/NotificationSettingsScreen";
import { AiSettingsScreen } from "../features/reply-suggestions/AiSettingsScreen";
import { SearchIndexScreen } from "../features/search/SearchIndexScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { CreateRecoveryKeyScreen } from "../features/security/CreateRecoveryKeyScreen";
import { DeviceScreen } from "../features/security/DeviceScreen";
import { DevicesScreen } from "../features/security/DevicesScreen";
import { EnterRecoveryKeyScreen } from "../features/security/EnterRecoveryKeyScreen";
import { KeyBackupScreen } from "../features/security/KeyBackupScreen";
import { useVerificationPrompt } from "../features/security/useVerificationPrompt";
import { VerificationSheet } from "../features/security/VerificationSheet";
import { VerifyDeviceScreen } from "../features/security/VerifyDeviceScreen";
import { EditScheduledMessageScreen } from "../features/scheduled/editor/EditScheduledMessageScreen";
import { NewScheduledMessageScreen } from "../features/scheduled/editor/NewScheduledMessageScreen";
import { ThreadScheduleScreen } from "../features/scheduled/ScheduledScreen";
import { ForwardScreen } from "../features/thread/actions/ForwardScreen";
import { ThreadScreen } from "../features/thread/ThreadScreen";
import { TranscriptionSettingsScreen } from "../features/voice/settings/TranscriptionSettingsScreen";
import { useTheme } from "../theme";
import { DeepLinkHandler } from "./DeepLinkHandler";
import { createSplitNavigator } from "./split/SplitNavigator";
import { TabNavigator } from "./TabNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

const Stack = createSplitNavigator();

export function RootNavigator() {
  useAddressBookRefresh();
  const contentStyle = { backgroundColor: useTheme().colors.screenBackground };
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  const initialRouteName = useVerificationPrompt().isPending
    ? "VerifyDevice"
    : "Tabs";
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, animation, contentStyle }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Thread"
          component={ThreadScreen}
          // A swipe to the right replies, so only one from the screen's edge goes back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Forward" component={ForwardScreen} />
        <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
        <Stack.Screen name="SharedMedia" component={SharedMediaScreen} />
        <Stack.Group screenOptions={{ animation: "fade" }}>
          <Stack.Screen
            name="SendAttachments"
            component={SendAttachmentsScreen}
          />
          <Stack.Screen
            name="MediaViewer"
            component={MediaViewerScreen}
            // A swipe to the right shows the previous photo.
            options={{ fullScreenGestureEnabled: false }}
          />
        </Stack.Group>
        <Stack.Screen name="Bridge" component={BridgeScreen} />
        <Stack.Screen name="AddBridge" component={AddBridgeScreen} />
        <Stack.Screen name="ConnectNetwork" component={ConnectNetworkScreen} />
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="JoinQueue" component={JoinQueueScreen} />
        <Stack.Screen name="Archived" component={ArchivedScreen} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: "fade" }}
        />
        <Stack.Screen name="SearchIndex" component={SearchIndexScreen} />
        <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="Nickname" component={NicknameScreen} />
        <Stack.Screen name="MergeWith" component={MergeWithScreen} />
        <Stack.Screen
          name="MergeSuggestions"
          component={MergeSuggestionsScreen}
        />
        <Stack.Screen name="NewChat" component={NewChatScreen} />
        <Stack.Screen name="NewGroup" component={NewGroupScreen} />
        <Stack.Screen
          name="ContactSettings"
          component={ContactSettingsScreen}
        />
        <Stack.Screen
          name="TranscriptionSettings"
          component={TranscriptionSettingsScreen}
        />
        <Stack.Screen name="ContactList" component={ContactListScreen} />
        <Stack.Screen name="NewPoll" component={NewPollScreen} />
        <Stack.Screen name="ThreadSchedule" component={ThreadScheduleScreen} />
        <Stack.Screen
          name="NewScheduledMessage"
          component={NewScheduledMessageScreen}
        />
        <Stack.Screen
          name="EditScheduledMessage"
          component={EditScheduledMessageScreen}
        />
        <Stack.Screen name="LocationMap" component={LocationMapScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen name="VerifyDevice" component={VerifyDeviceScreen} />
        <Stack.Screen
          name="EnterRecoveryKey"
          component={EnterRecoveryKeyScreen}
        />
        <Stack.Screen
          name="CreateRecoveryKey"
          component={CreateRecoveryKeyScreen}
        />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Device" component={DeviceScreen} />
        <Stack.Screen name="KeyBackup" component={KeyBackupScreen} />
        <Stack.Screen name="AppLock" component={AppLockScreen} />
        <Stack.Screen name="DiagnosticLog" component={DiagnosticLogScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
      <DeepLinkHandler />
      <MessageBanners />
      <VerificationSheet />
    </ThemedNavigationContainer>
  );
}
