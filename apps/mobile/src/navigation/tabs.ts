import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type Route
} from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../app/hooks";
import type { IconName } from "../components/ui";
import { useFailedBridges } from "../features/bridges/useBridges";
import { useFailedMessageCount } from "../features/scheduled/schedule-queries";
import type { TabParamList } from "./routes";

export type TabName = keyof TabParamList;

const TAB_NAMES: TabName[] = ["Inbox", "Scheduled", "Bridges", "Settings"];

/** Each of these also has an `-outline` variant. */
export const TAB_ICONS = {
  Inbox: "chatbubbles",
  Scheduled: "time",
  Bridges: "git-network",
  Settings: "settings"
} as const satisfies Record<TabName, IconName>;

interface TabContent {
  title: string;
  /** `label` replaces `title` for screen readers. Without `count`, the badge marks a failure. */
  badge?: { label: string; count?: number } | false;
}

export interface TabItem extends TabContent {
  name: TabName;
  isFocused: boolean;
  onPress: () => void;
}

export function getFocusedTabName(
  tabsRoute: Route<string> | undefined
): TabName {
  const routeName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  return TAB_NAMES.find(name => name === routeName) ?? "Inbox";
}

/** The items of the tab bar and of the navigation rail. */
export function useTabItems(focusedTabName: string | undefined): TabItem[] {
  const navigation = useNavigation();
  const contents = useTabContents();
  return TAB_NAMES.map(name => ({
    ...contents[name],
    name,
    isFocused: name === focusedTabName,
    onPress() {
      if (name === focusedTabName) return;
      // One action closes the detail and changes the tab, so that unsaved input prevents both.
      navigation.dispatch(StackActions.popTo("Tabs", { screen: name }));
    }
  }));
}

function useTabContents(): Record<TabName, TabContent> {
  const { t } = useTranslation();
  const unreadThreadCount = useUnreadThreadCount();
  const failedBridges = useFailedBridges();
  const failedMessageCount = useFailedMessageCount();
  return {
    Inbox: {
      title: t("app.tabs.inbox"),
      badge: unreadThreadCount > 0 && {
        label: t("app.tabs.inboxUnread", { count: unreadThreadCount }),
        count: unreadThreadCount
      }
    },
    Scheduled: {
      title: t("scheduled.title"),
      badge: failedMessageCount > 0 && {
        label: t("scheduled.tabNeedsAttention")
      }
    },
    Bridges: {
      title: t("bridges.title"),
      badge: failedBridges.length > 0 && {
        label: t("bridges.tabNeedsAttention")
      }
    },
    Settings: { title: t("app.tabs.settings") }
  };
}

function useUnreadThreadCount(): number {
  const { threads } = useSession();
  const { data = 0 } = useQuery({
    queryKey: ["inbox", "unreadThreadCount"],
    queryFn: () => threads.countUnreadThreads()
  });
  return data;
}
