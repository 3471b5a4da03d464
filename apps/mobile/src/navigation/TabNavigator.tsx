import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BridgesScreen } from "../features/bridges/BridgesScreen";
import { InboxScreen } from "../features/inbox/InboxScreen";
import { useIncomingShare } from "../features/media/compose/useIncomingShare";
import { ScheduledScreen } from "../features/scheduled/ScheduledScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { useWindowLayout } from "../theme";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useIncomingShare();
  const { hasRail } = useWindowLayout();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => !hasRail && <TabBar {...props} />}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Scheduled" component={ScheduledScreen} />
      <Tab.Screen name="Bridges" component={BridgesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
