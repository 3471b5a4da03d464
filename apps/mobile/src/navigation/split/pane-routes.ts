import type { Route } from "@react-navigation/native";

type StackRoute = Route<string>;

export interface PaneRoutes {
  list: StackRoute[];
  detail: StackRoute[];
  /** Covers the whole window at every size. */
  overlay: StackRoute[];
}

function isListRoute({ name, params }: StackRoute): boolean {
  // With parameters, the search is limited to the thread that opened it.
  if (name === "Search") return params === undefined;
  return name === "Tabs" || name === "Archived";
}

function isOverlayRoute({ name }: StackRoute, index: number): boolean {
  // Verification after sign-in precedes the tabs.
  if (index === 0) return name !== "Tabs";
  return ["MediaViewer", "SendAttachments", "IncomingShare"].includes(name);
}

function splitBefore(
  routes: StackRoute[],
  predicate: (route: StackRoute, index: number) => boolean
): [StackRoute[], StackRoute[]] {
  const index = routes.findIndex(predicate);
  return index < 0
    ? [routes, []]
    : [routes.slice(0, index), routes.slice(index)];
}

/** Divides the stack into three consecutive ranges, any of which can be empty. */
export function getPaneRoutes(routes: StackRoute[]): PaneRoutes {
  const [coveredRoutes, overlay] = splitBefore(routes, isOverlayRoute);
  const [list, detail] = splitBefore(
    coveredRoutes,
    route => !isListRoute(route)
  );
  return { list, detail, overlay };
}
