import {
  StackActions,
  useNavigation,
  type Route,
  type RouteProp
} from "@react-navigation/native";
import { createContext, use, useCallback } from "react";
import type { RootStackParamList } from "../routes";

/** The routes of the detail pane. Null unless that pane is beside the list. */
export const DetailRoutesContext = createContext<Route<string>[] | null>(null);

/** The topmost route named `name` that is open beside the list, whose row the list marks as selected. */
export function useSelectedRoute<Name extends keyof RootStackParamList>(
  name: Name
) {
  return use(DetailRoutesContext)
    ?.filter(
      (route): route is RouteProp<RootStackParamList, Name> =>
        route.name === name
    )
    .at(-1);
}

export function useIsRouteSelected(name: keyof RootStackParamList): boolean {
  return useSelectedRoute(name) !== undefined;
}

/** Returns a function that closes the detail beside the list. */
export function useClearSelection(): () => void {
  const navigation = useNavigation();
  const routeCount = use(DetailRoutesContext)?.length ?? 0;
  return useCallback(() => {
    if (routeCount > 0) navigation.dispatch(StackActions.pop(routeCount));
  }, [navigation, routeCount]);
}
