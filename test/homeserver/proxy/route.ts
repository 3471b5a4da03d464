export interface Route {
  /** Defaults to every method. */
  method?: "GET" | "POST" | "PUT" | "DELETE";
  /** A substring of the URL-decoded path, or a pattern for it. Defaults to every path. */
  path?: string | RegExp;
}

export function matchesRoute(
  { method, path = "" }: Route,
  request: { method: string; path: string }
): boolean {
  if (method && method !== request.method) return false;
  return typeof path === "string"
    ? request.path.includes(path)
    : path.test(request.path);
}
