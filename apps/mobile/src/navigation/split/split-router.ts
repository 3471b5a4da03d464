import {
  StackActions,
  StackRouter,
  type Route,
  type StackRouterOptions
} from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { getPaneRoutes } from "./pane-routes";

type Destination = Pick<Route<string>, "name" | "params">;

/** Ignores `eventId`, which is a position within a thread. */
function hashDestination({ name, params }: Destination): string {
  return hashKey([name, { ...params, eventId: undefined }]);
}

/** The routes that remain when the screen with `sourceKey` navigates to `destination`. */
function getRemainingRoutes(
  routes: Route<string>[],
  sourceKey: string,
  destination: Destination
): Route<string>[] {
  const { list, detail } = getPaneRoutes(routes);
  // A tab's key is not in this stack. It belongs to the first route.
  const sourceIndex = Math.max(
    0,
    routes.findIndex(route => route.key === sourceKey)
  );
  if (sourceIndex >= list.length) return routes;

  const openRoutes = detail.filter(
    route => hashDestination(route) === hashDestination(destination)
  );
  return [...list.slice(0, sourceIndex + 1), ...openRoutes.slice(-1)];
}

/** `navigate` reuses a top screen of the same name, whose state belongs to its old parameters. */
function needsNewScreen(routes: Route<string>[], destination: Destination) {
  const topRoute = routes.at(-1);
  // The parameters of the tabs only select a tab.
  if (!topRoute || destination.name === "Tabs") return false;
  return hashDestination(topRoute) !== hashDestination(destination);
}

/**
 * A stack router for lists that stay usable below the top of the stack. When a
 * list navigates, the destination replaces the detail, unless it is open there.
 */
export function createSplitRouter(
  routerOptions: StackRouterOptions
): ReturnType<typeof StackRouter> {
  const stackRouter = StackRouter(routerOptions);
  return {
    ...stackRouter,
    getStateForAction(state, action, options) {
      const applyAction = (routes: Route<string>[], stackAction = action) =>
        stackRouter.getStateForAction(
          { ...state, routes, index: routes.length - 1 },
          stackAction,
          options
        );

      if (action.type === "NAVIGATE" && action.source) {
        const { source, payload } = action;
        const routes = getRemainingRoutes(state.routes, source, payload);
        return needsNewScreen(routes, payload)
          ? applyAction(routes, StackActions.push(payload.name, payload.params))
          : applyAction(routes);
      }
      if (action.type === "REPLACE" && action.source) {
        // Without a target, a slow form would replace the thread that a notification has opened above it.
        return (
          applyAction(state.routes, { ...action, target: state.key }) ?? state
        );
      }
      if (action.type === "GO_BACK" && action.source) {
        const index = state.routes.findIndex(
          ({ key }) => key === action.source
        );
        // A form that finishes saving after it was replaced must not close its replacement.
        return index < 0
          ? state
          : applyAction(state.routes.slice(0, index + 1));
      }
      return stackRouter.getStateForAction(state, action, options);
    }
  };
}
