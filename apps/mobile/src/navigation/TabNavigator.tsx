import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../app/hooks";
import { InboxScreen } from "../features/inbox/InboxScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import type { TabParamList } from "./routes";
import { createTabBarIcon, TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadThreadCount = useUnreadThreadCount();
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
