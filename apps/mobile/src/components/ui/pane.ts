import { NavigationRouteContext } from "@react-navigation/native";
import { createContext, use } from "react";

/** The key of the detail pane's first route. Null outside that pane, and while it covers the list. */
export const DetailRootKeyContext = createContext<string | null>(null);

/** Whether the caller's screen is shown beside the list. */
export function useIsBesideList(): boolean {
  return use(DetailRootKeyContext) !== null;
}

/** Whether the caller's screen is the first one beside the list. */
export function useIsDetailRoot(): boolean {
  const route = use(NavigationRouteContext);
  return use(DetailRootKeyContext) === route?.key;
}
