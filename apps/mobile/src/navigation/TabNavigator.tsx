import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../app/hooks";
import { BridgesScreen } from "../features/bridges/BridgesScreen";
import { useFailedBridges } from "../features/bridges/useBridges";
import { InboxScreen } from "../features/inbox/InboxScreen";
import { useIncomingShare } from "../features/media/compose/useIncomingShare";
import { useFailedMessageCount } from "../features/scheduled/schedule-queries";
import { ScheduledScreen } from "../features/scheduled/ScheduledScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import type { TabParamList } from "./routes";
import { createTabBarIcon, FAILURE_BADGE, TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useIncomingShare();
  const { t } = useTranslation();
  const unreadThreadCount = useUnreadThreadCount();
  const failedBridges = useFailedBridges();
  const failedMessageCount = useFailedMessageCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          title: t("app.tabs.inbox"),
          tabBarIcon: createTabBarIcon("chatbubbles", "chatbubbles-outline"),
          ...(unreadThreadCount > 0 && {
            tabBarBadge: unreadThreadCount,
            tabBarAccessibilityLabel: t("app.tabs.inboxUnread", {
              count: unreadThreadCount
            })
          })
        }}
      />
      <Tab.Screen
        name="Scheduled"
        component={ScheduledScreen}
        options={{
          title: t("scheduled.title"),
          tabBarIcon: createTabBarIcon("time", "time-outline"),
          ...(failedMessageCount > 0 && {
            tabBarBadge: FAILURE_BADGE,
            tabBarAccessibilityLabel: t("scheduled.tabNeedsAttention")
          })
        }}
      />
      <Tab.Screen
        name="Bridges"
        component={BridgesScreen}
        options={{
          title: t("bridges.title"),
          tabBarIcon: createTabBarIcon("git-network", "git-network-outline"),
          ...(failedBridges.length > 0 && {
            tabBarBadge: FAILURE_BADGE,
            tabBarAccessibilityLabel: t("bridges.tabNeedsAttention")
          })
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          title: t("app.tabs.settings"),
          tabBarIcon: createTabBarIcon("settings", "settings-outline")
        }}
      />
    </Tab.Navigator>
  );
}

function useUnreadThreadCount(): number {
  const { threads } = useSession();
  const { data = 0 } = useQuery({
    queryKey: ["inbox", "unreadThreadCount"],
    queryFn: () => threads.countUnreadThreads()
  });
  return data;
}
